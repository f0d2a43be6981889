import { cherries, crab, frog, kangaroo, ladybug, octopus, rabbit } from '../../assets/art/tricks';
import type { TrickId } from '../../data/tricks';

interface TrickCardContent {
  hue: string;
  /** The picture's background, which stays light in dark mode. */
  tint: string;
  picture: number;
  /** Identifies the trick to a child who cannot read its title. */
  symbol: string;
  tagline: string;
}

// prettier-ignore
export const TRICK_CARDS: Record<TrickId, TrickCardContent> = {
  'plus-9': { hue: '#FF9800', tint: '#FFE3B8', picture: kangaroo, symbol: '+9', tagline: 'Add 10, go back 1' },
  'plus-8': { hue: '#00BCD4', tint: '#C2EFF5', picture: rabbit, symbol: '+8', tagline: 'Add 10, go back 2' },
  'minus-9': { hue: '#3B82F6', tint: '#CFE1FD', picture: crab, symbol: '−9', tagline: 'Take 10, give 1' },
  'minus-8': { hue: '#9C5BE8', tint: '#E6D6FA', picture: octopus, symbol: '−8', tagline: 'Take 10, give 2' },
  doubles: { hue: '#EC4899', tint: '#FBD3E7', picture: cherries, symbol: '6+6', tagline: 'Pair them up' },
  'near-doubles': { hue: '#E5B400', tint: '#FAEDB5', picture: ladybug, symbol: '6+7', tagline: 'Double, then add 1' },
  'make-10': { hue: '#10B981', tint: '#C6EEE1', picture: frog, symbol: '8+5 = 10+3', tagline: 'Fill a ten, then add the rest' },
};
