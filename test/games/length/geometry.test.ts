import { createMeasureTwiceItem } from '../../../src/games/bridge-builder/items';
import {
  getBoardSpacing,
  getGapFrame,
  getRulerScale,
  snapIntervalCount,
  snapRulerOffset,
} from '../../../src/games/bridge-builder/layout';
import { rules } from '../../../src/games/bridge-builder/rules';
import { CENTIMETER_RULER, FOOT_TAPE, INCH_RULER, YARD_TAPE } from '../../../src/games/bridge-builder/tools';
import { listRulerMarks } from '../../../src/games/kit/rulerScale';
import { dealRounds } from '../rulesSuite';

const SCENE_HEIGHT = 500;
const items = dealRounds(rules, 5).flat();

test("every gap ends exactly on the tool's mark for its length", () => {
  for (const { data } of items) {
    const tool = data.tools.find(
      ({ unit, step, intervalCount }) => unit === data.unit && step * intervalCount >= data.length,
    );
    const endMark = listRulerMarks(getRulerScale(data, tool)).find(
      ({ value }) => value === data.firstMark + data.length,
    );
    expect(endMark.x).toBeCloseTo(getGapFrame(data, SCENE_HEIGHT).width);
  }
});

test.each([
  ['an inch is drawn as 2.54 centimeters', INCH_RULER, CENTIMETER_RULER, 2.54],
  ['a yard is drawn as 3 feet', YARD_TAPE, FOOT_TAPE, 3],
])('%s', (_title, longTool, shortTool, expectedRatio) => {
  const { data } = createMeasureTwiceItem([longTool, shortTool], 2);
  expect(getRulerScale(data, longTool).spacing / getRulerScale(data, shortTool).spacing).toBeCloseTo(
    expectedRatio,
  );
});

test('every gap leaves room for the pet on both cliffs', () => {
  expect(Math.min(...items.map(({ data }) => getGapFrame(data, SCENE_HEIGHT).x))).toBeGreaterThanOrEqual(54);
});

test('the saw can pass every answer, so the end of the board never gives it away', () => {
  for (const { data, steps } of items) {
    const { toolIndex, cutLengths } = steps.at(-1).move;
    const tool = data.tools[toolIndex];
    const intervalCount = cutLengths[toolIndex] / tool.step + 1;
    expect(snapIntervalCount(intervalCount, getBoardSpacing(data, tool))).toBe(intervalCount);
  }
});

describe('a dragged ruler', () => {
  const gap = { x: 110, y: 0, width: 140, height: 18 };

  test('snaps to the start of the gap from almost half a unit away', () => {
    expect(snapRulerOffset(0.45, 28, gap)).toBe(0);
  });

  test('keeps its first mark on the screen', () => {
    expect([snapRulerOffset(-50, 28, gap), snapRulerOffset(50, 28, gap)]).toEqual([-3, 5]);
  });
});
