import {
  createBrokenRulerItem,
  createChooseUnitItem,
  createCompareItem,
  createMeasureItem,
  createMeasureTwiceItem,
} from '../../../src/games/bridge-builder/items';
import { createChooseToolItem, createEstimateItem } from '../../../src/games/bridge-builder/objectItems';
import { FAMILIAR_OBJECTS } from '../../../src/games/bridge-builder/objects';
import { rules } from '../../../src/games/bridge-builder/rules';
import {
  CENTIMETER_RULER,
  FOOT_TAPE,
  INCH_RULER,
  METER_TAPE,
  YARD_TAPE,
  YARDSTICK,
} from '../../../src/games/bridge-builder/tools';

function judgeCut({ data }, tool, length, rulerOffset = 0) {
  const cutLengths = data.tools.map((other) => (other === tool ? length : 0));
  return rules.judgeMove(data, { toolIndex: data.tools.indexOf(tool), rulerOffset, cutLengths });
}

function findObject(name, tool) {
  return FAMILIAR_OBJECTS.find((object) => object.name === name && object.tool === tool);
}

test('cutting 8 for a gap from 3 to 8 is the reads-end-mark slip', () => {
  expect(judgeCut(createBrokenRulerItem(INCH_RULER, 5, 3), INCH_RULER, 8)).toEqual({
    outcome: 'wrong',
    childAnswer: '8 inches',
    slipId: 'reads-end-mark',
  });
});

test('one too many is the reads-end-mark slip when the gap starts at 1', () => {
  expect(judgeCut(createMeasureItem(INCH_RULER, 5, -1), INCH_RULER, 6, -1)).toMatchObject({
    slipId: 'reads-end-mark',
  });
});

test('one too many is the counts-marks slip when the gap starts at 0', () => {
  expect(judgeCut(createMeasureItem(INCH_RULER, 5, -1), INCH_RULER, 6)).toMatchObject({
    slipId: 'counts-marks',
  });
});

test('cutting the whole gap in a comparison is the length-for-difference slip', () => {
  expect(judgeCut(createCompareItem(INCH_RULER, 7, { length: 4, offset: 1 }), INCH_RULER, 7)).toMatchObject({
    slipId: 'length-for-difference',
  });
});

test.each([YARDSTICK, FOOT_TAPE])('a 3-foot guitar may be measured with the $name', (tool) => {
  expect(judgeCut(createChooseToolItem(findObject('guitar', YARDSTICK), 3, 200), tool, 3).outcome).toBe(
    'right',
  );
});

test('a yardstick is unsuitable for a 13-foot car', () => {
  expect(judgeCut(createChooseToolItem(findObject('car', FOOT_TAPE), 13, 200), YARDSTICK, 13)).toMatchObject({
    slipId: 'unsuitable-tool',
  });
});

describe('estimating an 11-meter bus', () => {
  const item = createEstimateItem(findObject('bus', METER_TAPE), 200);

  test.each([
    [7, 'wrong'],
    [8, 'right'],
    [14, 'right'],
    [15, 'wrong'],
  ])('%i meters is %s', (length, expected) => {
    expect(judgeCut(item, METER_TAPE, length).outcome).toBe(expected);
  });

  test('11 centimeters is the unsuitable-unit slip', () => {
    expect(judgeCut(item, CENTIMETER_RULER, 11)).toMatchObject({ slipId: 'unsuitable-unit' });
  });
});

test('one plank of two is not yet an answer', () => {
  expect(judgeCut(createMeasureTwiceItem([YARD_TAPE, FOOT_TAPE], 2), YARD_TAPE, 2).outcome).toBe(
    'incomplete',
  );
});

test('expecting more yards than feet is the unit-size slip', () => {
  expect(judgeCut(createChooseUnitItem([YARD_TAPE, FOOT_TAPE], 2, 'more'), YARD_TAPE, 2)).toMatchObject({
    slipId: 'unit-size',
  });
});
