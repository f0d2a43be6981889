import type { ReactNode } from 'react';
import { sunsetBackdrop } from '../../../assets/art/block-castle';
import { Burst } from '../../kit/Burst';
import { getCenter, type Point } from '../../kit/geometry';
import { SceneButton } from '../../kit/SceneButton';
import { SceneKeypad } from '../../kit/SceneKeypad';
import { ScenePet } from '../../kit/ScenePet';
import { useSceneLayout } from '../../kit/Stage';
import { Tween } from '../../kit/Tween';
import { useKeypadDelay } from '../../kit/useKeypadDelay';
import type { GameView, SceneProps } from '../../types';
import { Bay } from '../Bay';
import { Castle } from '../Castle';
import { getBayFrame, getSiteTop } from '../layout';
import { TradeButtons } from '../TradeButtons';
import { ColumnBoard } from './ColumnBoard';
import { Lanterns } from './Lanterns';
import type { RegroupingData, RegroupingMove } from './model';
import { applyTrade, createInitialMove, findNeededTrade, findWrongPlace, listPendingCounts } from './site';
import { TradeFlight } from './TradeFlight';
import { WagonYard } from './WagonYard';

type Props = SceneProps<RegroupingData, RegroupingMove>;

const SILHOUETTE_COLOR = '#4A3579';
const PET_SIZE = { width: 56, height: 67 };

/** Highlights a step's place, the place where a wrong answer went wrong, or, as a support, the next trade. */
function getFocusedPlace({ item, move, phase, focus }: Props): string | undefined {
  if (phase === 'wrong') return findWrongPlace(item.data, Number(move.digits));
  if (phase === 'asking' && (item.hasSupport || move.blockedPlace))
    return findNeededTrade(item.data, move)?.place;
  return focus;
}

function Scene(props: Props): ReactNode {
  const { item, itemIndex, move, phase, solvedCount, onChange, onCommit } = props;
  const { sceneHeight } = useSceneLayout();
  const siteTop = getSiteTop(sceneHeight);
  const { data } = item;
  const { places } = data;
  const focusedPlace = getFocusedPlace(props);
  const neededTrade = findNeededTrade(data, move);
  const isKeypadOpen = useKeypadDelay(
    move.isKeypadRequested || places.every((place) => listPendingCounts(move, place).length === 0),
  );

  // The pet drives the wagons, makes way for the keypad, and steps aside when the castle lights up.
  const getPetPosition = (): Point => {
    if (!isKeypadOpen) return { x: 14, y: sceneHeight - PET_SIZE.height - 2 };
    const tensCenter = getCenter(getBayFrame(places.indexOf('tens'), places.length, sceneHeight));
    return { x: phase === 'right' ? 6 : tensCenter.x - PET_SIZE.width / 2, y: siteTop - PET_SIZE.height };
  };

  return (
    <>
      <Lanterns solvedCount={solvedCount} skyHeight={siteTop} />
      <Castle solvedCount={solvedCount} silhouetteColor={SILHOUETTE_COLOR} />
      {places.map((place, index) => (
        <Bay
          key={`${itemIndex}/${place}`}
          place={place}
          count={move.blocks[place]}
          frame={getBayFrame(index, places.length, sceneHeight)}
          isCountShown={phase === 'solution' || (item.level === 1 && phase !== 'right')}
          isFocused={focusedPlace === place}
        />
      ))}
      {move.lastTrade && (
        <TradeFlight key={Object.values(move.blocks).join('/')} places={places} {...move.lastTrade} />
      )}
      <Tween frame={{ ...getPetPosition(), ...PET_SIZE }} durationMs={450} easing="overshoot">
        <ScenePet width={PET_SIZE.width} />
      </Tween>
      <ColumnBoard key={itemIndex} data={data} move={move} focusedPlace={focusedPlace} />
      {places.map((place, index) => (
        <TradeButtons
          key={place}
          place={place}
          blocks={move.blocks}
          bayFrame={getBayFrame(index, places.length, sceneHeight)}
          canSmash={data.operator === '−' && item.level > 1 && !isKeypadOpen}
          guidedTrade={neededTrade?.place === place ? neededTrade.trade : null}
          onTrade={(blocks) => onChange(applyTrade(move, blocks))}
        />
      ))}
      {isKeypadOpen ? (
        <SceneKeypad
          value={move.digits}
          maxLength={places.length + 1}
          onChange={(digits) => onChange({ ...move, digits })}
          onSubmit={() => onCommit(move)}
        />
      ) : (
        <WagonYard item={item} move={move} onChange={onChange} onCommit={onCommit} />
      )}
      {isKeypadOpen && phase === 'asking' && (
        <SceneButton
          label="Start over"
          icon="arrow-undo"
          variant="neutral"
          isLabelHidden
          soundEffect="undo"
          frame={{ x: 6, y: siteTop - 54, width: 52, height: 50 }}
          onPress={() => onChange(createInitialMove(data))}
        />
      )}
      <Burst center={{ x: 180, y: siteTop - 100 }} size={260} isActive={phase === 'right'} />
    </>
  );
}

export const view: GameView<RegroupingData, RegroupingMove> = {
  Scene,
  backdrop: sunsetBackdrop,
  playOutMs: 1400,
  questionHeight: 56,
  hasScratchpad: true,
};
