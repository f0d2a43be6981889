import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

const FRAME_INTERVAL_MS = 50;

setUpTests();

beforeAll(async () => {
  // Reanimated creates its frame-callback registry in a real timer that it schedules on import.
  await new Promise((resolve) => setTimeout(resolve, 20));
  jest.useFakeTimers();
  global.requestAnimationFrame = (callback) =>
    Number(setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS));
  global.cancelAnimationFrame = (frameId) => clearTimeout(frameId);
});

// Fake timers reorder zero-delay timeouts, but the UI thread runs worklets in the order they were scheduled.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnUI: (worklet, ...parameters) => setTimeout(worklet, 1, ...parameters),
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => ({
  randomUUID: () => crypto.randomUUID(),
  getRandomValues: (array) => array.fill(1),
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(async () => {}) })),
}));

let consoleError: jest.SpyInstance;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});
afterEach(() => {
  const { calls } = consoleError.mock;
  consoleError.mockRestore();
  expect(calls.map(([message]) => message)).toEqual([]);
});
