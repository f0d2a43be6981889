import { createRange } from '../../../engine/arrays';
import type { TrickMove } from '../trickRules';

export interface RaftData {
  trick: 'doubles' | 'near-doubles' | 'make-10';
  /** Each addend's ones are counters on a ten-frame raft, with its tens beside it. The top raft is first. */
  addends: [number, number];
}

export type RaftAction = 'send-up' | 'send-down' | 'pair-up' | 'set-aside' | 'bring-back';
export type RaftMove = TrickMove<RaftAction>;
export type RaftIndex = 0 | 1;

export interface Counter {
  /** The raft that the counter started on. */
  origin: RaftIndex;
  /** The counter's index among those of the same `origin`. */
  index: number;
  /** 0 to 9 on the top raft, 10 to 19 on the bottom raft, or SPARE_SLOT. */
  slot: number;
}

export const RAFT_INDICES = [0, 1] as const;
export const RAFT_CAPACITY = 10;
export const ROW_LENGTH = 5;
export const SPARE_SLOT = 2 * RAFT_CAPACITY;

export function getSum({ addends }: RaftData): number {
  return addends[0] + addends[1];
}

/** Returns 30 for 38. */
export function getTensValue(value: number): number {
  return value - (value % 10);
}

export function listRaftCounters(counters: Counter[], raftIndex: RaftIndex): Counter[] {
  return counters
    .filter(({ slot }) => Math.floor(slot / RAFT_CAPACITY) === raftIndex)
    .sort((a, b) => a.slot - b.slot);
}

export function listFreeSlots(counters: Counter[], raftIndex: RaftIndex): number[] {
  return createRange(RAFT_CAPACITY, raftIndex * RAFT_CAPACITY).filter((slot) =>
    counters.every((counter) => counter.slot !== slot),
  );
}

export function findSpareCounter(counters: Counter[]): Counter | undefined {
  return counters.find(({ slot }) => slot === SPARE_SLOT);
}

/** Changes nothing when there is no `counter` to move or no `slot` to take it. */
function moveCounter(counters: Counter[], counter: Counter | undefined, slot: number | undefined): Counter[] {
  return slot === undefined
    ? counters
    : counters.map((other) => (other === counter ? { ...other, slot } : other));
}

/** Gives each origin a row. The first five of each share the top raft, and the rest share the bottom one. */
function getPairedSlot({ origin, index }: Counter): number {
  return Math.floor(index / ROW_LENGTH) * RAFT_CAPACITY + origin * ROW_LENGTH + (index % ROW_LENGTH);
}

function applyAction(counters: Counter[], action: RaftAction): Counter[] {
  const [topFreeSlot] = listFreeSlots(counters, 0);
  const [bottomFreeSlot] = listFreeSlots(counters, 1);
  switch (action) {
    case 'send-up':
      return moveCounter(counters, listRaftCounters(counters, 1).at(-1), topFreeSlot);
    case 'send-down':
      return moveCounter(counters, listRaftCounters(counters, 0).at(-1), bottomFreeSlot);
    case 'pair-up':
      return counters.map((counter) =>
        counter.slot === SPARE_SLOT ? counter : { ...counter, slot: getPairedSlot(counter) },
      );
    case 'set-aside': {
      const maxIndex = Math.max(...counters.map(({ index }) => index));
      const unpairedCounter = counters.find(({ index }) => index === maxIndex);
      return moveCounter(counters, unpairedCounter, SPARE_SLOT);
    }
    case 'bring-back':
      return moveCounter(counters, findSpareCounter(counters), topFreeSlot ?? bottomFreeSlot);
  }
}

export function arrangeCounters({ addends }: RaftData, actions: readonly RaftAction[]): Counter[] {
  const initialCounters: Counter[] = RAFT_INDICES.flatMap((origin) =>
    createRange(addends[origin] % 10).map((index) => ({
      origin,
      index,
      slot: origin * RAFT_CAPACITY + index,
    })),
  );
  return actions.reduce(applyAction, initialCounters);
}

export function canApplyAction(counters: Counter[], action: RaftAction): boolean {
  return applyAction(counters, action).some(({ slot }, index) => slot !== counters[index]?.slot);
}

/** The non-zero amounts that the pieces show. They always add up to the item's sum. */
export function listTerms({ trick, addends }: RaftData, counters: Counter[]): number[] {
  const topCount = listRaftCounters(counters, 0).length;
  const bottomCount = listRaftCounters(counters, 1).length;
  const terms =
    trick === 'make-10'
      ? [getTensValue(addends[0]) + topCount, bottomCount]
      : [...addends.map(getTensValue), topCount, bottomCount, findSpareCounter(counters) ? 1 : 0];
  return terms.filter((term) => term > 0);
}
