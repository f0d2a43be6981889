import type { SkyDropData, SkyDropMove } from '../../../src/games/sky-drop/model';
import { enterNumber, parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

/** The line's end ticks, as fractions of the steering area's width. */
const FIRST_TICK_X = 26 / 360;
const LAST_TICK_X = 334 / 360;

function parseLandingTarget(question: string) {
  const [first, second = 0] = parseNumbers(question);
  return question.includes('less') ? second - first : second + first;
}

function parseHopQuestion(question: string) {
  const [start, second] = parseNumbers(question);
  if (question.includes('How far')) return { offset: second - start, answer: second - start };
  const offset = question.includes('+') ? second : -second;
  return { offset, answer: start + offset };
}

function listHops(offset: number): number[] {
  const sign = Math.sign(offset);
  const distance = Math.abs(offset);
  return [...Array(Math.floor(distance / 10)).fill(10 * sign), ...Array(distance % 10).fill(sign)];
}

function listRaftValues({ min, max, step }) {
  return Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
}

const createLandingMove = (aimedValue: number) => ({ aimedValue, hops: [], digits: '' });
const createHopMove = (hops: number[], answer: number) => ({
  aimedValue: null,
  hops,
  digits: String(answer),
});

/** Returns the position of the raft that the question asks for, or of its left neighbour. */
export async function findRaftPoint(driver: SceneDriver, isCorrect: boolean) {
  const target = parseLandingTarget(await driver.readQuestion());
  const [min, max, tickCount] = parseNumbers(
    (await driver.listLabels()).find((label) => label.startsWith('Number line')),
  );
  const fraction = (target - min) / (max - min) - (isCorrect ? 0 : 1 / (tickCount - 1));
  return { x: FIRST_TICK_X + fraction * (LAST_TICK_X - FIRST_TICK_X), y: 0.5 };
}

async function playHops(driver: SceneDriver, isCorrect: boolean) {
  const { offset, answer } = parseHopQuestion(await driver.readQuestion());
  if ((await driver.listLabels()).includes('Hops: none')) {
    for (const hop of listHops(offset))
      await driver.tapElement(`Hop ${hop > 0 ? 'forward' : 'back'} ${Math.abs(hop)}`);
  }
  await enterNumber(driver, isCorrect ? answer : answer - 1);
}

export const spec: GameSpec<SkyDropData, SkyDropMove> = {
  listRightMoves: ({ text }) => {
    if (text.startsWith('Land')) return [createLandingMove(parseLandingTarget(text))];
    const { offset, answer } = parseHopQuestion(text);
    const onesOnly = Array(Math.abs(offset)).fill(Math.sign(offset));
    return [listHops(offset), listHops(offset).reverse(), onesOnly].map((hops) =>
      createHopMove(hops, answer),
    );
  },
  listWrongMoves: ({ text, data }) => {
    if (text.startsWith('Land'))
      return listRaftValues(data.line)
        .filter((value) => value !== parseLandingTarget(text))
        .map(createLandingMove);
    const { offset, answer } = parseHopQuestion(text);
    const hops = listHops(offset);
    const everyHopAsOne = answer - offset + Math.sign(offset) * hops.length;
    return [answer - 1, answer + 1, answer + 10, everyHopAsOne].map((value) => createHopMove(hops, value));
  },
  createRandomMove: ({ data: { task, line } }, random) =>
    task === 'land'
      ? createLandingMove(
          random.pickElement(listRaftValues(line).filter((value) => !line.labelledValues.includes(value))),
        )
      : createHopMove(listHops(random.pickInteger(1, 39)), random.pickInteger(line.min, line.max)),
  isInRange: ({ sourceLevel, kind, data: { line, origin, target } }) => {
    const values = listRaftValues(line);
    if (kind === 'more-or-less' && (origin < 100 || origin > 900)) return false;
    return (
      line.min >= 0 &&
      line.max <= [20, 100, 1000, 100][sourceLevel - 1] &&
      values.includes(origin) &&
      values.includes(target)
    );
  },
  playItem: async (driver, isCorrect) => {
    if ((await driver.readQuestion()).startsWith('Hop')) return playHops(driver, isCorrect);
    await driver.touchPath('Steer the parachute', [await findRaftPoint(driver, isCorrect)]);
    await driver.tapElement('Drop!');
  },
};
