import type { Random } from '../../engine/random';
import { clampValue } from '../kit/geometry';
import type { ItemContent, ItemRequest, Step } from '../types';
import {
  isHalfway,
  listValleys,
  roundToUnit,
  UNIT_NAMES,
  VALLEY_COUNT,
  type HillRange,
  type RoundingData,
  type RoundingMove,
  type RoundingUnit,
} from './model';

const MAX_VALUE = 1000;

export interface RoundingOptions {
  unit: RoundingUnit;
  /** Bounds of the valleys in view. */
  min: number;
  max: number;
  /** Candidate differences between the snowball's value and the valley that it rounds to. */
  offsets: number[];
  hasDistractorRange?: boolean;
}

function pickDistractorRange(random: Random, value: number, askedUnit: RoundingUnit): HillRange {
  const unit = askedUnit === 10 ? 100 : 10;
  const min = value - (value % unit) - unit * random.pickInteger(0, VALLEY_COUNT - 2);
  return { unit, min: clampValue(min, 0, MAX_VALUE - unit * (VALLEY_COUNT - 1)) };
}

/** Picks the answer's valley before the value, so that the inner valleys are no better a guess than the outer ones. */
export function pickRoundingData({ random, isEasy }: ItemRequest, options: RoundingOptions): RoundingData {
  const { unit, min, max, offsets, hasDistractorRange } = options;
  const span = unit * (VALLEY_COUNT - 1);
  const range = { unit, min: unit * random.pickInteger(min / unit, (max - span) / unit) };
  const listOffsets = (answer: number): number[] =>
    offsets.filter((offset) => answer + offset > range.min && answer + offset < range.min + span);
  const answer = random.pickElement(
    listValleys(range).filter((valley) => listOffsets(valley.value).length > 0),
  ).value;
  const nearestFirst = listOffsets(answer).sort((a, b) => Math.abs(a) - Math.abs(b));
  const value =
    answer +
    random.pickElement(isEasy ? nearestFirst.slice(0, Math.ceil(nearestFirst.length / 2)) : nearestFirst);
  return {
    value,
    range,
    distractorRange: hasDistractorRange ? pickDistractorRange(random, value, unit) : null,
  };
}

function listSteps(value: number, unit: RoundingUnit): Step<RoundingMove>[] {
  const below = value - (value % unit);
  const halfway = below + unit / 2;
  const answer = roundToUnit(value, unit);
  const parkedMove = { valley: { unit, value: answer } };
  const reason = isHalfway(value, unit)
    ? `${value} is exactly halfway. The wind always blows a halfway number up to ${answer}.`
    : `${value} is ${value < halfway ? 'less' : 'more'} than ${halfway}, so it is closer to ${answer}.`;
  return [
    {
      text: `Find the ${UNIT_NAMES[unit]}s on each side. ${value} is between ${below} and ${below + unit}.`,
      move: { valley: null },
      focus: 'neighbours',
    },
    {
      text: `The top of the hill is halfway between them. That is ${halfway}.`,
      move: { valley: null },
      focus: 'halfway',
    },
    { text: reason, move: parkedMove, focus: 'slope' },
    { text: `Let it roll! ${value} rounds to ${answer}.`, move: parkedMove, focus: 'valley' },
  ];
}

export function createRoundingItem(data: RoundingData): ItemContent<RoundingData, RoundingMove> {
  const { value, range, distractorRange } = data;
  const unitName = UNIT_NAMES[range.unit];
  const text = `Round ${value} to the\nnearest ${unitName}.`;
  return {
    text,
    spoken: `${text} Where will the snowball roll?`,
    hint: `Which two ${unitName}s is ${value} between? The hilltop is halfway. Where on the hill is ${value}?`,
    steps: listSteps(value, range.unit),
    answer: String(roundToUnit(value, range.unit)),
    choices: distractorRange ? undefined : listValleys(range).map((valley) => String(valley.value)),
    mathKey: `${value} to ${range.unit}`,
    data,
  };
}
