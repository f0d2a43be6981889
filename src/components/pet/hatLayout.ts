import type { ImageStyle } from 'react-native';
import type { PetId } from '../../data/pets';

// Sizes and anchors are in the units of the 200 × 240 pet rig.
const RIG_WIDTH = 200;
const HAT_WIDTH = 140;
const HAT_HEIGHT = 90;

/** `x` and `y` locate the center of the hat image. */
const HAT_ANCHORS: Record<PetId, { x: number; y: number; scale: number; degrees: number }> = {
  kitty: { x: 100, y: 42, scale: 0.9, degrees: 0 },
  puppy: { x: 97, y: 41, scale: 1, degrees: -4 },
  bunny: { x: 100, y: 44, scale: 0.86, degrees: 0 },
  bear: { x: 100, y: 41, scale: 0.92, degrees: 0 },
  fox: { x: 100, y: 42, scale: 0.9, degrees: 0 },
  panda: { x: 100, y: 41, scale: 0.92, degrees: 0 },
  // Tilted over one ear, which leaves the horn visible.
  unicorn: { x: 56, y: 51, scale: 0.72, degrees: -32 },
  dragon: { x: 100, y: 42, scale: 0.9, degrees: 0 },
};

export function getHatStyle(petId: PetId, petWidth: number): ImageStyle {
  const { x, y, scale, degrees } = HAT_ANCHORS[petId];
  const unit = petWidth / RIG_WIDTH;
  return {
    position: 'absolute',
    left: (x - HAT_WIDTH / 2) * unit,
    top: (y - HAT_HEIGHT / 2) * unit,
    width: HAT_WIDTH * unit,
    height: HAT_HEIGHT * unit,
    transform: [{ rotate: `${degrees}deg` }, { scale }],
  };
}
