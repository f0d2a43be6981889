import { createFactGrid } from '../../../src/engine/factGrid';

test('without results the grid is 10 × 10 unseen facts', () => {
  const statuses = createFactGrid({}).map((row) => row.map(({ status }) => status));
  expect(statuses).toEqual(Array(10).fill(Array(10).fill('unseen')));
});

test.each([
  [[true], 'known'],
  [[false], 'shaky'],
  [[true, true, false], 'shaky'],
  [[false, true], 'shaky'],
  [[false, true, true], 'known'],
])('results %j make a fact %s', (results, status) => {
  expect(createFactGrid({ '6x7': results })[5][6]).toEqual({ left: 6, right: 7, status });
});

test('results of 6 × 7 do not affect 7 × 6', () => {
  expect(createFactGrid({ '6x7': [true] })[6][5].status).toBe('unseen');
});
