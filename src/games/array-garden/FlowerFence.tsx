import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { bee, fence, pinkFlower, sunflower } from '../../assets/art/array-garden';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { ROUND_ITEM_COUNT } from '../../engine/sessions';
import { createCenteredFrame, getFrameStyle, type Point } from '../kit/geometry';
import { Tween } from '../kit/Tween';

const FENCE_SIZE = { width: 540, height: 64 };
const FLOWER_SIZE = 44;

/** Matches the buds that are drawn on the fence. */
function getBudCenter(index: number, fenceTop: number): Point {
  return { x: 22.5 + index * 35, y: fenceTop + (index % 2 === 0 ? 10 : 24) };
}

/** The round's trace: a bud on the fence blooms for each solved item, and a bee waits at the next one. */
export function FlowerFence({ solvedCount, groundY }: { solvedCount: number; groundY: number }): ReactNode {
  const fenceTop = groundY - FENCE_SIZE.height;
  const nextBud = getBudCenter(Math.min(solvedCount, ROUND_ITEM_COUNT - 1), fenceTop);
  return (
    <>
      <Picture source={fence} style={getFrameStyle({ x: -90, y: fenceTop, ...FENCE_SIZE })} />
      {createRange(solvedCount).map((index) => (
        <AnimatedView
          key={index}
          animation="popIn"
          style={getFrameStyle(createCenteredFrame(getBudCenter(index, fenceTop), FLOWER_SIZE))}
        >
          <Picture source={index % 2 === 0 ? sunflower : pinkFlower} style={StyleSheet.absoluteFill} />
        </AnimatedView>
      ))}
      <Tween frame={createCenteredFrame({ x: nextBud.x + 12, y: nextBud.y - 6 }, 28)} durationMs={700}>
        <AnimatedView animation="bob">
          <Picture source={bee} size={28} />
        </AnimatedView>
      </Tween>
    </>
  );
}
