import { createRandom } from '../../../src/engine/random';
import {
  createDoublesItem,
  createHiddenPartItem,
  createTurnaroundItem,
  createTwoSumsItem,
  createWholeFamilyItem,
} from '../../../src/games/fact-vine/items';
import { findDropSlot, getSlotCenter } from '../../../src/games/fact-vine/layout';
import { EMPTY_LEAF } from '../../../src/games/fact-vine/model';
import { rules } from '../../../src/games/fact-vine/rules';

const random = createRandom(1);

function parseLeaf(sentence) {
  const [first, sign, second, , result] = sentence.split(' ');
  return { first: Number(first), sign, second: Number(second), result: Number(result) };
}

function judgeSentences({ data }, sentences, digits = '') {
  return rules.judgeMove(data, { leaves: sentences.map(parseLeaf), digits });
}

describe('fact-families', () => {
  const family = createWholeFamilyItem([3, 5], random);

  test('the four facts are right in any order', () => {
    expect(judgeSentences(family, ['8 − 5 = 3', '5 + 3 = 8', '8 − 3 = 5', '3 + 5 = 8'])).toEqual({
      outcome: 'right',
    });
  });

  test('3 − 8 = 5 is the part-minus-whole slip', () => {
    expect(judgeSentences(family, ['3 + 5 = 8', '5 + 3 = 8', '8 − 5 = 3', '3 − 8 = 5'])).toEqual({
      outcome: 'wrong',
      childAnswer: '3 − 8 = 5',
      slipId: 'part-minus-whole',
    });
  });

  test('a true sentence from another family is refused', () => {
    expect(judgeSentences(createTwoSumsItem([2, 4], random), ['2 + 4 = 6', '2 + 2 = 4'])).toMatchObject({
      slipId: 'seed-reused',
    });
  });

  test("a double's sum counts once", () => {
    expect(judgeSentences(createDoublesItem([7, 7], random), ['7 + 7 = 14', '7 + 7 = 14'])).toMatchObject({
      slipId: 'sentence-repeated',
    });
  });

  test('93 for 34 + ? = 59 is the operation-not-reversed slip', () => {
    const sentences = ['34 + 25 = 59', '59 − 34 = 25', '59 − 25 = 34'];
    expect(judgeSentences(createHiddenPartItem([34, 25], random), sentences, '93')).toMatchObject({
      slipId: 'operation-not-reversed',
    });
  });

  test('a second try clears only the false leaves', () => {
    const leaves = ['3 + 5 = 8', '8 + 3 = 5', '8 − 5 = 3', '8 − 3 = 5'].map(parseLeaf);
    expect(rules.createRetryMove(family.data, { leaves, digits: '' }).leaves).toEqual([
      leaves[0],
      EMPTY_LEAF,
      leaves[2],
      leaves[3],
    ]);
  });

  test('a seed dropped on a given leaf finds no slot', () => {
    const { leaves } = createTurnaroundItem([3, 5], random).data;
    const point = getSlotCenter({ leafIndex: 0, slotId: 'first' }, leaves.length, 500);
    expect(findDropSlot(3, point, leaves, 500)).toBeUndefined();
  });
});
