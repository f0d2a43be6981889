import { SKILLS } from './skills';

// Columns: id, name, goal, target. An id is stored in Profile.badgeIds and names the badge's art, so it never changes.
const BADGE_ROWS = [
  ['firstSteps', 'First Steps', 'Try 10 questions in the island games.', 10],
  ['bullseye', 'Bullseye', 'Get all 10 right and win a gem.', 1],
  ['bounceBack', 'Bounce Back', 'After 2 tricky ones, get 3 right in a row.', 1],
  ['risingStar', 'Rising Star', 'Win 3 stars in a skill.', 1],
  ['mathMagician', 'Math Magician', 'Get 10 right in one Speed Trick practice.', 10],
  ['slowAndSteady', 'Slow and Steady', 'Try 50 questions in one skill.', 50],
  ['hundredClub', 'Hundred Club', 'Get 100 right in the island games.', 100],
  ['greatMemory', 'Great Memory', 'Pass a review.', 1],
  ['islandHopper', 'Island Hopper', 'Open a new island.', 1],
  ['mountainClimber', 'Peak Climber', 'Stick with a tricky skill until it has 3 stars.', 1],
  ['brainPower', 'Brain Power', 'Win 3 stars in 10 skills.', 10],
  ['champion', 'Champion', 'Win 3 stars in every skill.', SKILLS.length],
] as const;

export type BadgeId = (typeof BADGE_ROWS)[number][0];

export interface Badge {
  id: BadgeId;
  name: string;
  /** How to earn the badge, in a child's words. */
  goal: string;
  /** The progress value at which the badge is earned. */
  target: number;
}

export const BADGES: readonly Badge[] = BADGE_ROWS.map(([id, name, goal, target]) => ({
  id,
  name,
  goal,
  target,
}));
