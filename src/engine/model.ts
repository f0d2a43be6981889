import * as v from 'valibot';
import { PET_IDS } from '../data/pets';
import { MAX_LEVEL, SKILL_IDS } from '../data/skills';
import { TRICK_IDS } from '../data/tricks';

const count = v.pipe(v.number(), v.integer(), v.minValue(0));
/** Milliseconds since the Unix epoch. */
const timestamp = v.pipe(count, v.maxValue(Date.UTC(9999, 0)));
/** A calendar date in the device's time zone, as yyyy-MM-dd. */
const localDate = v.pipe(v.string(), v.isoDate());
const level = v.pipe(count, v.minValue(1), v.maxValue(MAX_LEVEL));
const skillId = v.picklist(SKILL_IDS);
const petId = v.picklist(PET_IDS);

/** The totals of the sessions played on one device. A refund lowers `coins`, so `revision` orders the values. */
const earningsSchema = v.object({ coins: count, gems: count, revision: count });

export const profileSchema = v.object({
  id: v.string(),
  nickname: v.string(),
  petId,
  createdAt: timestamp,
  ownerUserId: v.nullable(v.string()),
  coins: count,
  gems: count,
  /** Last change to `nickname`, `petId` or `pinnedSkillId`. */
  updatedAt: timestamp,
  /** Last change to `coins` or `gems`; separate so that a rename cannot overwrite a balance in a merge. */
  balanceUpdatedAt: timestamp,
  /** Each device writes only its own entry, so a merge counts every session once without reading history. */
  earningsByDevice: v.record(v.string(), earningsSchema),
  /** Total shortfall from spending the same coins or gems on two offline devices. */
  forgivenCoins: count,
  forgivenGems: count,
  pinnedSkillId: v.nullable(skillId),
  petIds: v.array(petId),
  badgeIds: v.array(v.string()),
  openChapterIds: v.array(v.picklist([1, 2, 3, 4, 5])),
});

const slipSchema = v.object({
  slipId: v.string(),
  question: v.string(),
  childAnswer: v.string(),
  correctAnswer: v.string(),
  /** The skill's `attempts` including this answer; tells how many answers ago the slip occurred. */
  attemptNumber: count,
  at: timestamp,
});

export const skillProgressSchema = v.object({
  skillId,
  level,
  consecutiveMisses: count,
  consecutiveHits: count,
  attempts: count,
  correct: count,
  mastered: v.boolean(),
  masteredAt: v.nullable(timestamp),
  reviewStage: v.pipe(count, v.maxValue(3)),
  nextReviewAt: v.nullable(localDate),
  updatedAt: timestamp,
  /** Oldest first, as are `recentSlips` and each entry of `factResults`. */
  recentResults: v.array(v.boolean()),
  recentSlips: v.array(slipSchema),
  /** Latest results of each times-table fact, keyed as "6x7". */
  factResults: v.record(v.string(), v.array(v.boolean())),
});

/** An answer is identified by its session's id and its index in that session. */
const answerSchema = v.object({ correct: v.boolean(), responseMs: count, level, at: timestamp });

const sessionSchema = v.object({
  id: v.string(),
  mode: v.picklist(['game', 'trick', 'review']),
  skillId: v.nullable(skillId),
  trickId: v.nullable(v.picklist(TRICK_IDS)),
  startedAt: timestamp,
  endedAt: timestamp,
  /** Foreground play time, from the monotonic clock. */
  activeSeconds: count,
  itemCount: count,
  correctCount: count,
  coinsEarned: count,
  gemsEarned: count,
});

export const sessionLogSchema = v.object({ session: sessionSchema, answers: v.array(answerSchema) });

const openSessionSchema = v.object({
  ...sessionLogSchema.entries,
  /** State when the session started, for the reward rules and the Results screen. */
  baseline: v.object({ level, mastered: v.boolean(), petCount: count, chapterCount: count }),
  /** The current run of correct answers under the guessing threshold. */
  fastRun: v.object({ length: count, coinsPaid: count }),
  rewardLimit: v.nullable(v.picklist(['mastered', 'guessing', 'daily-cap'])),
});

const dailyCountsSchema = v.object({
  activeSeconds: count,
  coinsEarnedToday: count,
  answerCount: count,
  correctCount: count,
});

