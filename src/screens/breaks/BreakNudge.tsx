import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { Pet } from '../../components/pet/Pet';
import { useNarration } from '../../components/useNarration';
import { PET_NAMES } from '../../data/pets';
import { convertToSpeech } from '../../engine/words';
import { usePetAppearance } from '../../store/hooks';
import type { RootNavigation } from '../routes';

export function BreakNudge({ minutes, onDismiss }: { minutes: number; onDismiss(): void }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const pet = usePetAppearance();
  const message = `You have played for ${minutes} minutes today. ${PET_NAMES[pet.petId]} is getting sleepy. How about a stretch?`;
  useNarration(convertToSpeech(message));
  const takeBreak = (): void => navigation.popTo('Tabs', { screen: 'PetHome', params: { isNapping: true } });
  return (
    <Dialog
      title="Time for a break?"
      message={message}
      illustration={<Pet appearance={pet} width={120} mood="asleep" />}
      actions={[
        { label: 'Take a break', icon: 'moon', variant: 'primary', onPress: takeBreak },
        { label: 'Keep going', icon: 'play', variant: 'neutral', onPress: onDismiss },
      ]}
      onDismiss={onDismiss}
    />
  );
}
