import { Fragment, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { backdrop, net } from '../../assets/art/critter-count';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { containsPoint, getCenter, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { GameView, SceneProps } from '../types';
import { Brook } from './Brook';
import { Catapult } from './Catapult';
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
import { MAX_BERRY_COUNT, placeCritter, releaseTopCritter, type GraphData, type GraphMove } from './model';
import { createRoute, getStartCenter } from './roaming';
import { TallyChart } from './Tally';
import { WormBench } from './WormBench';

type Props = SceneProps<GraphData, GraphMove>;

const PET = { width: 62, height: 74 };
const NET_SIZE = 66;

function Guide({ data, move, layout }: { data: GraphData; move: GraphMove; layout: GraphLayout }): ReactNode {
  const critterCount = data.critters.length;
  const middleRoute = createRoute(Math.floor(critterCount / 2), critterCount, getMeadowFrame(data, layout));
  const critterCenter = getStartCenter(middleRoute);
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
    return <GuideHand controlId="critter-count/sort" from={critterCenter} to={getCenter(plot)} />;
  if (move.caughtCritters.flat().length < critterCount)
    return <GuideHand controlId={`critter-count/catch-${data.graphType}`} from={critterCenter} />;
  if (data.task !== 'pull') return null;
  const { x } = getCenter(getColumnFrame(layout, data.missingColumnIndex ?? 0));
  return <GuideHand controlId="critter-count/pull" from={{ x, y }} to={{ x, y: plot.y }} />;
}

/** The graph, with whatever supplies its data above it. */
function GraphArea({
  item: { data, hasSupport },
  itemIndex,
  move,
  focus,
  layout,
  onChange,
}: Pick<Props, 'item' | 'itemIndex' | 'move' | 'focus' | 'onChange'> & { layout: GraphLayout }): ReactNode {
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
          frame={{ x: 36, y: meadow.y, width: 288, height: meadow.height - 10 }}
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
      <Fragment key={itemIndex}>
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
      </Fragment>
    </>
  );
}

function Scene({ item, itemIndex, move, phase, focus, solvedCount, onChange, onCommit }: Props): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const commitMove = useLatestCallback(() => onCommit(move));
  const { data } = item;
  const layout = computeGraphLayout(data, sceneHeight);
  const isReading = data.task === 'read';
  const catchBerries = (caughtCount: number): void => {
    const berryCount = move.berryCount + caughtCount;
    playEffect(berryCount <= MAX_BERRY_COUNT ? 'pop' : 'thud');
    if (berryCount <= MAX_BERRY_COUNT) onChange({ ...move, berryCount });
  };

  return (
    <>
      <FlowerBed solvedCount={solvedCount} bottomY={layout.board.y - 8} />
      <GraphArea
        item={item}
        itemIndex={itemIndex}
        move={move}
        focus={focus}
        layout={layout}
        onChange={onChange}
      />
      {isReading && (
        <>
          <Brook onCatch={catchBerries} />
          <Catapult
            data={data}
            layout={layout}
            berryCount={move.berryCount}
            onUnload={() => onChange({ ...move, berryCount: move.berryCount - 1 })}
          />
        </>
      )}
      {!isReading && (
        // The net twirls once for each catch.
        <Tween
          frame={{ x: 52, y: sceneHeight - 78, width: NET_SIZE, height: NET_SIZE }}
          rotation={360 * move.caughtCritters.flat().length}
        >
          <Picture source={net} size={NET_SIZE} />
        </Tween>
      )}
      <Box frame={{ x: 4, y: sceneHeight - 77, ...PET }}>
        <ScenePet width={PET.width} />
      </Box>
      <SceneButton
        label={isReading ? 'Fling!' : 'Done!'}
        icon={isReading ? 'arrow-up' : 'checkmark-sharp'}
        soundEffect={isReading ? 'whoosh' : null}
        frame={{
          ...(isReading ? { x: 236, width: 118 } : { x: 130, width: 180 }),
          y: sceneHeight - 71,
          height: 64,
        }}
        onPress={commitMove}
      />
      {!isReading && <Guide data={data} move={move} layout={layout} />}
      <Burst center={getCenter(layout.plot)} size={240} isActive={phase === 'right'} />
    </>
  );
}

export const view: GameView<GraphData, GraphMove> = { Scene, backdrop, playOutMs: 1500 };
