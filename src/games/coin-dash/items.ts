import { getElement, sumValues } from '../../engine/arrays';
import type { ItemContent, Step } from '../types';
import type { CoinDashData, CoinDashFocus, CoinDashMove } from './model';

type Content = ItemContent<CoinDashData, CoinDashMove>;
type CoinStep = Step<CoinDashMove>;

const TIME_LIMIT_SECONDS = 20;
const THREE_COIN_TIME_LIMIT_SECONDS = 30;
const NO_COINS = [null, null, null];

function createStep(text: string, grabbedCoins: (number | null)[], focus?: CoinDashFocus): CoinStep {
  return { text, focus, move: { grabbedCoins } };
}

function formatSum(addends: number[]): string {
  return `${addends.join(' + ')} = ${sumValues(addends)}`;
}

function createMathKey(addends: number[]): string {
  return [...addends].sort((a, b) => a - b).join('+');
}

export function createTotalItem(first: number, second: number, coins: number[]): Content {
  const total = first + second;
  const larger = Math.max(first, second);
  const smaller = total - larger;
  const crossesTen = total > 10;
  const strategySteps = crossesTen
    ? [
        createStep(
          `Start with ${larger}. Take ${10 - larger} from the ${smaller} to fill a ten.`,
          NO_COINS,
          'first-ten',
        ),
        createStep(`That leaves ${total - 10}, and ${formatSum([10, total - 10])}.`, NO_COINS, 'second-ten'),
      ]
    : [
        createStep(
          `Start at ${larger} and count on ${smaller} more. You land on ${total}.`,
          NO_COINS,
          'first-ten',
        ),
      ];
  return {
    text: `${first} + ${second} = ?\nGrab the total!`,
    spoken: `What is ${first} + ${second}? Grab the total!`,
    summary: `${first} + ${second} = ?`,
    hint: crossesTen
      ? `Fill a ten first. How many does ${larger} need? Then add what is left.`
      : `Say ${larger}, then count on the dots of the other coin.`,
    steps: [
      ...strategySteps,
      createStep(`${formatSum([first, second])}. That coin opens the gate!`, [null, null, total], 'gate'),
    ],
    answer: String(total),
    choices: coins.map(String),
    mathKey: createMathKey([first, second]),
    timeLimitSeconds: TIME_LIMIT_SECONDS,
    data: { terms: [first, second, null], coins },
  };
}

/** The hint and the steps that find `total` − `given`, by way of ten where the sum crosses it. */
function explainMissingAddend(
  given: number,
  total: number,
  grabbedCoins: (number | null)[],
): Pick<Content, 'hint' | 'steps'> {
  if (given >= 10 || total <= 10) {
    const text = `Count on from ${given} to ${total}. It takes ${total - given} more.`;
    return {
      hint: `Start at ${given} and count on to ${total}. How many more is that?`,
      steps: [createStep(text, grabbedCoins, total <= 10 ? 'first-ten' : 'second-ten')],
    };
  }
  const jumps = [10 - given, total - 10];
  return {
    hint: `Go from ${given} up to a full ten, then on to ${total}. Put your two jumps together.`,
    steps: [
      createStep(`${given} needs ${10 - given} more to fill a ten.`, grabbedCoins, 'first-ten'),
      createStep(
        `From 10 to ${total} is ${total - 10} more. ${formatSum(jumps)}.`,
        grabbedCoins,
        'second-ten',
      ),
    ],
  };
}

export function createMissingAddendItem(given: number, missing: number, coins: number[]): Content {
  const total = given + missing;
  const { hint, steps } = explainMissingAddend(given, total, NO_COINS);
  return {
    text: `${given} + ? = ${total}\nGrab the coin!`,
    spoken: `${given} plus what makes ${total}? Grab the coin!`,
    summary: `${given} + ? = ${total}`,
    hint,
    steps: [
      ...steps,
      createStep(`${formatSum([given, missing])}, so grab the ${missing}!`, [null, missing, null]),
    ],
    answer: String(missing),
    choices: coins.map(String),
    mathKey: createMathKey([given, missing]),
    timeLimitSeconds: TIME_LIMIT_SECONDS,
    data: { terms: [given, null, total], coins },
  };
}

export function createDoubleItem(addend: number, coins: number[]): Content {
  return {
    ...createMissingAddendItem(addend, addend, coins),
    hint: `Think of your doubles facts. Does one of them make ${2 * addend}?`,
    steps: [
      createStep(`${2 * addend} is a double. It splits into two equal parts.`, NO_COINS, 'gate'),
      createStep(`${formatSum([addend, addend])}, so grab another ${addend}!`, [null, addend, null]),
    ],
  };
}

