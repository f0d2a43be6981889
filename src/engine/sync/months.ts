import type { DailyPlay, SessionLog } from '../model';

/** Returns the yyyy-MM that `key` starts with. */
export function getKeyMonth(key: string): string {
  return key.slice(0, 'yyyy-MM'.length);
}

/** Uses UTC, so that a session maps to the same yyyy-MM in every time zone. */
export function getSessionMonth({ session }: SessionLog): string {
  return getKeyMonth(new Date(session.startedAt).toISOString());
}

export function listMonths(sessions: SessionLog[], days: DailyPlay[]): string[] {
  return [...new Set([...sessions.map(getSessionMonth), ...days.map(({ date }) => getKeyMonth(date))])];
}
