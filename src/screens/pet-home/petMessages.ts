import type { PetId } from '../../data/pets';
import type { ShopItem } from '../../data/shop';
import { getElement } from '../../engine/arrays';
import type { Profile } from '../../engine/model';
import { getShortfall } from '../../engine/shop';
import { formatCount } from '../../engine/words';

const GREETINGS: Record<PetId, string> = {
  kitty: 'Meow!',
  puppy: 'Woof, woof!',
  bunny: 'Hop, hop!',
  bear: 'Bear hug!',
  fox: 'Yip, yip!',
  panda: 'Panda cuddle!',
  unicorn: 'Sparkle time!',
  dragon: 'Tiny roar!',
};

const TAP_MESSAGES = [
  'That tickles!',
  'High five!',
  'I love exploring with you!',
  'Mistakes help us learn!',
  'Again, again!',
];

export function getTapMessage(petId: PetId, tapIndex: number): string {
  const messages = [GREETINGS[petId], ...TAP_MESSAGES];
  return getElement(messages, tapIndex % messages.length);
}

/** Returns null when `item` is affordable. */
export function getSavingMessage(profile: Profile, item: ShopItem): string | null {
  const shortfall = getShortfall(profile, item);
  if (shortfall === 0) return null;
  const goal = `We need ${formatCount(shortfall, `more ${item.currency}`)}.`;
  return item.currency === 'gem' ? `${goal} Get 10 out of 10 to win one!` : goal;
}
