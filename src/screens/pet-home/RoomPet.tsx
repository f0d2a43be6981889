import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { napBasket } from '../../assets/art/pet-home';
import { Pet } from '../../components/pet/Pet';
import { Picture } from '../../components/Picture';
import { Touchable } from '../../components/Touchable';
import { PET_NAMES, type PetAppearance, type PetMood } from '../../data/pets';
import { SHOP_ITEMS } from '../../data/shop';
import { formatList } from '../../engine/words';
import { Hearts } from './Hearts';
import { getFrameStyle, type Frame } from './roomLayout';
import type { PetReaction } from './usePetReaction';

const STANDING_FRAME: Frame = [115, 102, 130, 156];
const NAPPING_FRAME: Frame = [115, 110, 130, 156];
const BASKET_FRAME: Frame = [105, 198, 150, 70];
const IDLE_DURATIONS_MS = { idle: 7000, thinking: 1400 };

/** Alternates between looking ahead and a short glance aside while `isActive`. */
function useIdleMood(isActive: boolean): PetMood {
  const [mood, setMood] = useState<keyof typeof IDLE_DURATIONS_MS>('idle');
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setMood(mood === 'idle' ? 'thinking' : 'idle'), IDLE_DURATIONS_MS[mood]);
    return () => clearTimeout(timer);
  }, [isActive, mood]);
  return mood;
}

function describePet({ petId, hatId, outfitId }: PetAppearance, isNapping: boolean): string {
  const itemNames = SHOP_ITEMS.filter(({ id }) => id === hatId || id === outfitId).map(({ name }) => name);
  const clothing = itemNames.length > 0 ? `, wearing ${formatList(itemNames)}` : '';
  return `${PET_NAMES[petId]}${clothing}${isNapping ? ', napping' : ''}`;
}

interface RoomPetProps {
  appearance: PetAppearance;
  scale: number;
  reaction: PetReaction | null;
  isNapping: boolean;
  onPress(): void;
}

export function RoomPet({ appearance, scale, reaction, isNapping, onPress }: RoomPetProps): ReactNode {
  const isActive = useIsFocused() && !isNapping;
  const idleMood = useIdleMood(isActive);
  const mood = isNapping ? 'asleep' : (reaction?.mood ?? idleMood);
  const frameStyle = getFrameStyle(isNapping ? NAPPING_FRAME : STANDING_FRAME, scale);
  return (
    <>
      <Touchable
        label={describePet(appearance, isNapping)}
        soundEffect="pop"
        style={frameStyle}
        onPress={onPress}
      >
        <View style={styles.shadow} />
        <Pet appearance={appearance} width={frameStyle.width} mood={mood} isStill={!isActive} />
        {mood === 'cheering' && <Hearts key={reaction?.sequenceNumber} />}
      </Touchable>
      {isNapping && (
        <View style={[getFrameStyle(BASKET_FRAME, scale), styles.basket]}>
          <Picture source={napBasket} style={StyleSheet.absoluteFill} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    left: '22%',
    bottom: 0,
    width: '56%',
    height: '9%',
    borderRadius: '50%',
    backgroundColor: 'rgba(34, 17, 68, 0.18)',
  },
  basket: { pointerEvents: 'none' },
});
