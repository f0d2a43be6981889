import { createRange } from '../../src/engine/arrays';
import { updateProfile } from '../../src/engine/explorer';
import { createRandom } from '../../src/engine/random';
import { practiceDaily } from './dailyPractice';
import { DAY_MS, repeatAnswer, SimulatedChild, type SimulatedAnswer } from './simulatedChild';

/** A place-value miss in which the child reverses the digits of `target`. */
export function createSwappedDigitsAnswer(target: number): SimulatedAnswer {
  return {
    correct: false,
    slip: {
      slipId: 'digits-swapped',
      question: `Build ${target}.`,
      childAnswer: [...String(target)].reverse().join(''),
      correctAnswer: String(target),
    },
  };
}

function playTimesTable(child: SimulatedChild, factor: number, missedFactors: number[]): void {
  child.playRound(
    'times-tables',
    createRange(10, 1).map((other) => ({
      correct: !missedFactors.includes(other),
      factKey: `${factor}x${other}`,
    })),
  );
}

/** Fills every dashboard section: an uneven week, shaky facts, a pinned focus area and a repeated slip. */
function createEldestChild(): SimulatedChild {
  const child = new SimulatedChild('Zoë', 'unicorn', Date.now() - 18 * DAY_MS);
  practiceDaily(child, { dayCount: 15, roundsPerDay: 5, accuracyPercent: 86 }, createRandom(1));
  child.now = Date.now() - 2 * DAY_MS;
  for (const factor of [1, 2, 10, 5]) playTimesTable(child, factor, []);
  playTimesTable(child, 3, [7, 8]);
  playTimesTable(child, 4, [6, 7, 9]);
  child.now = Date.now() - DAY_MS;
  child.applyUpdate((explorer, { now }) => updateProfile(explorer, { pinnedSkillId: 'fractions' }, now));
  child.playRound('fractions', [...repeatAnswer(false, 4), ...repeatAnswer(true, 6)]);
  child.playRound('place-value', [...[24, 61, 47].map(createSwappedDigitsAnswer), ...repeatAnswer(true, 7)]);
  return child;
}

/** A regular player, a child with the longest nickname who has never played, and a beginner. */
export function createSiblings(): SimulatedChild[] {
  const beginner = new SimulatedChild('Mo', 'fox', Date.now() - DAY_MS);
  beginner.playRound('place-value', [...repeatAnswer(true, 8), ...repeatAnswer(false, 2)]);
  return [
    createEldestChild(),
    new SimulatedChild('Maximiliana-Wilhelma', 'dragon', Date.now() - 2 * DAY_MS),
    beginner,
  ];
}
