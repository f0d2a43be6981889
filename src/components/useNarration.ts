import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesContext';

interface NarrationOptions {
  /** A change restarts the narration even when the text is the same. */
  restartKey?: unknown;
  /** Called when the narration ends; at once when speech is unavailable. */
  onEnd?: () => void;
}

/** Speaks `spokenText` whenever it changes. Null, or unmounting, stops the speech. */
export function useNarration(spokenText: string | null, { restartKey, onEnd }: NarrationOptions = {}): void {
  const { speech } = useServices();
  const handleEnd = useEffectEvent(() => onEnd?.());
  useEffect(() => {
    if (spokenText === null) return undefined;
    let isCurrent = true;
    void speech.speakText(spokenText).then(() => isCurrent && handleEnd());
    return () => {
      isCurrent = false;
      speech.stopSpeaking();
    };
  }, [speech, spokenText, restartKey]);
}
