import type { Clock } from './clock';
import type { Cloud } from './cloud/types';
import type { Haptics } from './haptics';
import type { Network } from './network';
import type { SecureStorage } from './secureStorage';
import type { SignInProvider } from './signIn/types';
import type { Sound } from './sound';
import type { Speech } from './speech';
import type { KeyValueStorage } from './storage/records';

/** All that a guest needs. */
export interface LocalServices {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  clock: Clock;
  speech: Speech;
  sound: Sound;
  haptics: Haptics;
  network: Network;
  createId(): string;
  createSeed(): number;
  /** Maps a catalogue address to the URI or asset id that the video player opens. */
  resolveVideoSource(videoUrl: string): string | number;
}

export interface AccountServices {
  /** Only the providers that are configured and exist on this platform. */
  signInProviders: SignInProvider[];
  /** Loads Firebase on the first call. Never called for a guest. */
  loadCloud(): Promise<Cloud>;
}

/** Everything outside the JavaScript runtime. An entry point builds one and hands it to App. */
export type Services = LocalServices & AccountServices;
