import { Fragment, type ReactNode } from 'react';
import { backdrop } from '../../assets/art/tile-pool';
import { formatCount } from '../../engine/words';
import { Box } from '../kit/Box';
import { SceneButton } from '../kit/SceneButton';
import { SceneKeypad } from '../kit/SceneKeypad';
import { useSceneLayout } from '../kit/Stage';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import type { GameView, SceneProps } from '../types';
import { DeliveredRows, UnservedCells } from './DeliveredRows';
import { describeMismatch, planDelivery } from './delivery';
import { Diver } from './Diver';
import { Basin, LaidTiles, Ropes, RowTotals, SideLengths } from './Floor';
import { findSwimPoint, getFloorLayout, type FloorLayout } from './layout';
import {
  describeRows,
  EMPTY_MOVE,
  getLengthUnit,
  listCells,
  listLaidTiles,
  type AreaData,
  type AreaMove,
} from './model';
import { RopeControls } from './RopeControls';
import { TileSweeper } from './TileSweeper';
import { PLAY_OUT_MS, ROW_FLIGHT_MS } from './timeline';
import { Truck } from './Truck';
import { Elephant, Water } from './Water';
import { WaterSlide } from './WaterSlide';

type Props = SceneProps<AreaData, AreaMove>;

const SIGN_UNITS = { cover: 'duck', partition: 'square', order: 'tile', design: 'square unit' };
const SINGULAR_LENGTH_UNITS = { meters: 'meter', feet: 'foot' };

/** A design's tile count stays hidden until it is committed, so that the child does the counting. */
function formatSignCount({ item: { data }, move, phase }: Props): string {
  if (data.task !== 'design') return move.digits || '?';
  return phase === 'presenting' || phase === 'asking' ? '?' : String(move.tiles.length);
}

function formatSignUnit(data: AreaData, isSingular: boolean): string {
  const lengthUnit = getLengthUnit(data);
  if (lengthUnit) return `square ${isSingular ? SINGULAR_LENGTH_UNITS[lengthUnit] : lengthUnit}`;
  return `${SIGN_UNITS[data.task]}${isSingular ? '' : 's'}`;
}

function FloorControls({
  item: { data },
  move,
  onChange,
  layout,
}: Props & { layout: FloorLayout }): ReactNode {
  const label = `Floor with room for ${describeRows(data.rowLengths)}`;
  if (data.task === 'order') return <Box frame={layout} label={label} />;
  if (data.task === 'partition') {
    const ropes = `${formatCount(move.rowCount, 'row')} and ${formatCount(move.columnCount, 'column')}`;
    return (
      <RopeControls
        label={`${label}. Ropes make ${ropes}`}
        floorFrame={layout}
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
  const { item, itemIndex, move, phase, focus, solvedCount } = props;
  const { data } = item;
  const layout = getFloorLayout(useSceneLayout().sceneHeight, data);
  const laidTiles = listLaidTiles(data, move);
  const delivery = planDelivery(data, move);
  const isRight = phase === 'right';
  const isJudged = isRight || phase === 'wrong';
  const signCount = formatSignCount(props);
  useDelayedSoundEffect(isJudged ? 'clink' : null, ROW_FLIGHT_MS);
  return (
    <>
      <WaterSlide solvedCount={solvedCount} />
      <Fragment key={itemIndex}>
        <Basin data={data} layout={layout} hasGrid={data.task === 'design' || item.hasSupport} />
        <LaidTiles
          tiles={laidTiles}
          layout={layout}
          partRowLengths={focus === 'parts' ? data.rowLengths : undefined}
        />
        {isJudged && delivery.cargo === 'tiles' && <DeliveredRows delivery={delivery} layout={layout} />}
        {isRight && <Water cells={delivery.cells} layout={layout} />}
        {isJudged && delivery.cargo === 'ducks' && <DeliveredRows delivery={delivery} layout={layout} />}
        {phase === 'wrong' && <UnservedCells delivery={delivery} layout={layout} />}
        {data.task === 'partition' && <Ropes move={move} layout={layout} />}
        {focus === 'row-totals' && <RowTotals tiles={move.tiles} layout={layout} />}
        <SideLengths data={data} layout={layout} />
        <Elephant cells={delivery.cells} layout={layout} />
        <Diver swimPoint={isRight ? findSwimPoint(layout, delivery.cells) : null} />
        <Truck
          delivery={delivery}
          countText={signCount}
          unitText={formatSignUnit(data, signCount === '1')}
          mismatchText={describeMismatch(data, delivery)}
        />
      </Fragment>
      <FloorControls {...props} layout={layout} />
      <AnswerControls {...props} />
    </>
  );
}

export const view: GameView<AreaData, AreaMove> = { Scene, backdrop, playOutMs: PLAY_OUT_MS };
