import type { SkillId } from '../data/skills';
import type { TrickId } from '../data/tricks';
import { addDailyCounts, getDailyTotals } from './dailyPlay';
import { formatLocalDate } from './dates';
import { advanceTimestamp } from './explorer';
import type { AnswerReport, Explorer, Profile, Session, UpdateContext } from './model';
import { completeReview, isReviewDue } from './reviews';
import { computeCoinReward } from './rewards';
import { applyAnswer, countAnswer, getSkillProgress } from './skillProgress';
import { applyUnlocks } from './unlocks';

export const ROUND_ITEM_COUNT = 10;
export const MAX_RECENT_SESSIONS = 10;
/** Endless trick practice is split into sessions of this many answers, which bounds the record size. */
export const MAX_SESSION_ANSWERS = 50;

export type Activity = { skillId: SkillId; trickId: null } | { skillId: null; trickId: TrickId };

function createSession(identity: Pick<Session, 'id' | 'mode' | 'skillId' | 'trickId'>, now: number): Session {
  return {
    ...identity,
    startedAt: now,
    endedAt: now,
    activeSeconds: 0,
    itemCount: 0,
    correctCount: 0,
    coinsEarned: 0,
    gemsEarned: 0,
  };
}

export function startSession(explorer: Explorer, id: string, activity: Activity, now: number): Explorer {
  const progress = activity.skillId && getSkillProgress(explorer, activity.skillId);
  const skillMode = progress && isReviewDue(progress, formatLocalDate(now)) ? 'review' : 'game';
  return {
    ...closeSession(explorer),
    openSession: {
      session: createSession({ id, mode: activity.trickId ? 'trick' : skillMode, ...activity }, now),
      answers: [],
      baseline: {
        level: progress?.level ?? 1,
        mastered: progress?.mastered ?? false,
        petCount: explorer.profile.petIds.length,
        chapterCount: explorer.profile.openChapterIds.length,
      },
      fastRun: { length: 0, coinsPaid: 0 },
      rewardLimit: null,
    },
  };
}

/** Moves the open session to the recent and unarchived lists. A session without answers is discarded. */
export function closeSession(explorer: Explorer): Explorer {
  if (!explorer.openSession) return explorer;
  const { session, answers } = explorer.openSession;
  if (answers.length === 0) return { ...explorer, openSession: null };
  return {
    ...explorer,
    openSession: null,
    recentSessions: [session, ...explorer.recentSessions].slice(0, MAX_RECENT_SESSIONS),
    unarchivedSessions: [...explorer.unarchivedSessions, { session, answers }],
  };
}

/** A split waits while a guessing run can still refund coins, or the next session's earnings would be negative. */
export function shouldSplitSession({ openSession }: Explorer): boolean {
  if (!openSession) return false;
  return openSession.answers.length >= MAX_SESSION_ANSWERS && openSession.fastRun.coinsPaid === 0;
}

/** Closes the open session and continues it under `nextId`, keeping the guessing run. */
export function splitSession(explorer: Explorer, nextId: string, now: number): Explorer {
  if (!explorer.openSession) return explorer;
  const session = createSession({ ...explorer.openSession.session, id: nextId }, now);
  return { ...closeSession(explorer), openSession: { ...explorer.openSession, session, answers: [] } };
}

export function addPlayTime(explorer: Explorer, activeSeconds: number, context: UpdateContext): Explorer {
  const next = addDailyCounts(explorer, { activeSeconds }, context);
  if (!next.openSession) return next;
  const { session } = next.openSession;
  return {
    ...next,
    openSession: {
      ...next.openSession,
      session: { ...session, activeSeconds: session.activeSeconds + activeSeconds },
    },
  };
}

function addToBalance(
  profile: Profile,
  coinDelta: number,
  gemDelta: number,
  { now, deviceId }: UpdateContext,
): Profile {
  if (coinDelta === 0 && gemDelta === 0) return profile;
  const { coins, gems, revision } = profile.earningsByDevice[deviceId] ?? { coins: 0, gems: 0, revision: 0 };
  const earnings = { coins: Math.max(0, coins + coinDelta), gems: gems + gemDelta, revision: revision + 1 };
  return {
    ...profile,
    coins: Math.max(0, profile.coins + coinDelta),
    gems: profile.gems + gemDelta,
    balanceUpdatedAt: advanceTimestamp(profile.balanceUpdatedAt, now),
    earningsByDevice: { ...profile.earningsByDevice, [deviceId]: earnings },
  };
}

function updateSkill(explorer: Explorer, session: Session, report: AnswerReport, now: number): Explorer {
  if (!session.skillId) return explorer;
  const previous = getSkillProgress(explorer, session.skillId);
  const isReview = session.mode === 'review';
  let progress = isReview ? countAnswer(previous, report, now) : applyAnswer(previous, report, now);
  if (isReview && session.itemCount === ROUND_ITEM_COUNT)
    progress = completeReview(progress, session.correctCount, now);
  return applyUnlocks({
    ...explorer,
    skillProgress: { ...explorer.skillProgress, [session.skillId]: progress },
  });
}

/** Applies every consequence of one answer, the round's gem and review result included, so one write saves them all. */
export function recordAnswer(explorer: Explorer, report: AnswerReport, context: UpdateContext): Explorer {
  const { openSession } = explorer;
  if (!openSession) throw new Error(`recordAnswer requires an openSession on profile ${explorer.profile.id}`);
  const { now } = context;
  const { correct, responseMs, level } = report;

  const { coinsEarnedToday } = getDailyTotals(explorer, formatLocalDate(now));
  const { coinDelta, fastRun, rewardLimit } = computeCoinReward(openSession, report, coinsEarnedToday);
  const itemCount = openSession.session.itemCount + 1;
  const correctCount = openSession.session.correctCount + Number(correct);
  const isPerfectRound =
    openSession.session.mode !== 'trick' && itemCount === ROUND_ITEM_COUNT && correctCount === itemCount;
  const gemDelta = Number(isPerfectRound && rewardLimit === null);

  const session: Session = {
    ...openSession.session,
    endedAt: now,
    itemCount,
    correctCount,
    coinsEarned: openSession.session.coinsEarned + coinDelta,
    gemsEarned: openSession.session.gemsEarned + gemDelta,
  };
  const answers = [...openSession.answers, { correct, responseMs, level, at: now }];
  const rewarded: Explorer = {
    ...explorer,
    profile: addToBalance(explorer.profile, coinDelta, gemDelta, context),
    openSession: { ...openSession, session, answers, fastRun, rewardLimit },
  };
  const dailyDelta = { coinsEarnedToday: coinDelta, answerCount: 1, correctCount: Number(correct) };
  return updateSkill(addDailyCounts(rewarded, dailyDelta, context), session, report, now);
}
