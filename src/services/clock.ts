export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can change it. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin that never decrease. Use for durations. */
  getMonotonicTime(): number;
}

export const systemClock: Clock = { getTime: () => Date.now(), getMonotonicTime: () => performance.now() };
