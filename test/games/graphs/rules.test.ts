import { createMissingBarItem, createPictureGraphItem } from '../../../src/games/critter-count/buildItems';
import { placeCritter, releaseTopCritter, type Column } from '../../../src/games/critter-count/model';
import { createCompareItem, createLengthRangeItem } from '../../../src/games/critter-count/readItems';
import { rules } from '../../../src/games/critter-count/rules';
import { parseNumbers } from '../gameSpec';
import { dealRounds } from '../rulesSuite';

const createColumns = (beeCount, antCount): Column[] => [
  { species: 'bee', count: beeCount },
  { species: 'ant', count: antCount },
];
const judgeChanges = ({ data }, changes) =>
  rules.judgeMove(data, { ...rules.createInitialMove(data), ...changes });

test.each([
  [7, 'bar-for-difference'],
  [11, 'sum-for-difference'],
])('%i for 7 bees against 4 ants is the %s slip', (berryCount, slipId) => {
  expect(judgeChanges(createCompareItem(createColumns(7, 4), 0, 1), { berryCount })).toMatchObject({
    slipId,
  });
});

test('a difference that equals the shorter bar is right', () => {
  expect(judgeChanges(createCompareItem(createColumns(8, 4), 0, 1), { berryCount: 4 }).outcome).toBe('right');
});

test('a bar of 3 for "3 more" is the difference-for-bar slip', () => {
  expect(judgeChanges(createMissingBarItem(createColumns(7, 4), 0, 1), { barHeights: [3, 4] })).toEqual({
    outcome: 'wrong',
    childAnswer: '3 bees',
    slipId: 'difference-for-bar',
  });
});

test('"longer than 3 inches" leaves out worms of exactly 3', () => {
  const columns = [3, 4, 5].map((inches): Column => ({ species: 'worm', inches, count: 2 }));
  expect(createLengthRangeItem(columns, 'longer', 3).answer).toBe('4');
});

describe('a picture graph of one bee and one ant', () => {
  const { data } = createPictureGraphItem(createColumns(1, 1), [{ columnIndex: 0 }, { columnIndex: 1 }]);
  const beePlaced = placeCritter(rules.createInitialMove(data), 0, 0);

  test('is not yet an answer while the ant roams', () => {
    expect(rules.judgeMove(data, beePlaced).outcome).toBe('incomplete');
  });

  test('is wrong with the two swapped, although the heights match', () => {
    expect(judgeChanges({ data }, { caughtCritters: [[1], [0]] })).toMatchObject({ slipId: 'wrong-column' });
  });

  test('frees only the misplaced critter for the second try', () => {
    expect(rules.createRetryMove(data, placeCritter(beePlaced, 1, 0))).toEqual(beePlaced);
  });

  test('lets the last critter in a column go again', () => {
    expect(releaseTopCritter(placeCritter(beePlaced, 1, 0), 0)).toEqual(beePlaced);
  });
});

test('a missing bar never differs by 1, which would read "1 fewer bee than ants"', () => {
  const texts = dealRounds(rules, 3)
    .flat()
    .filter(({ kind }) => kind === 'missing-bar')
    .map(({ text }) => text);
  expect(Math.min(...texts.flatMap(parseNumbers))).toBe(2);
});
