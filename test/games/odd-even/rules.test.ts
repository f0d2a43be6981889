import { createRange } from '../../../src/engine/arrays';
import { pickDucks } from '../../../src/games/duck-ferry/boarding';
import { getBenchSeatPose, getDeckPlan, listBenchPivots } from '../../../src/games/duck-ferry/ferryLayout';
import {
  createFlocksItem,
  createLoadItem,
  createNumeralsItem,
  createSplitItem,
} from '../../../src/games/duck-ferry/items';
import { judgeMove } from '../../../src/games/duck-ferry/judge';
import { getBankPose, getRiverLayout } from '../../../src/games/duck-ferry/layout';
import { EMPTY_MOVE } from '../../../src/games/duck-ferry/model';
import {
  getRaftFrame,
  getSeatCountAtPoint,
  listRaftSeatPoses,
} from '../../../src/games/duck-ferry/raftLayout';
import { containsPoint } from '../../../src/games/kit/geometry';

const RIVER = getRiverLayout(500);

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
  const bankPoses = createRange(capacity).map((duckIndex) => getBankPose(RIVER, capacity, duckIndex));

  test('7 ducks fill three benches and leave one duck alone on the fourth', () => {
    const plan = getDeckPlan(capacity);
    const width = plan.benchWidth;
    const seatPoses = createRange(7).map((seatIndex) => getBenchSeatPose(plan, seatIndex));
    const duckCounts = listBenchPivots(plan)
      .map(({ x, y }) => ({ x: x - width / 2, y: y - width / 2, width, height: width / 2 }))
      .map((seatsFrame) => seatPoses.filter((pose) => containsPoint(seatsFrame, pose)).length);
    expect(duckCounts.slice(0, 5)).toEqual([2, 2, 2, 1, 0]);
  });

  test('every waiting duck is on the bank', () => {
    expect(bankPoses.filter((pose) => !containsPoint(RIVER.bank, pose))).toEqual([]);
  });

  test('no waiting duck hides another', () => {
    const distances = bankPoses.flatMap((pose, index) =>
      bankPoses.slice(0, index).map(({ x, y }) => Math.hypot(x - pose.x, y - pose.y)),
    );
    expect(Math.min(...distances)).toBeGreaterThan(0.9 * bankPoses[0].size);
  });
});

test('touching a raft seat makes it the last seat', () => {
  expect(
    listRaftSeatPoses(RIVER, [10, 0]).map((pose) => getSeatCountAtPoint(getRaftFrame(RIVER, 0), pose)),
  ).toEqual(createRange(10, 1));
});

describe('boarding', () => {
  const touch = { point: getBankPose(RIVER, 10, 2), maxDistance: 28, groupSize: 2 };

  test('a touch picks the touched duck and one partner', () => {
    expect(pickDucks(RIVER, { duckCount: 5, capacity: 10, boardedDucks: [] }, touch)).toEqual([
      2,
      expect.any(Number),
    ]);
  });

  test('the last duck of an odd flock boards alone', () => {
    expect(pickDucks(RIVER, { duckCount: 3, capacity: 10, boardedDucks: [0, 1] }, touch)).toEqual([2]);
  });

  test('a sweep over empty water picks nothing', () => {
    expect(pickDucks(RIVER, { duckCount: 5, capacity: 10, boardedDucks: [2, 0] }, touch)).toEqual([]);
  });
});
