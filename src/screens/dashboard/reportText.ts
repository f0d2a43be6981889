import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { getSkill, MAX_LEVEL, SKILLS } from '../../data/skills';
import { TRICK_TITLES } from '../../data/tricks';
import type { Explorer, Session, SkillProgress } from '../../engine/model';
import { getPercentCorrect, summarizeWeek, WEEK_DAY_COUNT } from '../../engine/progressReport';
import { listFocusAreas } from '../../engine/recommendations';
import { isReviewDue } from '../../engine/reviews';
import { listSlipPatterns } from '../../engine/slipPatterns';
import { countMasteredSkills } from '../../engine/unlocks';

const DAY_NAMES_BY_OFFSET: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `date` and `today` are local dates as yyyy-MM-dd. */
export function formatDay(date: string, today: string): string {
  const day = parseISO(date);
  const currentDay = parseISO(today);
  return (
    DAY_NAMES_BY_OFFSET[differenceInCalendarDays(day, currentDay)] ??
    format(day, isSameYear(day, currentDay) ? 'MMM d' : 'MMM d, yyyy')
  );
}

export function formatMinutes(seconds: number): string {
  return seconds > 0 && seconds < 60 ? '<1' : String(Math.round(seconds / 60));
}

export function formatPercent(correctCount: number, answerCount: number): string {
  const percent = getPercentCorrect(correctCount, answerCount);
  return percent === null ? '–' : `${percent}%`;
}

export function describeAccuracy({ correct, attempts }: SkillProgress): string {
  return attempts === 0
    ? 'No answers yet'
    : `${formatPercent(correct, attempts)} right (${correct} of ${attempts})`;
}

export function describeLevel({ mastered, attempts, level }: SkillProgress): string {
  if (mastered) return 'Mastered';
  return attempts === 0 ? 'Not started' : `Level ${level} of ${MAX_LEVEL}`;
}

export function describeNextReview(progress: SkillProgress, today: string): string {
  if (!progress.mastered) return 'Two days after it is mastered';
  if (progress.nextReviewAt === null) return 'None: all three reviews passed';
  return isReviewDue(progress, today) ? 'Due now' : formatDay(progress.nextReviewAt, today);
}

export function describeReason(reason: 'review' | 'focus' | 'next', progress: SkillProgress): string {
  return {
    review: 'A review is due, to make it stick',
    focus: `Needs practice: ${formatPercent(progress.correct, progress.attempts)} right`,
    next: `Next on the Map: ${describeLevel(progress).toLowerCase()}`,
  }[reason];
}

export function describeActivity({ mode, skillId, trickId }: Session): string {
  if (skillId === null) return trickId ? `Speed Trick: ${TRICK_TITLES[trickId]}` : 'Speed Trick';
  const { name } = getSkill(skillId);
  return mode === 'review' ? `Review: ${name}` : name;
}

function describeMainConcern(explorer: Explorer, today: string): string {
  if (countMasteredSkills(explorer) === SKILLS.length) return 'Every skill is mastered!';
  const unmasteredFocusAreas = listFocusAreas(explorer).filter(({ mastered }) => !mastered);
  const [concern] = [...listSlipPatterns(explorer, today), ...unmasteredFocusAreas];
  return concern ? `Could use a hand with ${getSkill(concern.skillId).name}.` : 'No trouble spots right now.';
}

/** How the child is doing, in two sentences. */
export function describeProgress(explorer: Explorer, today: string): string {
  if (explorer.recentSessions.length === 0)
    return 'No rounds yet. Progress shows up here after the first one.';
  const { activeDayCount } = summarizeWeek(explorer, today);
  const frequency =
    activeDayCount === 0
      ? `No play in the last ${WEEK_DAY_COUNT} days.`
      : `Played on ${activeDayCount} of the last ${WEEK_DAY_COUNT} days.`;
  return `${frequency} ${describeMainConcern(explorer, today)}`;
}
