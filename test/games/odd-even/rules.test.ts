import { createRange } from '../../../src/engine/arrays';
import { pickDucks } from '../../../src/games/duck-ferry/boarding';
import {
  createFlocksItem,
  createLoadItem,
  createNumeralsItem,
  createSplitItem,
} from '../../../src/games/duck-ferry/items';
import { judgeMove } from '../../../src/games/duck-ferry/judge';
import {
  getBoatFrame,
  getBoatSeatPose,
  getHarborLayout,
  getPondPose,
  getSeatCountAtPoint,
  listRaftSeatPoses,
} from '../../../src/games/duck-ferry/layout';
import { EMPTY_MOVE } from '../../../src/games/duck-ferry/model';
import { containsPoint } from '../../../src/games/kit/geometry';

const HARBOR = getHarborLayout(500);

function judgeItem({ data }, moveChanges) {
  return judgeMove(data, { ...EMPTY_MOVE, ...moveChanges });
}

describe('judging', () => {
  test('one sorted flock of two is not yet an answer', () => {
    expect(judgeItem(createFlocksItem([7, 4], 10), { docks: ['odd'] }).outcome).toBe('incomplete');
  });

  test('4 and 6 are the even loads between 3 and 7', () => {
    const isRight = (count) =>
      judgeItem(createLoadItem(3, 10), { boardedDucks: [createRange(count)] }).outcome === 'right';
    expect(createRange(10, 1).filter(isRight)).toEqual([4, 6]);
  });

  test('14 as 8 + 6 is the unequal-addends slip', () => {
    expect(judgeItem(createSplitItem(14, true), { seatCounts: [8, 6] })).toMatchObject({
      slipId: 'unequal-addends',
    });
  });

  test('34 as odd and 47 as even is the reads-tens-digit slip', () => {
    expect(
      judgeItem(createNumeralsItem([34, 47, 22, 55]), { docks: ['odd', 'even', 'even', 'odd'] }),
    ).toEqual({
      outcome: 'wrong',
      childAnswer: '34 odd, 47 even, 22 even, 55 odd',
      slipId: 'reads-tens-digit',
    });
  });
});

describe.each([10, 20])('layout for a capacity of %i', (capacity) => {
  const pondPoses = createRange(capacity).map((duckIndex) => getPondPose(HARBOR, capacity, duckIndex));

  test('7 ducks fill three boats and leave one duck alone in the fourth', () => {
    const seatPoses = createRange(7).map((seatIndex) => getBoatSeatPose(HARBOR, capacity, seatIndex));
    const duckCounts = createRange(5).map(
      (boatIndex) =>
        seatPoses.filter((pose) => containsPoint(getBoatFrame(HARBOR, capacity, boatIndex), pose)).length,
    );
    expect(duckCounts).toEqual([2, 2, 2, 1, 0]);
  });

  test('every swimming duck is inside the pond', () => {
    expect(pondPoses.filter((pose) => !containsPoint(HARBOR.pond, pose))).toEqual([]);
  });

  test('no swimming duck hides another', () => {
    const distances = pondPoses.flatMap((pose, index) =>
      pondPoses.slice(0, index).map(({ x, y }) => Math.hypot(x - pose.x, y - pose.y)),
    );
    expect(Math.min(...distances)).toBeGreaterThan(0.9 * pondPoses[0].size);
  });
});

test('touching a raft seat makes it the last seat', () => {
  expect(listRaftSeatPoses(HARBOR, [10, 0]).map(getSeatCountAtPoint)).toEqual(createRange(10, 1));
});

describe('boarding', () => {
  const touch = { point: getPondPose(HARBOR, 10, 2), maxDistance: 28, groupSize: 2 };

  test('a touch picks the touched duck and one partner', () => {
    expect(pickDucks(HARBOR, { duckCount: 5, capacity: 10, boardedDucks: [] }, touch)).toEqual([
      2,
      expect.any(Number),
    ]);
  });

  test('the last duck of an odd flock boards alone', () => {
    expect(pickDucks(HARBOR, { duckCount: 3, capacity: 10, boardedDucks: [0, 1] }, touch)).toEqual([2]);
  });

  test('a sweep over empty water picks nothing', () => {
    expect(pickDucks(HARBOR, { duckCount: 5, capacity: 10, boardedDucks: [2, 0] }, touch)).toEqual([]);
  });
});
