import type { ReactNode } from 'react';
import { backdrop, engine, hexagonWagon, squareWagon, triangleWagon } from '../../assets/art/shape-factory';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { SCENE_WIDTH } from '../kit/geometry';
import { SceneButton } from '../kit/SceneButton';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { TrophyRow } from '../kit/TrophyRow';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import type { GameView, SceneProps } from '../types';
import type { ShapesData, ShapesMove } from './model';
import { Pegboard } from './Pegboard';
import { SortingLine } from './SortingLine';

const WAGONS = [triangleWagon, squareWagon, hexagonWagon];
const TRAIN = [engine, ...WAGONS, ...WAGONS, ...WAGONS];

function Scene(props: SceneProps<ShapesData, ShapesMove>): ReactNode {
  const { item, itemIndex, move, phase, solvedCount, onCommit } = props;
  const { data } = item;
  const { sceneHeight } = useSceneLayout();
  useDelayedSoundEffect(phase === 'right' ? 'whistle' : null, 600);
  const trophies = TRAIN.map((source, index) => ({
    source,
    frame: { x: 5 + index * 35, y: sceneHeight - 484, width: 35, height: 44 },
  }));
  return (
    <>
      <TrophyRow trophies={trophies} solvedCount={solvedCount} />
      {data.task === 'sort' ? (
        <SortingLine key={itemIndex} {...props} data={data} />
      ) : (
        <Pegboard key={itemIndex} {...props} />
      )}
      <Box frame={{ x: 10, y: sceneHeight - 92, width: 72, height: 86 }}>
        <ScenePet width={72} />
      </Box>
      <SceneButton
        label="Ship it!"
        icon="checkmark-sharp"
        frame={{ x: 94, y: sceneHeight - 76, width: 180, height: 68 }}
        onPress={() => onCommit(move)}
      />
      <Burst center={{ x: SCENE_WIDTH / 2, y: sceneHeight - 230 }} size={260} isActive={phase === 'right'} />
    </>
  );
}

export const view: GameView<ShapesData, ShapesMove> = { Scene, backdrop, playOutMs: 1500 };
