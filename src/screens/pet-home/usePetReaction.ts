import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { convertToSpeech } from '../../engine/words';
import { useServices } from '../../services/ServicesContext';

const DURATIONS_MS = { cheering: 1800, thinking: 4000 };

export interface PetReaction {
  /** Differs between consecutive reactions, so that a repeated one restarts its animation. */
  sequenceNumber: number;
  mood: keyof typeof DURATIONS_MS;
  message?: string;
}

type StartReaction = (mood: PetReaction['mood'], message?: string) => void;

/** Holds the pet's current reaction, which is spoken and then expires. */
export function usePetReaction(): [PetReaction | null, StartReaction] {
  const { speech } = useServices();
  const [reaction, setReaction] = useState<PetReaction | null>(null);

  useEffect(() => {
    if (!reaction) return undefined;
    const timer = setTimeout(() => setReaction(null), DURATIONS_MS[reaction.mood]);
    return () => clearTimeout(timer);
  }, [reaction]);

  const startReaction: StartReaction = (mood, message) => {
    setReaction((previous) => ({ sequenceNumber: (previous?.sequenceNumber ?? 0) + 1, mood, message }));
    if (!message) return;
    if (speech.isAvailable()) void speech.speakText(convertToSpeech(message));
    else AccessibilityInfo.announceForAccessibility(message);
  };
  return [reaction, startReaction];
}
