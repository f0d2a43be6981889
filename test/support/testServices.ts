import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import type { Services } from '../../src/services/types';

export function createTestServices(overrides: Partial<Services> = {}): Services {
  let nextSeed = 1;
  return {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    clock: { getTime: () => Date.now(), getMonotonicTime: () => Date.now() },
    speech: {
      isAvailable: () => true,
      subscribe: () => () => {},
      setEnabled: jest.fn(),
      speakText: jest.fn(async () => {}),
      stopSpeaking: jest.fn(),
    },
    sound: {
      playEffect: jest.fn(),
      setEffectsEnabled: jest.fn(),
      setMusicPlaying: jest.fn(),
      setMusicDucked: jest.fn(),
    },
    haptics: { playTick: jest.fn() },
    network: { isOnline: async () => true, subscribe: () => () => {} },
    createId: () => crypto.randomUUID(),
    createSeed: () => nextSeed++,
    resolveVideoSource: (videoUrl) => videoUrl,
    signInProviders: [],
    loadCloud: jest.fn(() => Promise.reject(new Error('loadCloud has no override in this test'))),
    ...overrides,
  };
}
