import { parseISO } from 'date-fns/parseISO';
import type { Chapter } from '../data/chapters';
import { createRange, sumValues } from './arrays';
import { getDailyTotals } from './dailyPlay';
import { formatLocalDate } from './dates';
import type { DailyCounts, Explorer } from './model';

export const WEEK_DAY_COUNT = 7;
/** Rounding up to these would show a focus area at 70%, or a score with a miss at 100%. */
const THRESHOLD_PERCENTS = [70, 100];

export interface DayReport extends DailyCounts {
  date: string;
}

export interface WeekReport extends Omit<DailyCounts, 'coinsEarnedToday'> {
  /** Oldest first, ending today. */
  days: DayReport[];
  activeDayCount: number;
}

/** Returns a whole percentage, or null when `answerCount` is 0. */
export function getPercentCorrect(correctCount: number, answerCount: number): number | null {
  if (answerCount === 0) return null;
  const percent = (100 * correctCount) / answerCount;
  return THRESHOLD_PERCENTS.includes(Math.ceil(percent)) ? Math.floor(percent) : Math.round(percent);
}

export function summarizeWeek(explorer: Explorer, today: string): WeekReport {
  const days = createRange(WEEK_DAY_COUNT, 1 - WEEK_DAY_COUNT).map((dayOffset) => {
    const date = formatLocalDate(parseISO(today).getTime(), dayOffset);
    return { date, ...getDailyTotals(explorer, date) };
  });
  return {
    days,
    activeDayCount: days.filter((day) => day.activeSeconds > 0 || day.answerCount > 0).length,
    activeSeconds: sumValues(days.map((day) => day.activeSeconds)),
    answerCount: sumValues(days.map((day) => day.answerCount)),
    correctCount: sumValues(days.map((day) => day.correctCount)),
  };
}

export function countMasteredInChapter(explorer: Explorer, chapter: Chapter): number {
  return chapter.skills.filter(({ id }) => explorer.skillProgress[id]?.mastered).length;
}
