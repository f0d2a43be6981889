import type { ReactNode } from 'react';
import { Burst } from '../kit/Burst';
import { useSceneState } from '../kit/SceneContext';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { FLOOR_ELEVATION, getPivot, PIN_PULL_DURATION_MS, TILT_DURATION_MS } from './layout';

const SIZE = { width: 58, height: 70 };

/** The pet pulls the pin, and after a right answer somersaults to `perchHeight` above the pivot. */
export function Ringmaster({ perchHeight }: { perchHeight: number }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { phase } = useSceneState();
  const pivot = getPivot(sceneHeight);
  const isRight = phase === 'right';
  const perch = { x: pivot.x, y: pivot.y - perchHeight };
  const feet = isRight
    ? perch
    : { x: pivot.x + (phase === 'wrong' ? 70 : 56), y: sceneHeight - FLOOR_ELEVATION + 6 };
  return (
    <>
      <Tween
        frame={{ x: feet.x - SIZE.width / 2, y: feet.y - SIZE.height, ...SIZE }}
        rotation={isRight ? -360 : 0}
        delayMs={isRight ? PIN_PULL_DURATION_MS : 0}
        durationMs={isRight ? TILT_DURATION_MS : 350}
        easing="decelerate"
      >
        <ScenePet width={SIZE.width} />
      </Tween>
      <Burst
        center={{ x: perch.x, y: perch.y - SIZE.height / 2 }}
        size={220}
        isActive={isRight}
        delayMs={TILT_DURATION_MS}
      />
    </>
  );
}
