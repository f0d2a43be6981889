import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { ignoreFailure } from './ignoreFailure';

export interface Haptics {
  playTick(): void;
}

export const deviceHaptics: Haptics = {
  playTick: () => void ignoreFailure(() => impactAsync(ImpactFeedbackStyle.Light)),
};
