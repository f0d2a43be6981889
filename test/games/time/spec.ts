import type { TimeData, TimeMove } from '../../../src/games/clock-station/model';
import { parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

const MINUTES_PER_DIAL = 720;
const PHRASE_OFFSETS = { "o'clock": 0, 'quarter past': 15, 'half past': 30, 'quarter to': -15 };
const MINUTE_PRECISION_BY_LEVEL = [60, 15, 5, 5];

/** Minutes from 12:00, or undefined when the question names no time. */
function parseQuestionTime(question: string) {
  const [first, second] = parseNumbers(question);
  if (first === undefined) return undefined;
  if (question.includes('minutes past')) return second * 60 + first;
  const phrase = Object.keys(PHRASE_OFFSETS).find((candidate) => question.includes(candidate));
  return first * 60 + (phrase ? PHRASE_OFFSETS[phrase] : second);
}

function parsePeriod(question: string) {
  if (!question.includes('a.m. or p.m.')) return null;
  return /soccer|dinner|bed/i.test(question) ? 'p.m.' : 'a.m.';
}

function createRightMove({ text, data }): TimeMove {
  return { time: parseQuestionTime(text) ?? data.targetTime, period: parsePeriod(text) };
}

async function readLabelNumbers(driver: SceneDriver, prefix: string) {
  return parseNumbers((await driver.listLabels()).find((label) => label.startsWith(prefix)));
}

async function readHands(driver: SceneDriver) {
  const numerals = await readLabelNumbers(driver, 'Clock:');
  return numerals[0] * 60 + (numerals.at(-1) % 12) * 5;
}

async function readBoard(driver: SceneDriver) {
  const [hour] = await readLabelNumbers(driver, 'Board hour');
  const [minute] = await readLabelNumbers(driver, 'Board minute');
  return hour * 60 + minute;
}

/** Calls `stepOnce` for each step from `startTime` to `endTime`, taking the hours the short way round. */
async function stepToTime(
  startTime: number,
  endTime: number,
  stepOnce: (hand: string, isForward: boolean) => Promise<void>,
) {
  const stepCounts = {
    hour: ((Math.floor(endTime / 60) - Math.floor(startTime / 60) + 18) % 12) - 6,
    minute: ((endTime % 60) - (startTime % 60)) / 5,
  };
  for (const [hand, stepCount] of Object.entries(stepCounts)) {
    for (let index = 0; index < Math.abs(stepCount); index++) await stepOnce(hand, stepCount > 0);
  }
}

export const spec: GameSpec<TimeData, TimeMove> = {
  listRightMoves: (shown) => {
    const { time, period } = createRightMove(shown);
    return [time, time + MINUTES_PER_DIAL, time - 2 * MINUTES_PER_DIAL].map((equivalent) => ({
      time: equivalent,
      period,
    }));
  },
  listWrongMoves: (shown) => {
    const { time, period } = createRightMove(shown);
    const [hour, minute] = [Math.floor(time / 60), time % 60];
    const handsSwapped = (minute / 5) * 60 + (hour % 12) * 5;
    const moves: TimeMove[] = [time + 60, time - 60, time + 30, time + 20, handsSwapped]
      .filter((wrongTime) => (wrongTime - time) % MINUTES_PER_DIAL !== 0)
      .map((wrongTime) => ({ time: wrongTime, period }));
    return period === null ? moves : [...moves, { time, period: period === 'a.m.' ? 'p.m.' : 'a.m.' }];
  },
  // Guessing only whole hours is the best that a child can do at level 1.
  createRandomMove: ({ data }, random) => ({
    time: 60 * random.pickInteger(1, 12) + (data.targetTime % 60 === 0 ? 0 : 15 * random.pickInteger(1, 3)),
    period: data.event && random.pickElement(['a.m.', 'p.m.'] as const),
  }),
  isInRange: ({ sourceLevel, data, timeLimitSeconds }) =>
    data.targetTime % MINUTE_PRECISION_BY_LEVEL[sourceLevel - 1] === 0 &&
    (data.event === null || sourceLevel === 4) &&
    timeLimitSeconds >= 20,
  playItem: async (driver, isCorrect) => {
    const question = await driver.readQuestion();
    const time = (parseQuestionTime(question) ?? (await readHands(driver))) + (isCorrect ? 0 : 60);
    if (question.includes('Set the clock')) {
      await stepToTime(await readHands(driver), time, (hand, isForward) =>
        driver.tapElement(`Turn the ${hand} hand ${isForward ? 'forward' : 'back'}`),
      );
    } else {
      await stepToTime(await readBoard(driver), time, (hand, isForward) =>
        driver.touchPath(new RegExp(`^Board ${hand}`), [{ x: 0.5, y: isForward ? 0.2 : 0.8 }]),
      );
    }
    const period = parsePeriod(question);
    if (period) await driver.tapElement(period);
    await driver.tapElement('Go!');
  },
};
