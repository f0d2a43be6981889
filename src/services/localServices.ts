import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { systemClock } from './clock';
import { deviceHaptics } from './haptics';
import { deviceNetwork } from './network';
import { deviceSecureStorage } from './secureStorage';
import { createSound } from './sound';
import { createSpeech } from './speech';
import type { LocalServices } from './types';

export function createLocalServices(): LocalServices {
  const sound = createSound();
  return {
    storage: AsyncStorage,
    secureStorage: deviceSecureStorage,
    clock: systemClock,
    speech: createSpeech(sound.setMusicDucked),
    sound,
    haptics: deviceHaptics,
    network: deviceNetwork,
    createId: () => randomUUID(),
    createSeed: () => getRandomValues(new Int32Array(1))[0] ?? 0,
    resolveVideoSource: (videoUrl) => videoUrl,
  };
}
