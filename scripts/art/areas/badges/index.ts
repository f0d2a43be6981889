import type { BadgeId } from '../../../../src/data/badges';
import type { ArtArea } from '../../svg';

const emoji: Record<BadgeId, string> = {
  firstSteps: '1f423',
  bullseye: '1f3af',
  bounceBack: '1f3c0',
  risingStar: '1f31f',
  mathMagician: '1fa84',
  slowAndSteady: '1f422',
  hundredClub: '1f4af',
  greatMemory: '1f418',
  islandHopper: '26f5',
  mountainClimber: '1f3d4-fe0f',
  brainPower: '1f9e0',
  champion: '1f3c5',
};

export const area: ArtArea = { emoji };
