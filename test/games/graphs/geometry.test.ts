import { createRange } from '../../../src/engine/arrays';
import {
  computeGraphLayout,
  getBrookFrame,
  getMeadowFrame,
  getValueY,
  listBerryTargets,
  snapBarHeight,
  snapColumnIndex,
} from '../../../src/games/critter-count/layout';
import { createRoute, CRITTER_SIZE, getRoutePose } from '../../../src/games/critter-count/roaming';
import { rules } from '../../../src/games/critter-count/rules';
import { containsPoint } from '../../../src/games/kit/geometry';
import { dealRounds } from '../rulesSuite';

const findItem = (kind) =>
  dealRounds(rules, 5)
    .flat()
    .find((item) => item.kind === kind);

describe.each([500, 700])('a bar graph in a scene %i high', (sceneHeight) => {
  const layout = computeGraphLayout(findItem('missing-bar').data, sceneHeight);
  const { plot, rowHeight } = layout;

  test('draws a bar of 4 as four tenths of a scale to 10', () => {
    expect((plot.y + plot.height - getValueY(layout, 4)) / plot.height).toBeCloseTo(0.4);
  });

  test('snaps a touch to a grid line almost half a row away', () => {
    expect(
      [-0.45, 0.45].map((rows) => snapBarHeight(layout, getValueY(layout, 7) + rows * rowHeight)),
    ).toEqual([7, 7]);
  });

  test('stops a bar at both ends of the scale', () => {
    expect([snapBarHeight(layout, -200), snapBarHeight(layout, 2000)]).toEqual([10, 0]);
  });

  test('snaps a drop on the frame to the nearest column', () => {
    expect([snapColumnIndex(layout, 0), snapColumnIndex(layout, 360)]).toEqual([0, 3]);
  });

  const brook = getBrookFrame(sceneHeight);
  const flingBerries = (berryCount) =>
    listBerryTargets(layout, [{ columnIndex: 0, start: 3, end: 5 }], berryCount, brook);

  test('lands one berry on each row in question', () => {
    expect(flingBerries(2).map(({ y }) => y)).toEqual([3.5, 4.5].map((value) => getValueY(layout, value)));
  });

  test('drops an overload into the brook whole, so that no row shows the answer', () => {
    expect(flingBerries(3).map((target) => containsPoint(brook, target))).toEqual([true, true, true]);
  });
});

describe.each([
  ['bars-from-critters', 10],
  ['plot-nearest-inch', 5],
])('a full %s meadow on a small phone', (kind, critterCount) => {
  const { data } = findItem(kind);
  const meadow = getMeadowFrame(data, computeGraphLayout(data, 500));
  const listPoses = (seconds) =>
    createRange(critterCount).map((index) => getRoutePose(createRoute(index, critterCount, meadow), seconds));

  test('keeps every critter inside it', () => {
    const centers = createRange(300)
      .flatMap(listPoses)
      .map(({ x, y }) => ({ x: x + CRITTER_SIZE / 2, y: y + CRITTER_SIZE / 2 }));
    expect(centers.filter((center) => !containsPoint(meadow, center, 1 - CRITTER_SIZE / 2))).toEqual([]);
  });

  test('starts with no two touch targets overlapping', () => {
    const poses = listPoses(0);
    const distances = poses.flatMap((pose, index) =>
      poses.slice(0, index).map((other) => Math.max(Math.abs(pose.x - other.x), Math.abs(pose.y - other.y))),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(CRITTER_SIZE);
  });

  test('turns each critter the way that it walks', () => {
    const laterPoses = listPoses(20.001);
    expect(listPoses(20).map(({ isFacingRight }) => isFacingRight)).toEqual(
      listPoses(20).map(({ x }, index) => laterPoses[index].x > x),
    );
  });
});
