import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useGameClock } from '../kit/useGameClock';
import { usePausableTimeout } from '../kit/usePausableTimeout';
import type { Phase } from '../types';
import type { RoundModel, RoundState } from './roundModel';

/** Children's taps spill over from the previous screen, so input opens after a delay. */
const INPUT_DELAY_MS = 400;
const DEFAULT_PLAY_OUT_MS = 1100;
const WRONG_ANSWER_EXTRA_MS = 900;

interface RoundTimerOptions {
  isPaused: boolean;
  /** Multiplies time limits; null when timers are off. */
  timeScale: number | null;
  playOutMs?: number;
}

/** Drives the model's timed transitions. Returns the item timer's progress from 0 to 1, or null when untimed. */
export function useRoundTimers(
  model: RoundModel<unknown, unknown>,
  { item, itemIndex, phase, timerStatus }: RoundState<unknown, unknown>,
  { isPaused, timeScale, playOutMs = DEFAULT_PLAY_OUT_MS }: RoundTimerOptions,
): DerivedValue<number> | null {
  const phaseDelays: Partial<Record<Phase, number>> = {
    presenting: INPUT_DELAY_MS,
    right: playOutMs,
    wrong: playOutMs + WRONG_ANSWER_EXTRA_MS,
  };
  usePausableTimeout(model.advancePhase, {
    delayMs: phaseDelays[phase] ?? null,
    isPaused,
    resetKey: `${itemIndex}/${phase}`,
  });

  const limitMs = item.timeLimitSeconds && timeScale ? item.timeLimitSeconds * 1000 * timeScale : null;
  const isTimerRunning = limitMs !== null && timerStatus === 'running' && phase === 'asking' && !isPaused;
  usePausableTimeout(model.expireTimer, { delayMs: limitMs, isPaused: !isTimerRunning, resetKey: itemIndex });

  const elapsedMs = useGameClock(isTimerRunning, itemIndex);
  const progress = useDerivedValue(() => (limitMs === null ? 0 : Math.min(1, elapsedMs.get() / limitMs)));
  return limitMs === null ? null : progress;
}
