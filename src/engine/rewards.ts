import type { AnswerReport, OpenSession } from './model';

export const DAILY_COIN_CAP = 200;
const GUESS_THRESHOLD_MS = 700;
const GUESS_RUN_LENGTH = 5;

export interface CoinReward extends Pick<OpenSession, 'fastRun' | 'rewardLimit'> {
  /** Negative when a guessing run refunds the coins of its earlier answers. */
  coinDelta: number;
}

/** Applies the three anti-grind rules to one answer. */
export function computeCoinReward(
  openSession: OpenSession,
  report: AnswerReport,
  coinsEarnedToday: number,
): CoinReward {
  const { baseline, fastRun: previousRun, rewardLimit } = openSession;
  const isFast = report.correct && report.responseMs < GUESS_THRESHOLD_MS;
  const fastRun = isFast ? { ...previousRun, length: previousRun.length + 1 } : { length: 0, coinsPaid: 0 };

  if (baseline.mastered && openSession.session.mode === 'game')
    return { coinDelta: 0, fastRun, rewardLimit: 'mastered' };
  if (!report.correct) return { coinDelta: 0, fastRun, rewardLimit };
  if (fastRun.length >= GUESS_RUN_LENGTH) {
    return { coinDelta: -fastRun.coinsPaid, fastRun: { ...fastRun, coinsPaid: 0 }, rewardLimit: 'guessing' };
  }
  if (coinsEarnedToday >= DAILY_COIN_CAP) return { coinDelta: 0, fastRun, rewardLimit: 'daily-cap' };
  return {
    coinDelta: 1,
    fastRun: { ...fastRun, coinsPaid: fastRun.coinsPaid + Number(isFast) },
    rewardLimit,
  };
}
