import type { ReactNode } from 'react';
import { backdrop } from '../../assets/art/tile-pool';
import { formatCount } from '../../engine/words';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { SceneButton } from '../kit/SceneButton';
import { SceneKeypad } from '../kit/SceneKeypad';
import { useSceneLayout } from '../kit/Stage';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import type { GameView, SceneProps } from '../types';
import { Floor, WATER_DELAY_MS } from './Floor';
import { findSwimPoint, getFloorLayout, getSiteFrame, type FloorLayout } from './layout';
import {
  countSpareTiles,
  describeRows,
  EMPTY_MOVE,
  listCells,
  type AreaData,
  type AreaMove,
  type Marking,
} from './model';
import { SideLengths, SpareTiles, Swimmers, SwimmingPet } from './Poolside';
import { RopeControls } from './RopeControls';
import { TileSweeper } from './TileSweeper';

type Props = SceneProps<AreaData, AreaMove>;

const UNIT_SYMBOLS: Partial<Record<Marking, string>> = { meters: 'm', feet: 'ft' };
/** From the top of the answer sign to the bottom of the scene. */
const SIGN_OFFSET = 190;

function formatSignText({ item: { data }, move, phase }: Props): string {
  if (data.task === 'design') {
    const isCountHidden = phase === 'presenting' || phase === 'asking';
    return isCountHidden ? '? square units' : formatCount(move.tiles.length, 'square unit');
  }
  const count = move.digits || '?';
  if (data.task === 'order' && UNIT_SYMBOLS[data.marking])
    return `${count} square ${UNIT_SYMBOLS[data.marking]}`;
  return `${count} ${data.task === 'partition' ? 'square' : 'tile'}${count === '1' ? '' : 's'}`;
}

function FloorControls({
  item: { data },
  move,
  onChange,
  layout,
}: Props & { layout: FloorLayout }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const label = `Floor with room for ${describeRows(data.rowLengths)}`;
  if (data.task === 'order') return <Box frame={layout} label={label} />;
  if (data.task === 'partition') {
    const ropes = `${formatCount(move.rowCount, 'row')} and ${formatCount(move.columnCount, 'column')}`;
    return (
      <RopeControls
        label={`${label}. Ropes make ${ropes}`}
        floorFrame={layout}
        buttonsY={sceneHeight - SIGN_OFFSET}
        move={move}
        onChange={onChange}
      />
    );
  }
  return (
    <TileSweeper
      label={`${label}. ${formatCount(move.tiles.length, 'tile')} laid`}
      layout={layout}
      cells={listCells(data.rowLengths)}
      tiles={move.tiles}
      canRemoveTiles={data.task === 'design'}
      onChange={(tiles) => onChange({ ...move, tiles })}
    />
  );
}

function AnswerControls({ item, move, onChange, onCommit }: Props): ReactNode {
  const { sceneHeight } = useSceneLayout();
  if (item.data.task !== 'design') {
    return (
      <SceneKeypad
        value={move.digits}
        maxLength={2}
        onChange={(digits) => onChange({ ...move, digits })}
        onSubmit={() => onCommit(move)}
      />
    );
  }
  return (
    <>
      <SceneButton
        label="Take the tiles out"
        icon="refresh"
        variant="neutral"
        isLabelHidden
        soundEffect="undo"
        frame={{ x: 44, y: sceneHeight - 108, width: 72, height: 72 }}
        onPress={() => onChange(EMPTY_MOVE)}
      />
      <SceneButton
        label="Fill it!"
        icon="water"
        frame={{ x: 132, y: sceneHeight - 108, width: 184, height: 72 }}
        onPress={() => onCommit(move)}
      />
    </>
  );
}

function Scene(props: Props): ReactNode {
  const { item, move, phase, focus, solvedCount } = props;
  const { data } = item;
  const { sceneHeight } = useSceneLayout();
  useDelayedSoundEffect(phase === 'right' ? 'splash' : null, WATER_DELAY_MS);
  const site = getSiteFrame(sceneHeight);
  const layout = getFloorLayout(sceneHeight, data.rowLengths);
  const swimPoint = findSwimPoint(
    layout,
    data.task === 'design' && phase === 'right' ? move.tiles : listCells(data.rowLengths),
  );
  const unit = data.task === 'order' ? UNIT_SYMBOLS[data.marking] : undefined;
  const signX = data.task === 'partition' ? 206 : 8;
  return (
    <>
      <Swimmers site={site} solvedCount={solvedCount} />
      <Floor item={item} move={move} phase={phase} focus={focus} layout={layout} />
      {unit !== undefined && <SideLengths floor={layout} rowLengths={data.rowLengths} unit={unit} />}
      <SwimmingPet site={site} swimPoint={phase === 'right' ? swimPoint : null} />
      {data.task === 'order' && phase === 'wrong' && (
        <SpareTiles site={site} count={countSpareTiles(data, move)} />
      )}
      <FloorControls {...props} layout={layout} />
      <AnswerSign
        frame={{ x: signX, y: sceneHeight - SIGN_OFFSET, width: 352 - signX, height: 48 }}
        text={formatSignText(props)}
        fontSize={data.task === 'partition' ? 20 : 26}
      />
      <AnswerControls {...props} />
      <Burst center={swimPoint} size={220} isActive={phase === 'right'} delayMs={WATER_DELAY_MS} />
    </>
  );
}

export const view: GameView<AreaData, AreaMove> = { Scene, backdrop, playOutMs: 1700 };
