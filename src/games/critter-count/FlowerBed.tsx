import type { ReactNode } from 'react';
import { seedling } from '../../assets/art/common';
import { butterfly, fence, rose, sunflower, tulip } from '../../assets/art/critter-count';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createRange, getElement } from '../../engine/arrays';
import { ROUND_ITEM_COUNT } from '../../engine/sessions';
import { getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { Tween } from '../kit/Tween';

const FLOWERS = [sunflower, tulip, rose];
const FENCE_FRAME = { x: -90, y: 18, width: 540, height: 60 };
const SOIL_Y = 72;

function getFlowerX(index: number): number {
  return 22 + index * 35;
}

function Flower({ index, hasBloomed }: { index: number; hasBloomed: boolean }): ReactNode {
  const size = hasBloomed ? 50 : 22;
  return (
    <AnimatedView
      animation={hasBloomed ? 'popIn' : null}
      style={getFrameStyle({ x: getFlowerX(index) - size / 2, y: SOIL_Y - size, width: size, height: size })}
    >
      <Picture source={hasBloomed ? getElement(FLOWERS, index % FLOWERS.length) : seedling} size={size} />
    </AnimatedView>
  );
}

/** The round's trace: a seedling blooms for each solved item, and the butterfly moves on. It stays above `bottomY`. */
export function FlowerBed({ solvedCount, bottomY }: { solvedCount: number; bottomY: number }): ReactNode {
  return (
    <Tween frame={{ x: 0, y: Math.min(0, bottomY - SOIL_Y), width: SCENE_WIDTH, height: SOIL_Y }}>
      <Picture source={fence} style={getFrameStyle(FENCE_FRAME)} />
      {createRange(ROUND_ITEM_COUNT).map((index) => (
        <Flower key={index} index={index} hasBloomed={index < solvedCount} />
      ))}
      <Tween
        frame={{
          x: getFlowerX(Math.min(solvedCount, ROUND_ITEM_COUNT - 1)) - 16,
          y: 24,
          width: 32,
          height: 32,
        }}
        durationMs={900}
      >
        <AnimatedView animation="bob">
          <Picture source={butterfly} size={32} />
        </AnimatedView>
      </Tween>
    </Tween>
  );
}
