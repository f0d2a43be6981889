import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createRange } from '../../../src/engine/arrays';
import {
  getLockedSeconds,
  INITIAL_GATE_LOCK,
  judgeGateInput,
  pickGateQuestion,
  recordGateFailure,
  refreshGateLock,
} from '../../../src/engine/parentGate';
import { createRandom } from '../../../src/engine/random';
import { loadGateLock, saveGateLock } from '../../../src/services/gateLockStorage';

const NOW = Date.UTC(2027, 0, 8);
const HOUR_MS = 3_600_000;

function recordFailures(count: number) {
  return createRange(count).reduce((lock) => recordGateFailure(lock, NOW), INITIAL_GATE_LOCK);
}

describe('pickGateQuestion', () => {
  const questions = createRange(500).map((seed) => pickGateQuestion(createRandom(seed)));

  test('uses exactly the factors 6 to 12', () => {
    expect(new Set(questions.flatMap(({ left, right }) => [left, right]))).toEqual(
      new Set([6, 7, 8, 9, 10, 11, 12]),
    );
  });

  test('never picks a fact that the app teaches', () => {
    expect(questions.filter(({ left, right }) => left <= 10 && right <= 10)).toEqual([]);
  });

  test('never repeats the previous product, even with the same seed', () => {
    const repeated = questions.filter(
      (previous, seed) => pickGateQuestion(createRandom(seed), previous).product === previous.product,
    );
    expect(repeated).toEqual([]);
  });
});

test.each([
  ['84', 'right'],
  [' 84 ', 'right'],
  ['8 4', 'right'],
  ['084', 'right'],
  ['８４', 'right'],
  ['48', 'wrong'],
  ['0', 'wrong'],
  ['840000000000000000000000', 'wrong'],
  ['', 'incomplete'],
  ['  ', 'incomplete'],
  ['84abc', 'incomplete'],
  ['0x54', 'incomplete'],
])('judgeGateInput: %j for 7 × 12 is %s', (input, expected) => {
  expect(judgeGateInput({ left: 7, right: 12, product: 84 }, input)).toBe(expected);
});

describe('gate lock', () => {
  test('two failures do not lock', () => {
    expect(getLockedSeconds(recordFailures(2), NOW)).toBe(0);
  });

  test.each([
    [0, 60],
    [59_999, 1],
    [60_000, 0],
  ])('%i ms after the third failure, %i seconds remain', (elapsedMs, expected) => {
    expect(getLockedSeconds(recordFailures(3), NOW + elapsedMs)).toBe(expected);
  });

  test('expiry resets the failure count', () => {
    expect(refreshGateLock(recordFailures(3), NOW + 60_000)).toEqual({ failedCount: 0, lockedUntil: null });
  });

  test('ends 60 seconds after the clock is set back', () => {
    expect(refreshGateLock(recordFailures(3), NOW - HOUR_MS).lockedUntil).toBe(NOW - HOUR_MS + 60_000);
  });
});

describe('gate lock storage', () => {
  const rejectCall = () => Promise.reject(new Error('Keychain unavailable'));

  test('loads the saved lock', async () => {
    const storage = createMemoryStorage();
    await saveGateLock(storage, recordFailures(3));
    expect(await loadGateLock(storage)).toEqual({ failedCount: 3, lockedUntil: NOW + 60_000 });
  });

  test('uses a key that expo-secure-store accepts', async () => {
    const storage = createMemoryStorage();
    await saveGateLock(storage, INITIAL_GATE_LOCK);
    expect(await storage.getAllKeys()).toEqual([expect.stringMatching(/^[\w.-]+$/)]);
  });

  test.each([
    ['invalid JSON', async () => '{'],
    ['an invalid record', async () => '{"failedCount":"3"}'],
    ['a failed read', rejectCall],
  ])('treats %s as no lock', async (_name, getItem) => {
    expect(await loadGateLock({ getItem, setItem: rejectCall })).toEqual(INITIAL_GATE_LOCK);
  });
});
