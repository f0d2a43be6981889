import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { ignoreFailure } from './ignoreFailure';

export interface Speech {
  /** True when the voice setting is on and the device has reported a voice. */
  isAvailable(): boolean;
  /** Calls `listener` when `isAvailable()` may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  setEnabled(isEnabled: boolean): void;
  /** Replaces the current utterance. Resolves when it ends, fails or times out; never rejects. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): void;
}

const SPEECH_RATE = 0.92;
const BASE_TIMEOUT_MS = 2000;
const TIMEOUT_MS_PER_CHARACTER = 100;
const VOICE_QUERY_TIMEOUT_MS = 5000;

export function createSpeech(onSpeakingChange: (isSpeaking: boolean) => void): Speech {
  const listeners = new Set<() => void>();
  let isEnabled = false;
  let hasVoice = false;
  let isQueryingVoices = false;
  let latestUtteranceId = 0;

  const isAvailable = (): boolean => isEnabled && hasVoice;
  const notifyListeners = (): void => listeners.forEach((listener) => listener());

  // The query can hang or answer late. A late answer still applies; the timeout only permits a new query.
  async function queryVoices(): Promise<void> {
    if (!isEnabled || hasVoice || isQueryingVoices) return;
    isQueryingVoices = true;
    const applyVoices = async (): Promise<void> => {
      if ((await getAvailableVoicesAsync()).length === 0) return;
      hasVoice = true;
      notifyListeners();
    };
    await ignoreFailure(() => pTimeout(applyVoices(), { milliseconds: VOICE_QUERY_TIMEOUT_MS }));
    isQueryingVoices = false;
  }

  async function playUtterance(text: string, utteranceId: number): Promise<void> {
    await stop();
    if (utteranceId !== latestUtteranceId) return;
    await new Promise<void>((resolve, reject) => {
      const language = Platform.OS === 'android' ? 'en' : 'en-US';
      speak(text, { language, rate: SPEECH_RATE, onDone: resolve, onStopped: resolve, onError: reject });
    });
  }

  return {
    isAvailable,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setEnabled: (value) => {
      isEnabled = value;
      notifyListeners();
      void queryVoices();
    },
    speakText: async (text) => {
      void queryVoices();
      if (!isAvailable()) return;
      const utteranceId = ++latestUtteranceId;
      const milliseconds = BASE_TIMEOUT_MS + text.length * TIMEOUT_MS_PER_CHARACTER;
      onSpeakingChange(true);
      await ignoreFailure(() => pTimeout(playUtterance(text, utteranceId), { milliseconds }));
      if (utteranceId === latestUtteranceId) onSpeakingChange(false);
    },
    stopSpeaking: () => {
      if (!hasVoice) return;
      latestUtteranceId++;
      onSpeakingChange(false);
      void ignoreFailure(stop);
    },
  };
}
