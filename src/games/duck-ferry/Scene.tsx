import type { ReactNode } from 'react';
import { backdrop } from '../../assets/art/duck-ferry';
import { Burst } from '../kit/Burst';
import { SCENE_WIDTH } from '../kit/geometry';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import type { GameView, SceneProps } from '../types';
import { FlocksTask } from './FlocksTask';
import { getHarborLayout } from './layout';
import { LoadTask } from './LoadTask';
import type { OddEvenData, OddEvenMove } from './model';
import { NumeralsTask } from './NumeralsTask';
import { Parade } from './Parade';
import { SplitTask } from './SplitTask';

type Props = SceneProps<OddEvenData, OddEvenMove>;

function Task(props: Props): ReactNode {
  const { data } = props.item;
  switch (data.task) {
    case 'flocks':
      return <FlocksTask {...props} data={data} />;
    case 'load':
      return <LoadTask {...props} data={data} />;
    case 'split':
      return <SplitTask {...props} data={data} />;
    case 'numerals':
      return <NumeralsTask {...props} data={data} />;
  }
}

function Scene(props: Props): ReactNode {
  const { item, itemIndex, phase, solvedCount } = props;
  const { sceneHeight } = useSceneLayout();
  const { fleetTop, pond } = getHarborLayout(sceneHeight);
  const hasDocks = item.data.task === 'flocks' || item.data.task === 'numerals';
  return (
    <>
      <Parade solvedCount={solvedCount} waterY={fleetTop} />
      <Task key={itemIndex} {...props} />
      <Tween frame={{ x: hasDocks ? 148 : 14, y: sceneHeight - 83, width: 64, height: 77 }} durationMs={450}>
        <ScenePet width={64} />
      </Tween>
      <Burst center={{ x: SCENE_WIDTH / 2, y: pond.y }} size={240} isActive={phase === 'right'} />
    </>
  );
}

export const view: GameView<OddEvenData, OddEvenMove> = { Scene, backdrop, playOutMs: 1600 };
