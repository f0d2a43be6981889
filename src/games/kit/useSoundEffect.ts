import type { SoundEffect } from '../../assets/sounds';
import { useServices } from '../../services/ServicesContext';

/** Returns the function that plays an effect. The round itself plays `right` and `miss`. */
export function useSoundEffect(): (effect: SoundEffect) => void {
  return useServices().sound.playEffect;
}
