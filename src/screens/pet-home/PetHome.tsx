import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Confetti } from '../../components/Confetti';
import { BADGES } from '../../data/badges';
import type { PetId } from '../../data/pets';
import { SHOP_ITEMS, type ShopItem } from '../../data/shop';
import type { Explorer } from '../../engine/model';
import { previewItem } from '../../engine/shop';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { buyItem, toggleItem } from '../../store/petHomeThunks';
import { changeProfile } from '../../store/profileThunks';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/theme';
import { BadgeTile } from './BadgeTile';
import { getSavingMessage, getTapMessage } from './petMessages';
import { PetTiles } from './PetTiles';
import { Room } from './Room';
import type { SectionId } from './sections';
import { SectionTabs } from './SectionTabs';
import { ShopTile } from './ShopTile';
import { TryOnBar } from './TryOnBar';
import { usePetReaction } from './usePetReaction';

interface PetHomeProps {
  explorer: Explorer;
  isNapping: boolean;
  triedItem: ShopItem | null;
  onTriedItemChange(item: ShopItem | null): void;
  onWake(): void;
}

export function PetHome({
  explorer,
  isNapping,
  triedItem,
  onTriedItemChange,
  onWake,
}: PetHomeProps): ReactNode {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [sectionId, setSectionId] = useState<SectionId>('hat');
  const [reaction, startReaction] = usePetReaction();
  const tapCountRef = useRef(0);
  const { profile, ownership } = explorer;
  const isTriedItemBought = triedItem !== null && triedItem.id in ownership;

  const showCheer = (message?: string): void => {
    onWake();
    haptics.playTick();
    startReaction('cheering', message);
  };
  const showExplanation = (message: string): void => {
    onWake();
    startReaction('thinking', message);
  };
  const handlePetPress = (): void => {
    showCheer(isNapping ? 'What a good nap!' : getTapMessage(profile.petId, tapCountRef.current));
    tapCountRef.current += 1;
  };
  const handleTryOn = (item: ShopItem): void => {
    onTriedItemChange(item);
    const savingMessage = getSavingMessage(profile, item);
    if (savingMessage) showExplanation(savingMessage);
    else showCheer();
  };
  const handleBuy = (item: ShopItem): void => {
    dispatch(buyItem(item.id));
    showCheer('I love it!');
  };
  const handleToggle = (item: ShopItem): void => {
    onTriedItemChange(null);
    dispatch(toggleItem(item.id));
  };
  const handleChoosePet = (petId: PetId): void => {
    if (petId !== profile.petId) dispatch(changeProfile(profile.id, { petId }));
    showCheer(getTapMessage(petId, 0));
  };

  return (
    <View style={styles.screen}>
      <Room
        explorer={triedItem ? previewItem(explorer, triedItem) : explorer}
        reaction={reaction}
        isNapping={isNapping}
        onPetPress={handlePetPress}
      />
      {/* Buy replaces the tabs instead of covering the grid, so a double tap on a tile cannot reach it. */}
      <View style={[styles.column, styles.toolbar]}>
        {triedItem ? (
          <TryOnBar
            item={triedItem}
            explorer={explorer}
            onBuy={() => handleBuy(triedItem)}
            onClose={() => onTriedItemChange(null)}
          />
        ) : (
          <SectionTabs selectedId={sectionId} onSelect={setSectionId} />
        )}
      </View>
      <ScrollView key={sectionId} contentContainerStyle={[styles.column, styles.grid]}>
        {SHOP_ITEMS.filter(({ category }) => category === sectionId).map((item) => (
          <ShopTile
            key={item.id}
            item={item}
            explorer={explorer}
            onTryOn={() => handleTryOn(item)}
            onToggle={() => handleToggle(item)}
          />
        ))}
        {sectionId === 'pets' && (
          <PetTiles explorer={explorer} onChoose={handleChoosePet} onExplain={showExplanation} />
        )}
        {sectionId === 'badges' &&
          BADGES.map((badge) => (
            <BadgeTile
              key={badge.id}
              badge={badge}
              explorer={explorer}
              onCelebrate={showCheer}
              onExplain={showExplanation}
            />
          ))}
      </ScrollView>
      {isTriedItemBought && <Confetti />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  toolbar: { padding: spacing.small, paddingBottom: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 4, paddingBottom: spacing.small },
});
