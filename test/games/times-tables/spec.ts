import type { TimesTablesData, TimesTablesMove } from '../../../src/games/rocket-streak/model';
import { enterNumber, parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

const TABLES_BY_LEVEL = { 1: [1, 2, 10], 2: [5, 3], 3: [4, 9], 4: [6, 7, 8] };

function computeProduct(question: string) {
  const [left, right] = parseNumbers(question);
  return left * right;
}

function createMove(value: number): TimesTablesMove {
  return { digits: String(value) };
}

/** Returns undefined when the scene shows a keypad instead of gates. */
export async function findGateLabel(driver: SceneDriver, isCorrect: boolean) {
  const rightLabel = `Gate ${computeProduct(await driver.readQuestion())}`;
  const gateLabels = (await driver.listLabels()).filter((label) => label.startsWith('Gate '));
  return gateLabels.find((label) => (label === rightLabel) === isCorrect);
}

export const spec: GameSpec<TimesTablesData, TimesTablesMove> = {
  listRightMoves: ({ text }) => [createMove(computeProduct(text))],
  listWrongMoves: ({ text, data }) => {
    const [left, right] = parseNumbers(text);
    return [...data.gates, left + right, left * (right + 1)]
      .filter((value) => value !== left * right)
      .map(createMove);
  },
  createRandomMove: ({ data: { gates } }, random) =>
    createMove(gates.length > 0 ? random.pickElement(gates) : random.pickInteger(1, 100)),
  isInRange: ({ text, kind, sourceLevel, timeLimitSeconds }) => {
    const factors = parseNumbers(text);
    const isInTables = factors.some((factor) => TABLES_BY_LEVEL[sourceLevel].includes(factor));
    return (
      factors.every((factor) => factor >= 1 && factor <= 10) &&
      (isInTables || kind === 'any-fact') &&
      timeLimitSeconds >= 8
    );
  },
  playItem: async (driver, isCorrect) => {
    const gateLabel = await findGateLabel(driver, isCorrect);
    if (gateLabel) {
      await driver.tapElement(gateLabel);
      await driver.tapElement('Boost!');
    } else {
      await enterNumber(driver, computeProduct(await driver.readQuestion()) + (isCorrect ? 0 : 1));
    }
  },
};
