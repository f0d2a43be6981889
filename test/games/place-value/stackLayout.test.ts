import { createRange } from '../../../src/engine/arrays';
import { getBayFrame, STACK_HEIGHT } from '../../../src/games/block-castle/layout';
import { computeStackLayout } from '../../../src/games/block-castle/stackLayout';
import { BAY_CAPACITY } from '../../../src/games/block-castle/trades';

const BAY_WIDTH = getBayFrame(0, 3, 500).width;

test.each([
  ['hundreds', 10, 10],
  ['tens', 1, 10],
  ['ones', 1, 1],
] as const)('any number of %s up to the capacity stays inside the bay', (place, columnCount, rowCount) => {
  const overflowingCounts = createRange(BAY_CAPACITY[place], 1).filter((count) => {
    const { unitSize, offsets } = computeStackLayout(place, count, BAY_WIDTH);
    return offsets.some(
      ({ left, bottom }) =>
        left < 0 || left + columnCount * unitSize > BAY_WIDTH || bottom + rowCount * unitSize > STACK_HEIGHT,
    );
  });
  expect(overflowingCounts).toEqual([]);
});

test('each of nine flats shows at least four of its rows', () => {
  const { unitSize, offsets } = computeStackLayout('hundreds', 9, BAY_WIDTH);
  expect(offsets[2].bottom - offsets[0].bottom).toBeGreaterThanOrEqual(4 * unitSize);
});

test('a rod is as long as the side of a flat', () => {
  expect(computeStackLayout('tens', 3, BAY_WIDTH).unitSize).toBe(
    computeStackLayout('hundreds', 3, BAY_WIDTH).unitSize,
  );
});