/** `given` has one digit, `missing` is at least 10, and their total is under 20. */
export function createMissingTeenItem(given: number, missing: number, coins: number[]): Content {
  const total = given + missing;
  const explanation =
    missing === 10
      ? `The cart has the ${given} already. We still need the 10.`
      : `${given} needs ${missing - 10} more to make ${total - 10}. We need the 10, too. ${formatSum([missing - 10, 10])}.`;
  return {
    ...createMissingAddendItem(given, missing, coins),
    hint: `Think of ${total} as a ten and some ones. What is left without the ${given}?`,
    steps: [
      createStep(`${total} is 10 and ${total - 10} more.`, NO_COINS, 'gate'),
      createStep(explanation, NO_COINS),
      createStep(`${formatSum([given, missing])}, so grab the ${missing}!`, [null, missing, null]),
    ],
  };
}

export function createSubtractionItem(subtrahend: number, difference: number, coins: number[]): Content {
  const item = createMissingAddendItem(subtrahend, difference, coins);
  const total = subtrahend + difference;
  const expression = `${total} − ${subtrahend}`;
  const question = `${subtrahend} plus what makes ${total}?`;
  return {
    ...item,
    data: { ...item.data, isSubtraction: true },
    text: `${expression} = ?\nGrab the coin!`,
    spoken: `What is ${expression}? Grab the coin!`,
    summary: `${expression} = ?`,
    hint: `You can add to subtract. ${question}`,
    steps: [
      createStep(`To find ${expression}, think: ${question}`, NO_COINS, 'gate'),
      ...item.steps.slice(0, -1),
      {
        ...getElement(item.steps, -1),
        text: `${formatSum([subtrahend, difference])}, so ${expression} = ${difference}.`,
      },
    ],
  };
}

/** `first` and `second` are one solution; any two coins with their total are right. */
export function createTwoCoinItem(first: number, second: number, coins: number[]): Content {
  const total = first + second;
  return {
    text: `Grab two coins\nthat make ${total}.`,
    hint: `Pick one coin. How many more do you need to make ${total}? If no coin fits, start with another.`,
    steps: [
      createStep(`Start with one coin. Let's take the ${first}.`, [first, null, null]),
      ...explainMissingAddend(first, total, [first, null, null]).steps,
      createStep(`${formatSum([first, second])}, so grab the ${second}!`, [first, second, null]),
    ],
    answer: `${first} + ${second}`,
    mathKey: `two coins make ${total}`,
    timeLimitSeconds: TIME_LIMIT_SECONDS,
    data: { terms: [null, null, total], coins },
  };
}

/** One solution is `first`, its partner to ten, and `extra`. */
export function createThreeCoinItem(first: number, extra: number, coins: number[]): Content {
  const partner = 10 - first;
  const total = 10 + extra;
  const addends = [first, partner, extra];
  return {
    text: `Grab three coins\nthat make ${total}.`,
    hint: 'Look for two coins that make a ten. How many more do you need then?',
    steps: [
      createStep(
        `Make a ten first. ${formatSum([first, partner])}.`,
        [first, partner, null, null],
        'first-ten',
      ),
      createStep(`From 10 to ${total} is ${extra} more.`, [first, partner, null, null], 'second-ten'),
      createStep(`${formatSum(addends)}, so grab the ${extra}!`, [...addends, null]),
    ],
    answer: addends.join(' + '),
    mathKey: `three coins make ${total}`,
    timeLimitSeconds: THREE_COIN_TIME_LIMIT_SECONDS,
    data: { terms: [null, null, null, total], coins },
  };
}

/** The two addends that make ten are apart, so the child has to reorder them. */
export function createThreeAddendTotalItem(first: number, extra: number, coins: number[]): Content {
  const addends = [first, extra, 10 - first];
  const total = 10 + extra;
  const expression = addends.join(' + ');
  return {
    text: `${expression} = ?\nGrab the total!`,
    spoken: `What is ${expression}? Grab the total!`,
    summary: `${expression} = ?`,
    hint: 'You can add in any order. Which two coins make a ten?',
    steps: [
      createStep(`Add in any order. Look for a ten: ${formatSum([first, 10 - first])}.`, [...NO_COINS, null]),
      createStep(`Now add the middle coin: ${formatSum([10, extra])}.`, [...NO_COINS, total], 'gate'),
    ],
    answer: String(total),
    choices: coins.map(String),
    mathKey: createMathKey(addends),
    timeLimitSeconds: TIME_LIMIT_SECONDS,
    data: { terms: [...addends, null], coins },
  };
}
