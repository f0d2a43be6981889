import { createNumeralItem, createTenTensItem } from '../../../src/games/block-castle/place-value/items';
import { rules } from '../../../src/games/block-castle/place-value/rules';
import { fuseBlocks, smashBlock } from '../../../src/games/block-castle/trades';

function judgeBlocks({ data }, hundreds, tens, ones) {
  return rules.judgeMove(data, { blocks: { hundreds, tens, ones }, supply: {}, digits: '' });
}

test('34 built as 2 tens and 14 ones is right', () => {
  expect(judgeBlocks(createNumeralItem(34), 0, 2, 14)).toEqual({ outcome: 'right' });
});

test('34 built as 43 is the digits-swapped slip', () => {
  expect(judgeBlocks(createNumeralItem(34), 0, 4, 3)).toEqual({
    outcome: 'wrong',
    childAnswer: '43',
    slipId: 'digits-swapped',
  });
});

test('305 built as 35 is the zero-dropped slip', () => {
  expect(judgeBlocks(createNumeralItem(305), 0, 3, 5)).toMatchObject({ slipId: 'zero-dropped' });
});

test('ten loose tens are not yet an answer when the item asks to fuse them', () => {
  expect(judgeBlocks(createTenTensItem(100), 0, 10, 0).outcome).toBe('incomplete');
});

test('fusing trades ten ones for one ten', () => {
  expect(fuseBlocks({ hundreds: 0, tens: 2, ones: 13 }, 'ones')).toEqual({ hundreds: 0, tens: 3, ones: 3 });
});

test('smashing trades one hundred for ten tens', () => {
  expect(smashBlock({ hundreds: 3, tens: 0, ones: 2 }, 'hundreds')).toEqual({
    hundreds: 2,
    tens: 10,
    ones: 2,
  });
});
