import type { ReactNode } from 'react';
import { AnimatedView } from '../../components/AnimatedView';
import { createRange } from '../../engine/arrays';
import type { Place } from '../kit/baseTen';
import { BaseTenBlock } from '../kit/BaseTenBlock';
import { WIDE_BAY_WIDTH } from './layout';

const STACK_WIDTH = 100;

// A flat and a rod share their unit size. A one is enlarged so that it stays countable on a phone.
const UNIT_SIZES: Record<Place, number> = { hundreds: 6.4, tens: 6.4, ones: 13 };

/** Returns the offset from the stack's bottom left. Blocks group in fives, which a child can subitize. */
function getBlockOffset(
  place: Place,
  index: number,
  count: number,
  unitSize: number,
): { left: number; bottom: number } {
  const groupIndex = Math.floor(index / 5);
  switch (place) {
    case 'hundreds':
      return { left: 18 + ((count - 1) / 2 - index) * 4.5, bottom: 3 + (count - 1 - index) * 8.5 };
    case 'tens':
      if (unitSize === UNIT_SIZES.ones) return { left: -28 + index * 15.2 + groupIndex * 6, bottom: 4 };
      if (count <= 10) return { left: 11 + (index % 5) * 18, bottom: 3 + groupIndex * 69 };
      return { left: 1 + (index % 10) * 9.5 + (groupIndex % 2) * 6, bottom: 3 + Math.floor(index / 10) * 69 };
    case 'ones':
      return { left: 5 + (index % 5) * 19, bottom: 4 + groupIndex * 19 + Math.floor(index / 10) * 8 };
  }
}

/** Without hundreds on the site there is room to draw a rod at the scale of the ones. */
function getUnitSize(place: Place, count: number, bayWidth: number): number {
  return bayWidth === WIDE_BAY_WIDTH && count <= 10 ? UNIT_SIZES.ones : UNIT_SIZES[place];
}

export function BlockStack({
  place,
  count,
  width,
}: {
  place: Place;
  count: number;
  width: number;
}): ReactNode {
  const unitSize = getUnitSize(place, count, width);
  return createRange(count).map((index) => {
    const { left, bottom } = getBlockOffset(place, index, count, unitSize);
    return (
      <AnimatedView
        key={index}
        animation="popIn"
        style={{ position: 'absolute', left: left + (width - STACK_WIDTH) / 2, bottom }}
      >
        <BaseTenBlock place={place} unitSize={unitSize} />
      </AnimatedView>
    );
  });
}
