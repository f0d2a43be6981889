import type { SkillId } from '../../src/data/skills';
import { createRange, getElement } from '../../src/engine/arrays';
import { formatLocalDate } from '../../src/engine/dates';
import type { Random } from '../../src/engine/random';
import { listRecommendations } from '../../src/engine/recommendations';
import { ROUND_ITEM_COUNT } from '../../src/engine/sessions';
import { DAY_MS, type SimulatedAnswer, type SimulatedChild } from './simulatedChild';

export interface PracticeHabit {
  dayCount: number;
  roundsPerDay: number;
  accuracyPercent: number;
}

function simulateAnswer(skillId: SkillId | null, accuracyPercent: number, random: Random): SimulatedAnswer {
  const correct = random.pickInteger(1, 100) <= accuracyPercent;
  if (skillId !== 'times-tables') return correct;
  return { correct, factKey: `${random.pickInteger(1, 10)}x${random.pickInteger(1, 10)}` };
}

/** Follows the app's own recommendations every day. */
export function practiceDaily(child: SimulatedChild, habit: PracticeHabit, random: Random): void {
  const startTime = child.now;
  for (const dayIndex of createRange(habit.dayCount)) {
    child.now = startTime + dayIndex * DAY_MS;
    for (let roundIndex = 0; roundIndex < habit.roundsPerDay; roundIndex++) {
      const choice = getElement(
        listRecommendations(child.explorer, formatLocalDate(child.now)),
        roundIndex % 2,
      );
      const activity =
        choice.reason === 'trick'
          ? { skillId: null, trickId: choice.trickId }
          : { skillId: choice.skillId, trickId: null };
      child.playSession(
        activity,
        createRange(ROUND_ITEM_COUNT).map(() =>
          simulateAnswer(activity.skillId, habit.accuracyPercent, random),
        ),
      );
    }
  }
}
