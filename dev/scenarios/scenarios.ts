import type { PetId } from '../../src/data/pets';
import { SKILL_IDS } from '../../src/data/skills';
import { createRandom } from '../../src/engine/random';
import { practiceDaily, type PracticeHabit } from './dailyPractice';
import { furnishHome } from './livedInHome';
import { playRecentSlips } from './recentSlips';
import { createSiblings } from './siblings';
import { DAY_MS, repeatAnswer, SimulatedChild } from './simulatedChild';

export interface ScenarioOptions {
  /** The level of every skill in `all-open`. */
  level: number;
}

/** Opens every island by mastering it, then fails the reviews so that each skill pays again. */
function createAllOpen({ level }: ScenarioOptions): SimulatedChild[] {
  const child = new SimulatedChild('Mo', 'fox', Date.now() - 6 * DAY_MS);
  for (const skillId of SKILL_IDS) child.masterSkill(skillId);
  child.now += 3 * DAY_MS;
  for (const skillId of SKILL_IDS) {
    child.playRound(skillId, repeatAnswer(false, 10));
    child.reachLevel(skillId, level);
  }
  return [child];
}

function createRegularPlayer(nickname: string, petId: PetId, habit: PracticeHabit): SimulatedChild {
  const child = new SimulatedChild(nickname, petId, Date.now() - habit.dayCount * DAY_MS);
  practiceDaily(child, habit, createRandom(habit.accuracyPercent));
  playRecentSlips(child);
  furnishHome(child);
  return child;
}

const THREE_YEARS = { dayCount: 1096, roundsPerDay: 10 };

export const SCENARIOS: Record<string, (options: ScenarioOptions) => SimulatedChild[]> = {
  'first-launch': () => [],
  'new-explorer': () => [new SimulatedChild('Mo', 'fox', Date.now())],
  'all-open': createAllOpen,
  siblings: createSiblings,
  'one-month': () => [
    createRegularPlayer('Mo', 'fox', { dayCount: 30, roundsPerDay: 6, accuracyPercent: 78 }),
  ],
  'three-years': () => [
    createRegularPlayer('Mo', 'fox', { ...THREE_YEARS, accuracyPercent: 78 }),
    createRegularPlayer('Zoë', 'unicorn', { ...THREE_YEARS, accuracyPercent: 90 }),
    createRegularPlayer('Kai', 'dragon', { ...THREE_YEARS, accuracyPercent: 68 }),
    createRegularPlayer('Bo', 'panda', { ...THREE_YEARS, accuracyPercent: 84 }),
  ],
};
