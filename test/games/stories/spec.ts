import type { Operator, StoryData, StoryMove } from '../../../src/games/story-stage/model';
import { enterNumber, parseNumbers, type GameSpec } from '../gameSpec';
import { waitForKeypad } from '../waitForKeypad';

/** Reads a one-step story's text, and returns whether its two numbers must be added. */
function needsAddition(text: string) {
  const saysMore = /more|longer/.test(text);
  if (text.includes('at first')) return !saysMore;
  if (/Now |in all\.|How (many|much) (more|fewer|longer|shorter)/.test(text)) return false;
  if (/\. (He|She|It) [^.]+ than/.test(text)) return !saysMore;
  return saysMore || text.endsWith('in all?');
}

/** Solves a story from its text alone. In the sentences returned, an unknown is written as "?" and its value. */
function listFittingSentences(text: string) {
  const numbers = parseNumbers(text);
  const listFamily = (a, b, whole) => [
    `${a} + ${b} = ${whole}`,
    `${b} + ${a} = ${whole}`,
    `${whole} − ${b} = ${a}`,
    `${whole} − ${a} = ${b}`,
  ];
  if (numbers.length === 1)
    return [3, 1].flatMap((part) => listFamily(`?${part}`, `?${numbers[0] - part}`, numbers[0]));
  if (numbers.length === 2) {
    const [smaller, larger] = numbers.sort((a, b) => a - b);
    return needsAddition(text)
      ? listFamily(larger, smaller, `?${larger + smaller}`)
      : listFamily(smaller, `?${larger - smaller}`, larger).reverse();
  }
  const changes = numbers.slice(1).map((amount) => (text.includes(` ${amount} more`) ? amount : -amount));
  const [first, second] = changes.map((change) => (change > 0 ? `+ ${change}` : `− ${-change}`));
  const result = numbers[0] + changes[0] + changes[1];
  return [`${numbers[0]} ${first} ${second} = ?${result}`, `${numbers[0]} ${second} ${first} = ?${result}`];
}

/** Converts a sentence such as "4 + ?5 = 9" to a move. */
export function parseMove({ quantities }: Pick<StoryData, 'quantities'>, sentence: string): StoryMove {
  const move: StoryMove = {
    terms: [],
    operators: sentence.match(/[+−]/g) as Operator[],
    entries: {},
    isSecondTry: false,
  };
  for (const [, unknownMark, digits] of sentence.matchAll(/(\??)(\d+)/g)) {
    const quantityIndex = quantities.findIndex(({ value, isUnknown }, index) =>
      unknownMark ? isUnknown && !move.terms.includes(index) : !isUnknown && value === Number(digits),
    );
    if (quantityIndex < 0) throw new Error(`No card matches ${unknownMark}${digits} in "${sentence}"`);
    move.terms.push(quantityIndex);
    if (unknownMark) move.entries[quantityIndex] = digits;
  }
  return move;
}

function replaceAnswer(sentence: string, getAnswer: (answer: number) => number) {
  return sentence.replace(/\?(\d+)/, (_, digits) => `?${getAnswer(Number(digits))}`);
}

function listWrongSentences(text: string) {
  const [fitting] = listFittingSentences(text);
  const [a, b] = parseNumbers(fitting);
  const isSum = fitting.split(' ')[1] === '+';
  const offByOne = replaceAnswer(fitting, (answer) => answer + 1);
  switch (parseNumbers(text).length) {
    case 1:
      return [offByOne, `${a + b} + ?1 = ?${a + b + 1}`];
    case 2:
      return [offByOne, isSum ? `${a} − ${b} = ?${a - b}` : `${a} + ${b} = ?${a + b}`];
    default:
      return [offByOne, replaceAnswer(fitting, () => (isSum ? a + b : a - b))];
  }
}

const SIGN_LABELS = { '+': 'Plus sign', '−': 'Minus sign' };

export const spec: GameSpec<StoryData, StoryMove> = {
  listRightMoves: ({ text, data }) => listFittingSentences(text).map((sentence) => parseMove(data, sentence)),
  listWrongMoves: ({ text, data }) => listWrongSentences(text).map((sentence) => parseMove(data, sentence)),
  createRandomMove: ({ data }, random) => ({
    terms: random.shuffleElements([...data.quantities.keys()]),
    operators: data.operators.map(() => random.pickElement<Operator>(['+', '−'])),
    entries: Object.fromEntries(
      data.quantities.map((_, index) => [index, String(random.pickInteger(1, 20))]),
    ),
    isSecondTry: false,
  }),
  isInRange: ({ sourceLevel, text }) =>
    parseNumbers(listFittingSentences(text)[0]).every(
      (value) => value >= 1 && value <= (sourceLevel <= 2 ? 20 : 100),
    ),
  playItem: async (driver, isCorrect) => {
    const [fitting] = listFittingSentences(await driver.readQuestion());
    const tokens = replaceAnswer(fitting, (answer) => (isCorrect ? answer : answer + 1))
      .split(' ')
      .filter((token) => token !== '=');
    // A sentence that fits stays in place for the second try.
    if (!(await driver.listLabels()).includes('Enter')) {
      for (const token of tokens)
        await driver.tapElement(
          token.startsWith('?') ? 'Mystery card' : (SIGN_LABELS[token] ?? `Card ${token}`),
        );
    }
    await waitForKeypad(driver);
    for (const token of tokens.filter((each) => each.startsWith('?')))
      await enterNumber(driver, Number(token.slice(1)));
  },
};
