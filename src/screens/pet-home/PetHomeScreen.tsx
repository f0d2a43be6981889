import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { ShopItem } from '../../data/shop';
import { useAppDispatch } from '../../store/hooks';
import { claimDueBadges } from '../../store/petHomeThunks';
import type { TabScreenProps } from '../routes';
import { useFocusedExplorer } from '../useFocusedExplorer';
import { PetHome } from './PetHome';

export default function PetHomeScreen({ navigation, route }: TabScreenProps<'PetHome'>): ReactNode {
  const dispatch = useAppDispatch();
  const explorer = useFocusedExplorer();
  const isFocused = useIsFocused();
  const [triedItem, setTriedItem] = useState<ShopItem | null>(null);
  const isNapping = route.params?.isNapping ?? false;

  const wakePet = (): void => {
    if (isNapping) navigation.setParams({ isNapping: false });
  };
  const handleBlur = useEffectEvent(() => {
    wakePet();
    setTriedItem(null);
  });
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  // Progress from another device, or from a session that a restart closed, can leave badges due.
  useEffect(() => {
    if (isFocused) dispatch(claimDueBadges());
  }, [dispatch, isFocused]);

  if (!explorer) return null;
  return (
    <PetHome
      explorer={explorer}
      isNapping={isNapping}
      triedItem={triedItem}
      onTriedItemChange={setTriedItem}
      onWake={wakePet}
    />
  );
}
