import {
  BOTTLE_BODIES,
  getCauldronFrame,
  getCupSize,
  getLevelOffset,
  listMarkAmounts,
  listVesselFrames,
} from '../../../src/games/potion-pour/layout';
import { createFillItem } from '../../../src/games/potion-pour/literItems';
import { rules } from '../../../src/games/potion-pour/rules';
import { dealRounds } from '../rulesSuite';

const items = dealRounds(rules, 5).flat();
const [jug] = createFillItem({ capacity: 50, step: 5, labelInterval: 25 }, 35).data.vessels;

test('a 50-liter jug that counts by 5 has a mark for each multiple', () => {
  expect(listMarkAmounts(jug)).toEqual([5, 10, 15, 20, 25, 30, 35, 40, 45, 50]);
});

test.each([5, 10])('a bottle for %i liters has that many times the volume of a liter bottle', (size) => {
  const getVolume = ({ width, height }) => width ** 2 * height;
  expect(getVolume(BOTTLE_BODIES[size]) / getVolume(BOTTLE_BODIES[1])).toBeCloseTo(size, 1);
});

describe.each([500, 700])('in a scene %i high', (sceneHeight) => {
  test('35 of 50 liters fills seven tenths of the jug', () => {
    const [frame] = listVesselFrames([jug], sceneHeight);
    expect((frame.height - getLevelOffset(jug, frame, 35)) / frame.height).toBeCloseTo(0.7);
  });

  test('vessels on one table have areas in proportion to their capacities', () => {
    for (const { data } of items) {
      const frames = listVesselFrames(data.vessels, sceneHeight);
      const unitArea = getCupSize(data.vessels[0], frames[0]) ** 2;
      expect(frames.map(({ width, height }) => (width * height) / unitArea)).toEqual(
        data.vessels.map(({ capacity }) => expect.closeTo(capacity)),
      );
    }
  });

  test('vessels stand clear of each other and of the cauldron', () => {
    const gaps = items.flatMap(({ data }) => {
      const frames = [...listVesselFrames(data.vessels, sceneHeight), getCauldronFrame(sceneHeight)];
      return frames.slice(1).map(({ x }, index) => x - frames[index].x - frames[index].width);
    });
    expect(Math.min(...gaps)).toBeGreaterThan(0);
  });
});
