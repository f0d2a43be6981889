import * as v from 'valibot';
import { createRange } from './arrays';
import type { Random } from './random';

export const MAX_FAILED_COUNT = 3;
const LOCK_DURATION_MS = 60_000;
const FACTORS = createRange(7, 6);
const MAX_TAUGHT_FACTOR = 10;

export const gateLockSchema = v.object({
  failedCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** Epoch milliseconds when stored. Every `now` below is on the same clock as this value. */
  lockedUntil: v.nullable(v.number()),
});

export type GateLock = v.InferOutput<typeof gateLockSchema>;

export const INITIAL_GATE_LOCK: GateLock = { failedCount: 0, lockedUntil: null };

export interface GateQuestion {
  left: number;
  right: number;
  product: number;
}

// The app teaches the times tables up to 10 × 10, so one factor is always 11 or 12.
const QUESTIONS: GateQuestion[] = FACTORS.flatMap((left) =>
  FACTORS.map((right) => ({ left, right, product: left * right })),
).filter(({ left, right }) => Math.max(left, right) > MAX_TAUGHT_FACTOR);

/** The product always differs from that of `previous`. */
export function pickGateQuestion(random: Random, previous?: GateQuestion): GateQuestion {
  return random.pickElement(QUESTIONS.filter(({ product }) => product !== previous?.product));
}

/** `incomplete` means that `input` is not a number; it does not count as a failure. */
export function judgeGateInput(question: GateQuestion, input: string): 'right' | 'wrong' | 'incomplete' {
  // NFKC maps the full-width digits of East Asian keyboards to ASCII.
  const digits = input.normalize('NFKC').replace(/\s/g, '');
  if (!/^\d+$/.test(digits)) return 'incomplete';
  return Number(digits) === question.product ? 'right' : 'wrong';
}

export function recordGateFailure(lock: GateLock, now: number): GateLock {
  const failedCount = lock.failedCount + 1;
  return { failedCount, lockedUntil: failedCount >= MAX_FAILED_COUNT ? now + LOCK_DURATION_MS : null };
}

/** Clears an expired lock, and shortens one that a clock change has extended. Otherwise returns `lock` itself. */
export function refreshGateLock(lock: GateLock, now: number): GateLock {
  if (lock.lockedUntil === null) return lock;
  if (lock.lockedUntil <= now) return INITIAL_GATE_LOCK;
  const maxLockedUntil = now + LOCK_DURATION_MS;
  return lock.lockedUntil > maxLockedUntil ? { ...lock, lockedUntil: maxLockedUntil } : lock;
}

/** Moves `lock` to another clock, which reads `offsetMs` more than its current one. */
export function shiftGateLock(lock: GateLock, offsetMs: number): GateLock {
  return lock.lockedUntil === null ? lock : { ...lock, lockedUntil: lock.lockedUntil + offsetMs };
}

export function getLockedSeconds(lock: GateLock, now: number): number {
  const { lockedUntil } = refreshGateLock(lock, now);
  return lockedUntil === null ? 0 : Math.ceil((lockedUntil - now) / 1000);
}
