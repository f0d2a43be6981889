import { useSyncExternalStore, type ReactNode } from 'react';
import { useServices } from '../services/ServicesContext';
import { IconButton } from './IconButton';

/** Repeats `spokenText`. Renders nothing when speech is unavailable or turned off. */
export function SpeakerButton({ spokenText }: { spokenText: string }): ReactNode {
  const { speech } = useServices();
  const isAvailable = useSyncExternalStore(speech.subscribe, speech.isAvailable);
  if (!isAvailable) return null;
  return (
    <IconButton
      label="Hear it again"
      icon="volume-high"
      variant="primary"
      soundEffect={null}
      onPress={() => void speech.speakText(spokenText)}
    />
  );
}
