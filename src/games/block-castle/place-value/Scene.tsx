import { Fragment, type ReactNode } from 'react';
import { backdrop } from '../../../assets/art/block-castle';
import { AnswerSign } from '../../kit/AnswerSign';
import { getBlockValue, type Place } from '../../kit/baseTen';
import { Burst } from '../../kit/Burst';
import { createCenteredFrame, getCenter } from '../../kit/geometry';
import { GuideHand } from '../../kit/GuideHand';
import { SceneButton } from '../../kit/SceneButton';
import { SceneKeypad } from '../../kit/SceneKeypad';
import { ScenePet } from '../../kit/ScenePet';
import { useSceneLayout } from '../../kit/Stage';
import { Tween } from '../../kit/Tween';
import type { GameView, SceneProps } from '../../types';
import { Bay } from '../Bay';
import { Castle } from '../Castle';
import { getBayFrame, getSiteCenter, getSiteTop } from '../layout';
import { getCrateFrame, SupplyCrate } from '../SupplyCrate';
import { TradeButtons } from '../TradeButtons';
import { addBlocks, BAY_CAPACITY } from '../trades';
import type { PlaceValueData, PlaceValueMove } from './model';

type Props = SceneProps<PlaceValueData, PlaceValueMove>;

const SIGN_SIZE = { width: 118, height: 52 };

/** Moves `count` blocks from the supply to the site; a negative `count` moves them back. */
function transferBlocks(move: PlaceValueMove, place: Place, count: number): PlaceValueMove {
  if (move.blocks[place] + count > BAY_CAPACITY[place]) return move;
  const remainingCount = move.supply[place];
  const supply =
    remainingCount === undefined ? move.supply : { ...move.supply, [place]: remainingCount - count };
  return { ...move, blocks: addBlocks(move.blocks, place, count), supply };
}

function BuildControls({
  item,
  move,
  onChange,
  onCommit,
}: Pick<Props, 'item' | 'move' | 'onChange' | 'onCommit'>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { places, supplyLimits } = item.data;
  const canSmash = supplyLimits.ones === 0;
  const tensTrade = canSmash ? 'smash' : 'fuse';
  const firstBayFrame = getBayFrame(0, places.length, sceneHeight);
  return (
    <>
      {places.map((place, index) => {
        const bayFrame = getBayFrame(index, places.length, sceneHeight);
        return (
          <Fragment key={place}>
            <SupplyCrate
              place={place}
              bayFrame={bayFrame}
              remainingCount={move.supply[place]}
              canRemove={move.blocks[place] > 0}
              onAdd={() => onChange(transferBlocks(move, place, 1))}
              onRemove={() => onChange(transferBlocks(move, place, -1))}
            />
            <TradeButtons
              place={place}
              blocks={move.blocks}
              bayFrame={bayFrame}
              canSmash={canSmash}
              guidedTrade={place === 'tens' ? tensTrade : null}
              onTrade={(blocks) => onChange({ ...move, blocks })}
            />
          </Fragment>
        );
      })}
      <SceneButton
        label="Build!"
        icon="checkmark-sharp"
        soundEffect={null}
        frame={{ x: 90, y: sceneHeight - 72, width: 180, height: 64 }}
        onPress={() => onCommit(move)}
      />
      <GuideHand
        controlId="block-castle/add"
        from={getCenter(getCrateFrame(firstBayFrame))}
        to={getCenter(firstBayFrame)}
      />
    </>
  );
}

function Scene({ item, itemIndex, move, phase, focus, solvedCount, onChange, onCommit }: Props): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const siteTop = getSiteTop(sceneHeight);
  const { task, places } = item.data;
  const isRevealed = phase === 'right' || phase === 'wrong' || phase === 'solution';
  const signFrame =
    phase === 'right'
      ? createCenteredFrame(getSiteCenter(sceneHeight), SIGN_SIZE.width, SIGN_SIZE.height)
      : { x: 236, y: siteTop - 56, ...SIGN_SIZE };
  // The pet works beside the crates, and climbs the hill when the keypad or a finished part calls for it.
  const petPosition =
    task === 'read' || phase === 'right' ? { x: 14, y: siteTop - 76 } : { x: 14, y: sceneHeight - 78 };

  return (
    <>
      <Castle solvedCount={solvedCount} />
      {places.map((place, index) => (
        <Bay
          key={`${itemIndex}/${place}`}
          place={place}
          count={move.blocks[place]}
          frame={getBayFrame(index, places.length, sceneHeight)}
          isCountShown={isRevealed || (item.hasSupport && task === 'build')}
          isFocused={focus === place}
        />
      ))}
      <Tween frame={{ ...petPosition, width: 64, height: 77 }} durationMs={450} easing="overshoot">
        <ScenePet width={64} />
      </Tween>
      {task === 'build' ? (
        <BuildControls item={item} move={move} onChange={onChange} onCommit={onCommit} />
      ) : (
        <SceneKeypad
          value={move.digits}
          maxLength={4}
          onChange={(digits) => onChange({ ...move, digits })}
          onSubmit={() => onCommit(move)}
        />
      )}
      {(task === 'read' || isRevealed) && (
        <Tween key={itemIndex} frame={signFrame} scale={phase === 'right' ? 1.4 : 1} easing="overshoot">
          <AnswerSign
            frame={{ x: 0, y: 0, ...SIGN_SIZE }}
            text={task === 'read' ? move.digits : String(getBlockValue(move.blocks))}
          />
        </Tween>
      )}
      <Burst center={{ x: 180, y: siteTop - 90 }} size={220} isActive={phase === 'right'} />
    </>
  );
}

export const view: GameView<PlaceValueData, PlaceValueMove> = { Scene, backdrop };
