import type { ReactNode } from 'react';
import { backdrop, basket, net } from '../../assets/art/critter-count';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { AnswerSign } from '../kit/AnswerSign';
import { Burst } from '../kit/Burst';
import { containsPoint, getCenter, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SceneKeypad } from '../kit/SceneKeypad';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { GameView, SceneProps } from '../types';
import { Counters } from './Counters';
import { FlowerBed } from './FlowerBed';
import { GraphBoard } from './GraphBoard';
import { GraphColumns } from './GraphColumns';
import {
  computeGraphLayout,
  getColumnFrame,
  getMeadowFrame,
  getValueY,
  snapColumnIndex,
  WORM_BENCH_HEIGHT,
  type GraphLayout,
} from './layout';
import { Meadow } from './Meadow';
import { placeCritter, releaseTopCritter, type GraphData, type GraphMove } from './model';
import { TallyChart } from './Tally';
import { WormBench } from './WormBench';

type Props = SceneProps<GraphData, GraphMove>;

const PET = { width: 62, height: 74 };
const PROP_SIZE = 58;

function Guide({ data, move, layout }: { data: GraphData; move: GraphMove; layout: GraphLayout }): ReactNode {
  const meadowCenter = getCenter(getMeadowFrame(data, layout));
  const { plot } = layout;
  const y = getValueY(layout, 0.5);
  if (move.heldCritterIndex !== null)
    return (
      <GuideHand
        controlId="critter-count/column"
        from={{ x: plot.x + 20, y }}
        to={{ x: plot.x + plot.width - 20, y }}
      />
    );
  if (data.graphType === 'picture')
    return <GuideHand controlId="critter-count/sort" from={meadowCenter} to={getCenter(plot)} />;
  if (move.caughtCritters.flat().length < data.critters.length)
    return <GuideHand controlId={`critter-count/catch-${data.graphType}`} from={meadowCenter} />;
  if (data.task !== 'pull') return null;
  const { x } = getCenter(getColumnFrame(layout, data.missingColumnIndex ?? 0));
  return <GuideHand controlId="critter-count/pull" from={{ x, y }} to={{ x, y: plot.y }} />;
}

/** The graph, with whatever supplies its data above it. */
function GraphArea({
  item: { data, hasSupport },
  move,
  focus,
  layout,
  onChange,
}: Pick<Props, 'item' | 'move' | 'focus' | 'onChange'> & { layout: GraphLayout }): ReactNode {
  const playEffect = useSoundEffect();
  const meadow = getMeadowFrame(data, layout);
  const { heldCritterIndex } = move;

  const putInColumn = (critterIndex: number, columnIndex: number): boolean => {
    const hasRoom = getElement(move.caughtCritters, columnIndex).length < data.rowCount;
    playEffect(hasRoom ? 'pop' : 'thud');
    if (hasRoom) onChange(placeCritter(move, critterIndex, columnIndex));
    return hasRoom;
  };
  const catchCritter = (critterIndex: number): void => {
    if (data.task === 'pull') {
      putInColumn(critterIndex, getElement(data.critters, critterIndex).columnIndex);
      return;
    }
    playEffect('whoosh');
    onChange({ ...move, heldCritterIndex: critterIndex });
  };
  const dropCritter = (critterIndex: number, point: Point): boolean => {
    if (data.graphType === 'picture' && containsPoint(layout.board, point))
      return putInColumn(critterIndex, snapColumnIndex(layout, point.x));
    catchCritter(critterIndex);
    return false;
  };
  const pressColumn = (columnIndex: number): void => {
    if (heldCritterIndex !== null) {
      putInColumn(heldCritterIndex, columnIndex);
      return;
    }
    playEffect('undo');
    onChange(releaseTopCritter(move, columnIndex));
  };
  const pullBar = (columnIndex: number, height: number): void =>
    onChange({
      ...move,
      barHeights: move.barHeights.map((other, index) => (index === columnIndex ? height : other)),
    });

  return (
    <>
      {data.hasTallyChart && (
        <TallyChart
          columns={data.columns}
          frame={{ x: 36, y: meadow.y, width: 288, height: meadow.height - 6 }}
        />
      )}
      {data.task === 'sort' && data.graphType === 'line-plot' && (
        <WormBench
          top={layout.board.y - WORM_BENCH_HEIGHT}
          wormInches={
            heldCritterIndex === null ? undefined : getElement(data.critters, heldCritterIndex).inches
          }
        />
      )}
      <GraphBoard
        data={data}
        layout={layout}
        tallyCounts={data.task === 'pull' ? move.caughtCritters.map(({ length }) => length) : undefined}
      />
      <GraphColumns
        data={data}
        move={move}
        layout={layout}
        focus={focus}
        hasSupport={hasSupport}
        onPull={pullBar}
        onPress={pressColumn}
      />
      <Meadow data={data} move={move} frame={meadow} onTap={catchCritter} onDrop={dropCritter} />
    </>
  );
}

function Scene({ item, itemIndex, move, phase, focus, solvedCount, onChange, onCommit }: Props): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { data } = item;
  const layout = computeGraphLayout(data, sceneHeight);
  const isReading = data.task === 'read';
  const petFrame = isReading
    ? { x: 285, y: sceneHeight - 318, ...PET }
    : { x: 8, y: sceneHeight - 77, ...PET };
  const propPosition = isReading ? { x: 287, y: sceneHeight - 266 } : { x: 58, y: sceneHeight - 72 };
  const propFrame = { ...propPosition, width: PROP_SIZE, height: PROP_SIZE };

  return (
    <>
      <FlowerBed solvedCount={solvedCount} />
      <GraphArea key={itemIndex} item={item} move={move} focus={focus} layout={layout} onChange={onChange} />
      <Tween frame={petFrame} durationMs={400}>
        <ScenePet width={PET.width} />
      </Tween>
      <Tween frame={propFrame} rotation={move.heldCritterIndex === null ? 0 : -30} durationMs={400}>
        <Picture source={isReading ? basket : net} size={PROP_SIZE} />
      </Tween>
      {isReading ? (
        <>
          <Counters
            data={data}
            layout={layout}
            count={Number(move.digits)}
            origin={getCenter(propFrame)}
            isShown={phase !== 'asking' && move.digits !== ''}
          />
          <AnswerSign frame={{ x: 276, y: sceneHeight - 203, width: 80, height: 60 }} text={move.digits} />
          <SceneKeypad
            value={move.digits}
            maxLength={2}
            onChange={(digits) => onChange({ ...move, digits })}
            onSubmit={() => onCommit(move)}
          />
        </>
      ) : (
        <>
          <SceneButton
            label="Done!"
            icon="checkmark-sharp"
            soundEffect={null}
            frame={{ x: 130, y: sceneHeight - 71, width: 180, height: 64 }}
            onPress={() => onCommit(move)}
          />
          <Guide data={data} move={move} layout={layout} />
        </>
      )}
      <Burst center={getCenter(layout.plot)} size={240} isActive={phase === 'right'} />
    </>
  );
}

export const view: GameView<GraphData, GraphMove> = { Scene, backdrop, playOutMs: 1300 };
