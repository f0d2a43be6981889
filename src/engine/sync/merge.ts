// The conflict rules. Each gives the same result in either argument order and when repeated.
import type { DailyPlay, Ownership, Profile, Session, SkillProgress } from '../model';
import { MAX_RECENT_SESSIONS } from '../sessions';
import { pickGreater } from './ordering';

/** A union that keeps the order of the longer list, since ids are listed in the order they were earned. */
function mergeIds<T>(a: T[], b: T[]): T[] {
  return [...new Set([...pickGreater(a, b, 'length'), ...a, ...b])];
}

export function mergeEntries<T>(entries: [string, T][], mergeValues: (a: T, b: T) => T): Record<string, T> {
  const merged = new Map<string, T>();
  for (const [key, value] of entries) {
    const existing = merged.get(key);
    merged.set(key, existing ? mergeValues(existing, value) : value);
  }
  return Object.fromEntries(merged);
}

function getChoices(profile: Profile): Pick<Profile, 'nickname' | 'petId' | 'pinnedSkillId' | 'updatedAt'> {
  const { nickname, petId, pinnedSkillId, updatedAt } = profile;
  return { nickname, petId, pinnedSkillId, updatedAt };
}

function getBalance(profile: Profile): Pick<Profile, 'coins' | 'gems' | 'balanceUpdatedAt'> {
  const { coins, gems, balanceUpdatedAt } = profile;
  return { coins, gems, balanceUpdatedAt };
}

export function mergeProfiles(a: Profile, b: Profile): Profile {
  return {
    id: a.id,
    ownerUserId: a.ownerUserId,
    createdAt: Math.min(a.createdAt, b.createdAt),
    ...pickGreater(getChoices(a), getChoices(b), 'updatedAt'),
    ...pickGreater(getBalance(a), getBalance(b), 'balanceUpdatedAt'),
    earningsByDevice: mergeEntries(
      [...Object.entries(a.earningsByDevice), ...Object.entries(b.earningsByDevice)],
      (first, second) => pickGreater(first, second, 'revision'),
    ),
    forgivenCoins: Math.max(a.forgivenCoins, b.forgivenCoins),
    forgivenGems: Math.max(a.forgivenGems, b.forgivenGems),
    petIds: mergeIds(a.petIds, b.petIds),
    badgeIds: mergeIds(a.badgeIds, b.badgeIds),
    openChapterIds: mergeIds(a.openChapterIds, b.openChapterIds),
  };
}

export function mergeSkillProgress(a: SkillProgress, b: SkillProgress): SkillProgress {
  return pickGreater(a, b, 'attempts', 'updatedAt');
}

/** An item bought on two devices is paid for once. On equal `updatedAt`, unequipped wins: it lost its slot. */
export function mergeOwnership(a: Ownership, b: Ownership): Ownership {
  const updatedAt = Math.max(a.updatedAt, b.updatedAt);
  const equipped = [a, b].every((item) => item.equipped || item.updatedAt < updatedAt);
  return pickGreater({ ...a, equipped, updatedAt }, { ...b, equipped, updatedAt }, 'acquiredAt');
}

export function mergeDailyPlay(a: DailyPlay, b: DailyPlay): DailyPlay {
  return {
    date: a.date,
    nudge15Shown: a.nudge15Shown || b.nudge15Shown,
    nudge30Shown: a.nudge30Shown || b.nudge30Shown,
    countsByDevice: mergeEntries(
      [...Object.entries(a.countsByDevice), ...Object.entries(b.countsByDevice)],
      (first, second) => pickGreater(first, second, 'answerCount', 'activeSeconds'),
    ),
  };
}

/** Returns one record for each date in `days`, in order of first appearance. */
export function mergeDays(days: DailyPlay[]): DailyPlay[] {
  const entries = days.map((day): [string, DailyPlay] => [day.date, day]);
  return Object.values(mergeEntries(entries, mergeDailyPlay));
}

export function mergeRecentSessions(a: Session[], b: Session[]): Session[] {
  const sessionsById = new Map([...b, ...a].map((session) => [session.id, session]));
  return [...sessionsById.values()]
    .sort((first, second) => second.startedAt - first.startedAt || (first.id < second.id ? 1 : -1))
    .slice(0, MAX_RECENT_SESSIONS);
}
