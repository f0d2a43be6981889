import type { ReactNode } from 'react';
import { backdrop } from '../../assets/art/sky-drop';
import { Burst } from '../kit/Burst';
import { useSceneLayout } from '../kit/Stage';
import type { GameView, SceneProps } from '../types';
import { HoppingTask } from './HoppingTask';
import { LandingTask } from './LandingTask';
import { DROP_DURATION_MS, getLineY, getValueX } from './layout';
import type { SkyDropData, SkyDropMove } from './model';
import { RaftLine } from './RaftLine';
import { Scenery } from './Scenery';

function Scene(props: SceneProps<SkyDropData, SkyDropMove>): ReactNode {
  const lineY = getLineY(useSceneLayout().sceneHeight);
  const { task, line, target, flaggedValues } = props.item.data;
  const isRight = props.phase === 'right';
  return (
    <>
      <Scenery lineY={lineY} solvedCount={props.solvedCount} isCelebrating={isRight} />
      <RaftLine line={line} flaggedValues={flaggedValues} y={lineY} />
      {task === 'land' ? <LandingTask {...props} /> : <HoppingTask {...props} />}
      <Burst
        center={{ x: getValueX(line, target), y: lineY - 40 }}
        isActive={isRight}
        delayMs={task === 'land' ? DROP_DURATION_MS : 0}
      />
    </>
  );
}

export const view: GameView<SkyDropData, SkyDropMove> = { Scene, backdrop, playOutMs: 1500 };
