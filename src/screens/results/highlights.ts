import { island, lightBulb, seedling, star, trophy } from '../../assets/art/common';
import { CHAPTERS } from '../../data/chapters';
import { PET_NAMES, type PetId } from '../../data/pets';
import type { RewardLimit } from '../../engine/model';
import { DAILY_COIN_CAP } from '../../engine/rewards';
import type { RoundSummary } from '../../engine/roundSummary';

export interface Highlight {
  title: string;
  message: string;
  art: { picture: number } | { petId: PetId };
  isCelebration: boolean;
}

const REWARD_LIMIT_TEXTS: Record<RewardLimit, [title: string, message: string]> = {
  mastered: ['You already know this one!', 'New skills, reviews and Speed Tricks earn coins.'],
  guessing: ['That was very fast!', 'Take a breath before each answer, and it earns a coin.'],
  'daily-cap': [
    'Your purse is full for today!',
    `You earned all ${DAILY_COIN_CAP} coins. More come tomorrow, and stars still count.`,
  ],
};

function createCelebration(title: string, message: string, picture: number): Highlight {
  return { title, message, art: { picture }, isCelebration: true };
}

function createNotice(title: string, message: string, picture: number): Highlight {
  return { title, message, art: { picture }, isCelebration: false };
}

function describeProgress({
  becameMastered,
  reviewResult,
  levelBefore,
  levelAfter,
}: RoundSummary): Highlight | null {
  if (becameMastered) return createCelebration('Skill mastered!', 'You earned all three stars.', trophy);
  if (reviewResult === 'passed')
    return createCelebration('Review passed!', 'You remembered it all this time.', trophy);
  if (reviewResult === 'failed')
    return createNotice(
      "Let's practice this again",
      'A little practice wins your third star back.',
      seedling,
    );
  if (levelAfter > levelBefore)
    return createCelebration('Level up!', 'You are ready for something new.', star);
  if (levelAfter < levelBefore)
    return createNotice('One step at a time', "Let's get stronger here, then climb again.", seedling);
  return null;
}

function describeMissingCoins({ rewardLimit, session }: RoundSummary): Highlight | null {
  if (rewardLimit) return createNotice(...REWARD_LIMIT_TEXTS[rewardLimit], lightBulb);
  if (session.coinsEarned > 0) return null;
  return createNotice(
    'Coins are waiting',
    'A right first try earns a coin. The light bulb gives free hints!',
    lightBulb,
  );
}

export function listHighlights(summary: RoundSummary): Highlight[] {
  const islands = CHAPTERS.filter(({ id }) => summary.newChapterIds.includes(id)).map(({ title }) =>
    createCelebration('A new island is open!', title, island),
  );
  const pets = summary.newPetIds.map((petId) => ({
    title: `${PET_NAMES[petId]} joined you!`,
    message: 'Say hello in Pet Home.',
    art: { petId },
    isCelebration: true,
  }));
  return [describeProgress(summary), ...islands, ...pets, describeMissingCoins(summary)].filter(
    (highlight) => highlight !== null,
  );
}
