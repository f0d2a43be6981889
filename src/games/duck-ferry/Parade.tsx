import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { blueBalloonDuck, bridge, purpleBalloonDuck, redBalloonDuck } from '../../assets/art/duck-ferry';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createRange, getElement } from '../../engine/arrays';
import { getFrameStyle } from '../kit/geometry';

const BALLOON_DUCKS = [redBalloonDuck, blueBalloonDuck, purpleBalloonDuck];

/** The round's trace: for each solved item, a duckling with a balloon takes one of the bridge's ten stars. */
export function Parade({ solvedCount, waterY }: { solvedCount: number; waterY: number }): ReactNode {
  return (
    <>
      <Picture source={bridge} style={getFrameStyle({ x: -90, y: waterY - 42, width: 540, height: 44 })} />
      {createRange(solvedCount).map((index) => (
        <AnimatedView
          key={index}
          animation="popIn"
          style={getFrameStyle({ x: 4 + index * 35, y: waterY - 78, width: 37, height: 62 })}
        >
          <Picture
            source={getElement(BALLOON_DUCKS, index % BALLOON_DUCKS.length)}
            style={StyleSheet.absoluteFill}
          />
        </AnimatedView>
      ))}
    </>
  );
}
