import { BADGES, type Badge, type BadgeId } from '../data/badges';
import { sumValues } from './arrays';
import type { Explorer, SkillProgress } from './model';
import { countMasteredSkills } from './unlocks';

/** Two misses and then three right answers, as digits of `recentResults`. */
const RECOVERY_PATTERN = '00111';
const HARD_SKILL_MISS_COUNT = 10;

function listSkills(explorer: Explorer): SkillProgress[] {
  return Object.values(explorer.skillProgress);
}

function hasRecovered({ recentResults }: SkillProgress): boolean {
  return recentResults.map(Number).join('').includes(RECOVERY_PATTERN);
}

function isMasteredDespiteMisses({ mastered, attempts, correct }: SkillProgress): boolean {
  return mastered && attempts - correct >= HARD_SKILL_MISS_COUNT;
}

function getBestTrickScore({ recentSessions }: Explorer): number {
  const trickSessions = recentSessions.filter(({ mode }) => mode === 'trick');
  return Math.max(0, ...trickSessions.map(({ correctCount }) => correctCount));
}

// No measure reads a date, so a day off never costs progress.
const PROGRESS_MEASURES: Record<BadgeId, (explorer: Explorer) => number> = {
  firstSteps: (explorer) => sumValues(listSkills(explorer).map(({ attempts }) => attempts)),
  bullseye: ({ profile }) => sumValues(Object.values(profile.earningsByDevice).map(({ gems }) => gems)),
  bounceBack: (explorer) => listSkills(explorer).filter(hasRecovered).length,
  risingStar: countMasteredSkills,
  mathMagician: getBestTrickScore,
  slowAndSteady: (explorer) => Math.max(0, ...listSkills(explorer).map(({ attempts }) => attempts)),
  hundredClub: (explorer) => sumValues(listSkills(explorer).map(({ correct }) => correct)),
  greatMemory: (explorer) => listSkills(explorer).filter(({ reviewStage }) => reviewStage > 1).length,
  islandHopper: ({ profile }) => profile.openChapterIds.length - 1,
  mountainClimber: (explorer) => listSkills(explorer).filter(isMasteredDespiteMisses).length,
  brainPower: countMasteredSkills,
  champion: countMasteredSkills,
};

export function getBadgeProgress(explorer: Explorer, badge: Badge): number {
  return PROGRESS_MEASURES[badge.id](explorer);
}

/** Returns the badges that are earned and not stored yet. None is due while a session is open. */
export function listDueBadges(explorer: Explorer): Badge[] {
  if (explorer.openSession) return [];
  return BADGES.filter(
    (badge) =>
      !explorer.profile.badgeIds.includes(badge.id) && getBadgeProgress(explorer, badge) >= badge.target,
  );
}

/** Appends the due badges to `profile.badgeIds`. Never removes one. */
export function awardBadges(explorer: Explorer): Explorer {
  const dueIds = listDueBadges(explorer).map(({ id }) => id);
  if (dueIds.length === 0) return explorer;
  return {
    ...explorer,
    profile: { ...explorer.profile, badgeIds: [...explorer.profile.badgeIds, ...dueIds] },
  };
}
