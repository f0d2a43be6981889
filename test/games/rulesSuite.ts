import { createRange } from '../../src/engine/arrays';
import { createRandom } from '../../src/engine/random';
import { createDealer } from '../../src/games/round/dealer';
import { createMessage } from '../../src/games/round/roundModel';
import type { GameRules, Item } from '../../src/games/types';
import type { GameSpec } from './gameSpec';

const ROUND_COUNT = 30;
const MAX_GUESS_RATE = 0.4;
const SPEAKABLE_TEXT = /^[\p{L} .,!?'’:;-]+$/u;
const BROKEN_TEXT =
  /undefined|NaN|null|\[object| {2}|(^|[^\d/])1 (hundreds|tens|ones|cents|coins|dollars|inches|feet|rows|liters|cups|grams)\b/;

export function dealRounds(
  rules: GameRules<any, any>,
  level: number,
  isAfterMiss = false,
): Item<any, any>[][] {
  return createRange(ROUND_COUNT).map((seed) => {
    const dealer = createDealer(rules, createRandom(seed));
    return createRange(10).map(() => {
      if (isAfterMiss) dealer.recordMiss();
      return dealer.dealItem({ level, isReview: false, factResults: {} });
    });
  });
}

/** The checks that every game must pass. */
export function defineRulesSuite(loadRules: () => Promise<GameRules<any, any>>, spec: GameSpec) {
  let rules: GameRules<any, any>;
  beforeAll(async () => {
    rules = await loadRules();
  });

  const getShown = ({ text, data }) => ({ text, data });
  const getOutcome = (item, move) => rules.judgeMove(item.data, move).outcome;

  test('each level has one to five kinds', () => {
    expect(rules.levels.filter(({ kinds }) => kinds.length < 1 || kinds.length > 5)).toEqual([]);
  });

  test('wrong moves trigger exactly the slips that the rules define', () => {
    const items = createRange(4, 1).flatMap((level) => dealRounds(rules, level).flat());
    const verdicts = items.flatMap((item) =>
      spec.listWrongMoves(getShown(item)).map((move) => rules.judgeMove(item.data, move)),
    );
    expect(new Set(verdicts.map((verdict: any) => verdict.slipId).filter(Boolean))).toEqual(
      new Set(Object.keys(rules.slips)),
    );
  });

  test('slip hints fit the message bubble', () => {
    expect(Object.values(rules.slips).filter(({ hint }) => hint.length > 125)).toEqual([]);
  });

  describe.each(createRange(5, 1))('level %i', (level) => {
    let rounds: Item<any, any>[][];
    let items: Item<any, any>[];
    beforeAll(() => {
      rounds = dealRounds(rules, level);
      items = [...rounds, ...dealRounds(rules, level, true).slice(0, 10)].flat();
    });

    const expectEveryItem = (predicate: (item: Item<any, any>) => boolean) =>
      expect(items.find((item) => !predicate(item))).toBeUndefined();
    const getRightRate = (createMove) =>
      items.filter((item) => getOutcome(item, createMove(getShown(item))) === 'right').length / items.length;

    test('keeps its range', () => expectEveryItem((item) => spec.isInRange(item)));

    test('accepts every independently computed solution', () =>
      expectEveryItem((item) => {
        const moves = spec.listRightMoves(getShown(item));
        return moves.length > 0 && moves.every((move) => getOutcome(item, move) === 'right');
      }));

    test('refuses wrong moves', () =>
      expectEveryItem((item) => {
        const moves = spec.listWrongMoves(getShown(item));
        return moves.length > 0 && moves.every((move) => getOutcome(item, move) === 'wrong');
      }));

    test('treats an untouched scene as no answer', () =>
      expectEveryItem((item) => getOutcome(item, rules.createInitialMove(item.data)) === 'incomplete'));

    test('has a worked solution that ends in a right move', () =>
      expectEveryItem(
        (item) => item.steps.length >= 2 && getOutcome(item, item.steps.at(-1).move) === 'right',
      ));

    test('sends no digits or symbols to speech', () =>
      expectEveryItem((item) =>
        [item, { text: item.hint }, ...item.steps].every((line) =>
          SPEAKABLE_TEXT.test(createMessage(line).spoken),
        ),
      ));

    test('has no broken interpolation or plural', () =>
      expectEveryItem((item) =>
        [item.text, item.hint, item.answer, ...item.steps.map(({ text }) => text)].every(
          (text) => text && !BROKEN_TEXT.test(text),
        ),
      ));

    test('has hints and steps that fit the message bubble', () =>
      expectEveryItem(
        (item) => item.hint.length <= 114 && item.steps.every(({ text }) => text.length <= 100),
      ));

    test('a random player is right at most 40% of the time', () => {
      const random = createRandom(7);
      expect(getRightRate((shown) => spec.createRandomMove(shown, random))).toBeLessThanOrEqual(
        MAX_GUESS_RATE,
      );
    });

    test('a player who always moves the same way is right at most 40% of the time', () => {
      const rates = createRange(12).map((seed) =>
        getRightRate((shown) => spec.createRandomMove(shown, createRandom(seed))),
      );
      expect(Math.max(...rates)).toBeLessThanOrEqual(MAX_GUESS_RATE);
    });

    test('never deals the same math back to back', () => {
      expect(
        rounds
          .flatMap((round) => round.filter((item, index) => item.mathKey === round[index - 1]?.mathKey))
          .at(0),
      ).toBeUndefined();
    });

    test('repeats math within a round only when a kind has few items', () => {
      const countDistinctMath = ({ kind, sourceLevel }) =>
        new Set(
          items
            .filter((item) => item.kind === kind && item.sourceLevel === sourceLevel)
            .map(({ mathKey }) => mathKey),
        ).size;
      const repeats = rounds.flatMap((round) =>
        round.filter((item, index) => round.findIndex(({ mathKey }) => mathKey === item.mathKey) < index),
      );
      expect(repeats.find((item) => countDistinctMath(item) >= 10)).toBeUndefined();
    });

    test('choices differ and include the answer', () =>
      expectEveryItem(
        ({ choices, answer }) =>
          !choices || (new Set(choices).size === choices.length && choices.includes(answer)),
      ));

    test.each([
      ['position', (choices) => choices],
      ['rank', (choices) => [...choices].sort((a, b) => parseFloat(a) - parseFloat(b))],
    ])("the answer's %s among the choices does not give it away", (_name, orderChoices) => {
      const choiceItems = items.filter(({ choices }) => choices);
      const indices = choiceItems.map(({ choices, answer }) => orderChoices(choices).indexOf(answer));
      const expectedCount = choiceItems.reduce((total, { choices }) => total + 1 / choices.length, 0);
      const maxCount = Math.max(
        0,
        ...[...new Set(indices)].map((index) => indices.filter((other) => other === index).length),
      );
      expect(maxCount).toBeLessThanOrEqual(expectedCount + 3.5 * Math.sqrt(expectedCount));
    });
  });
}
