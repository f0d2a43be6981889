import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { useIsForeground } from '../services/useIsForeground';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';

/** Applies the voice, sound and music settings to their services. */
export function useAudioSettings(isMusicAllowed: boolean): void {
  const { speech, sound } = useServices();
  const settings = useAppSelector(selectSettings);
  const isForeground = useIsForeground();
  const isMusicPlaying = settings.music && isForeground && isMusicAllowed;

  useEffect(() => speech.setEnabled(settings.voice), [speech, settings.voice]);
  useEffect(() => sound.setEffectsEnabled(settings.sound), [sound, settings.sound]);
  useEffect(() => sound.setMusicPlaying(isMusicPlaying), [sound, isMusicPlaying]);
}
