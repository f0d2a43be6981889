import { createRange } from '../../../src/engine/arrays';
import { isSelfIntersecting, listCorners } from '../../../src/games/shape-factory/band';
import { ALL_POLYGONS } from '../../../src/games/shape-factory/figures';
import { getPieceLeft } from '../../../src/games/shape-factory/layout';
import { rules } from '../../../src/games/shape-factory/rules';
import { createBandMove } from './spec';

function judgeBand(required, band: string) {
  return rules.judgeMove({ task: 'build', target: { label: required, required } }, createBandMove(band));
}

describe('shapes judge', () => {
  test.each(['square', 'rectangle', '4-sides'])('a square has the trait %s', (trait) => {
    expect(judgeBand(trait, '00 20 22 02').outcome).toBe('right');
  });

  test('a turned square is a square', () => {
    expect(judgeBand('square', '10 31 23 02').outcome).toBe('right');
  });

  test('a rhombus without right angles is not a square', () => {
    expect(judgeBand('square', '20 32 24 12').outcome).toBe('wrong');
  });

  test('three pegs in a line make no corner', () => {
    expect(judgeBand('4-sides', '00 20 40 23')).toMatchObject({ outcome: 'wrong', slipId: 'counts-pegs' });
  });

  test.each([
    ['is flat', '00 11 22'],
    ['crosses itself', '00 22 20 02'],
    ['touches itself', '00 40 42 20 02'],
    ['doubles back', '00 40 20 22'],
  ])('a band that %s is no shape', (_description, band) => {
    expect(judgeBand('4-sides', band).outcome).toBe('incomplete');
  });
});

describe('shapes picture', () => {
  const polygons = ALL_POLYGONS.map((figure: any) => figure.corners);

  test('every vertex of a belt shape is a corner', () => {
    expect(polygons.map(listCorners)).toEqual(polygons);
  });

  test('no belt shape crosses itself', () => {
    expect(polygons.filter(isSelfIntersecting)).toEqual([]);
  });

  test('a belt that has not moved shows all four shapes', () => {
    expect(createRange(4).map((index) => getPieceLeft(index, 0))).toEqual([0, 90, 180, 270]);
  });

  test('a shape that leaves on the right re-enters on the left', () => {
    expect(getPieceLeft(3, 180)).toBe(0);
  });
});
