import type { Clock } from './clock';
import type { Haptics } from './haptics';
import type { Network } from './network';
import type { SecureStorage } from './secureStorage';
import type { Sound } from './sound';
import type { Speech } from './speech';
import type { KeyValueStorage } from './storage/records';

/** Everything outside the JavaScript runtime. An entry point builds one and hands it to App. */
export interface Services {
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