export const dailyPlaySchema = v.object({
  date: localDate,
  nudge15Shown: v.boolean(),
  nudge30Shown: v.boolean(),
  /** Each device writes only its own entry, so concurrent play sums without conflict. */
  countsByDevice: v.record(v.string(), dailyCountsSchema),
});

export const ownershipSchema = v.object({
  itemId: v.string(),
  category: v.picklist(['hat', 'outfit', 'wallpaper', 'furniture']),
  currency: v.picklist(['coin', 'gem']),
  pricePaid: count,
  equipped: v.boolean(),
  acquiredAt: timestamp,
  updatedAt: timestamp,
});

const recordKeys = v.array(v.string());

const syncMarksSchema = v.object({
  /** Keys of the records that await upload. A session's key is yyyy-MM/id. */
  queue: v.object({
    profile: recordKeys,
    skillProgress: recordKeys,
    ownership: recordKeys,
    dailyPlay: recordKeys,
    sessions: recordKeys,
  }),
  /** All history from this yyyy-MM onward also awaits upload, without being listed in `queue`. */
  backlogMonth: v.nullable(v.string()),
  /** Server times up to which each part has been downloaded. `state` is the profile, skills and items. */
  cursors: v.object({ state: v.number(), dailyPlay: v.number(), sessions: v.number() }),
});

/** Everything that play needs about one child. Its size is bounded, and it is saved in one write. */
export const explorerSchema = v.object({
  profile: profileSchema,
  skillProgress: v.record(skillId, skillProgressSchema),
  ownership: v.record(v.string(), ownershipSchema),
  /** Least recently played first; older days move to the history store. */
  dailyPlay: v.array(dailyPlaySchema),
  /** Newest first. */
  recentSessions: v.array(sessionSchema),
  openSession: v.nullable(openSessionSchema),
  /** Closed sessions that the history store has not confirmed yet. */
  unarchivedSessions: v.array(sessionLogSchema),
  /** Controls that the guide hand has already demonstrated. */
  seenControlIds: v.array(v.string()),
  sync: syncMarksSchema,
});

const settingsSchema = v.object({
  voice: v.boolean(),
  sound: v.boolean(),
  music: v.boolean(),
  timers: v.picklist(['standard', 'relaxed', 'off']),
});

const accountSchema = v.object({
  userId: v.string(),
  providerId: v.picklist(['apple.com', 'google.com']),
  email: v.nullable(v.string()),
});

export const deviceSchema = v.object({
  id: v.string(),
  createdAt: timestamp,
  activeProfileId: v.nullable(v.string()),
  settings: settingsSchema,
  /** Storage keys of unreadable records that the user has been told about. */
  acknowledgedKeys: v.array(v.string()),
  /** Null for a guest. Stored here so that start-up needs no Firebase call. */
  account: v.nullable(accountSchema),
  /** Explorers removed from this device whose cloud documents still have to be deleted. */
  pendingDeletions: v.array(v.object({ profileId: v.string(), ownerUserId: v.string() })),
});

export type Profile = v.InferOutput<typeof profileSchema>;
export type Slip = v.InferOutput<typeof slipSchema>;
export type SkillProgress = v.InferOutput<typeof skillProgressSchema>;
export type FactResults = SkillProgress['factResults'];
export type Answer = v.InferOutput<typeof answerSchema>;
export type Session = v.InferOutput<typeof sessionSchema>;
export type SessionLog = v.InferOutput<typeof sessionLogSchema>;
export type OpenSession = v.InferOutput<typeof openSessionSchema>;
export type RewardLimit = NonNullable<OpenSession['rewardLimit']>;
export type DailyCounts = v.InferOutput<typeof dailyCountsSchema>;
export type DailyPlay = v.InferOutput<typeof dailyPlaySchema>;
export type Ownership = v.InferOutput<typeof ownershipSchema>;
export type Explorer = v.InferOutput<typeof explorerSchema>;
export type SyncMarks = v.InferOutput<typeof syncMarksSchema>;
export type Account = v.InferOutput<typeof accountSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
export type Device = v.InferOutput<typeof deviceSchema>;

/** When and where a change happens. The engine reads no clock of its own. */
export interface UpdateContext {
  now: number;
  deviceId: string;
}

/** An item's first committed try, as reported by the round. */
export interface AnswerReport extends Omit<Answer, 'at'> {
  slip?: Omit<Slip, 'at' | 'attemptNumber'>;
  factKey?: string;
}
