import { sumValues } from '../../../src/engine/arrays';
import type { CoinDashData, CoinDashMove } from '../../../src/games/coin-dash/model';
import { parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

/** Every way to fill the open slots of `terms` with distinct coins. */
function listFillings([term, ...rest]: (number | null)[], coins: number[]): (number | null)[][] {
  if (term === undefined) return [[]];
  return (term === null ? coins : [null]).flatMap((coin) =>
    listFillings(
      rest,
      coins.filter((other) => other !== coin),
    ).map((filling) => [coin, ...filling]),
  );
}

function listMoves({ terms, coins }: CoinDashData, isCorrect: boolean): CoinDashMove[] {
  const isBalanced = (grabbedCoins) => {
    const values = terms.map((term, index) => term ?? grabbedCoins[index]);
    return sumValues(values.slice(0, -1)) === values.at(-1);
  };
  return listFillings(terms, coins)
    .filter((filling) => isBalanced(filling) === isCorrect)
    .map((grabbedCoins) => ({ grabbedCoins }));
}

async function readScene(driver: SceneDriver): Promise<CoinDashData> {
  const labels = await driver.listLabels();
  const readValues = (pattern) =>
    labels.filter((label) => pattern.test(label)).map((label) => parseNumbers(label)[0] ?? null);
  return { terms: readValues(/^(Cart|Gate):/), coins: readValues(/^Grab coin/) };
}

export const spec: GameSpec<CoinDashData, CoinDashMove> = {
  listRightMoves: ({ data }) => listMoves(data, true),
  listWrongMoves: ({ data }) => listMoves(data, false),
  createRandomMove: ({ data }, random) => ({
    grabbedCoins: random.pickElement(listFillings(data.terms, data.coins)),
  }),
  isInRange: ({ sourceLevel, data, timeLimitSeconds }) => {
    const [{ grabbedCoins }] = listMoves(data, true);
    const addends = data.terms.map((term, index) => term ?? grabbedCoins[index]);
    const total = addends.pop();
    if (timeLimitSeconds < 8 || Math.max(total, ...data.coins) > (sourceLevel === 1 ? 10 : 20)) return false;
    return sourceLevel !== 3 || (total > 10 && addends.every((addend) => addend < 10));
  },
  playItem: async (driver, isCorrect) => {
    const [{ grabbedCoins }] = listMoves(await readScene(driver), isCorrect);
    for (const coin of grabbedCoins.filter(Boolean)) await driver.tapElement(`Grab coin ${coin}`);
    await driver.tapElement('Dash!');
  },
};
