import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  dolphin,
  fish,
  greenBalloon,
  pinkBalloon,
  purpleBalloon,
  rainbow,
  turtle,
} from '../../assets/art/sky-drop';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { getFrameStyle } from '../kit/geometry';
import { Tween } from '../kit/Tween';
import { DROP_DURATION_MS } from './layout';

/** From the number line up to the horizon in the backdrop. */
const HORIZON_OFFSET = 52;

// `altitude` is a fraction of the sky's height.
const BALLOONS = [
  { source: pinkBalloon, x: 20, altitude: 0.72, width: 54 },
  { source: greenBalloon, x: 290, altitude: 0.66, width: 50 },
  { source: purpleBalloon, x: 238, altitude: 0.95, width: 44 },
  { source: greenBalloon, x: 78, altitude: 0.94, width: 40 },
  { source: purpleBalloon, x: 80, altitude: 0.46, width: 34 },
  { source: pinkBalloon, x: 250, altitude: 0.42, width: 32 },
  { source: pinkBalloon, x: 308, altitude: 0.96, width: 38 },
  { source: purpleBalloon, x: 10, altitude: 0.97, width: 34 },
  { source: greenBalloon, x: 14, altitude: 0.36, width: 28 },
  { source: pinkBalloon, x: 156, altitude: 0.98, width: 48 },
];

interface SceneryProps {
  lineY: number;
  solvedCount: number;
  isCelebrating: boolean;
}

/** Sea life, and the round's trace: each solved item launches a balloon and brightens the rainbow. */
export function Scenery({ lineY, solvedCount, isCelebrating }: SceneryProps): ReactNode {
  const horizonY = lineY - HORIZON_OFFSET;
  return (
    <>
      <Tween
        frame={{ x: 30, y: horizonY - 150, width: 300, height: 150 }}
        opacity={solvedCount / BALLOONS.length}
        durationMs={1200}
      >
        <Picture source={rainbow} style={StyleSheet.absoluteFill} />
      </Tween>
      {BALLOONS.map(({ source, x, altitude, width }, index) => {
        const isLaunched = index < solvedCount;
        const height = width * 1.35;
        return (
          <Tween
            key={index}
            frame={{ x, y: isLaunched ? horizonY * (1 - altitude) : horizonY - height, width, height }}
            opacity={isLaunched ? 1 : 0}
            scale={isLaunched ? 1 : 0.3}
            durationMs={1500}
            easing="decelerate"
          >
            <Picture source={source} style={StyleSheet.absoluteFill} />
          </Tween>
        );
      })}
      <AnimatedView animation="bob" style={getFrameStyle({ x: 34, y: lineY + 78, width: 44, height: 44 })}>
        <Picture source={turtle} size={44} />
      </AnimatedView>
      <AnimatedView
        animation="bob"
        delayMs={500}
        style={getFrameStyle({ x: 168, y: lineY + 88, width: 34, height: 34 })}
      >
        <Picture source={fish} size={34} />
      </AnimatedView>
      <Tween
        frame={{ x: isCelebrating ? 236 : 280, y: lineY + (isCelebrating ? -92 : 68), width: 58, height: 58 }}
        rotation={isCelebrating ? -360 : 0}
        scale={isCelebrating ? 1.3 : 1}
        delayMs={isCelebrating ? DROP_DURATION_MS : 0}
        durationMs={650}
        easing={isCelebrating ? 'decelerate' : 'accelerate'}
      >
        <Picture source={dolphin} size={58} />
      </Tween>
    </>
  );
}
