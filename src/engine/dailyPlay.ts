import { formatLocalDate } from './dates';
import type { DailyCounts, DailyPlay, Explorer, UpdateContext } from './model';

const ZERO_COUNTS: DailyCounts = { activeSeconds: 0, coinsEarnedToday: 0, answerCount: 0, correctCount: 0 };

function getDailyPlay(explorer: Explorer, date: string): DailyPlay {
  return (
    explorer.dailyPlay.find((day) => day.date === date) ?? {
      date,
      nudge15Shown: false,
      nudge30Shown: false,
      countsByDevice: {},
    }
  );
}

function setDailyPlay(explorer: Explorer, day: DailyPlay): Explorer {
  return { ...explorer, dailyPlay: [...explorer.dailyPlay.filter(({ date }) => date !== day.date), day] };
}

function addCounts(counts: DailyCounts, delta: DailyCounts): DailyCounts {
  return {
    activeSeconds: counts.activeSeconds + delta.activeSeconds,
    // A guessing run that spans midnight refunds coins that were counted on the previous date.
    coinsEarnedToday: Math.max(0, counts.coinsEarnedToday + delta.coinsEarnedToday),
    answerCount: counts.answerCount + delta.answerCount,
    correctCount: counts.correctCount + delta.correctCount,
  };
}

/** Returns the counts of `date`, summed over all devices. */
export function getDailyTotals(explorer: Explorer, date: string): DailyCounts {
  return Object.values(getDailyPlay(explorer, date).countsByDevice).reduce(addCounts, ZERO_COUNTS);
}

export function addDailyCounts(
  explorer: Explorer,
  delta: Partial<DailyCounts>,
  { now, deviceId }: UpdateContext,
): Explorer {
  const day = getDailyPlay(explorer, formatLocalDate(now));
  const counts = addCounts(day.countsByDevice[deviceId] ?? ZERO_COUNTS, { ...ZERO_COUNTS, ...delta });
  return setDailyPlay(explorer, { ...day, countsByDevice: { ...day.countsByDevice, [deviceId]: counts } });
}

/** Returns the minute mark of the break nudge to show on `date`, or null. */
export function getDueNudge(explorer: Explorer, date: string): 15 | 30 | null {
  const { nudge15Shown, nudge30Shown } = getDailyPlay(explorer, date);
  const minutes = getDailyTotals(explorer, date).activeSeconds / 60;
  if (minutes >= 30 && !nudge30Shown) return 30;
  return minutes >= 15 && !nudge15Shown ? 15 : null;
}

/** Marks the due nudge as shown. The 30-minute nudge also marks the 15-minute one. */
export function markNudgeShown(explorer: Explorer, date: string): Explorer {
  const dueNudge = getDueNudge(explorer, date);
  if (dueNudge === null) return explorer;
  const day = getDailyPlay(explorer, date);
  return setDailyPlay(explorer, {
    ...day,
    nudge15Shown: true,
    nudge30Shown: day.nudge30Shown || dueNudge === 30,
  });
}
