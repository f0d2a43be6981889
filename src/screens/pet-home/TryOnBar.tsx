import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sparkles } from '../../assets/art/common';
import { AnimatedView } from '../../components/AnimatedView';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Picture } from '../../components/Picture';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ShopItem } from '../../data/shop';
import type { Explorer } from '../../engine/model';
import { getShortfall } from '../../engine/shop';
import { spacing, touchSizes } from '../../styles/theme';
import { ItemPicture } from './ItemPicture';
import { Price } from './Price';

const CONFIRMATION_MS = 2600;
/** Keeps the bar as high as the tabs that it replaces, so that the grid does not move under a finger. */
const MAX_BAR_FONT_SCALE = 1.3;

interface TryOnBarProps {
  item: ShopItem;
  explorer: Explorer;
  onBuy(): void;
  onClose(): void;
}

/** Holds no control, so the second tap of a double tap on Buy does nothing. */
function PurchaseConfirmation({ item, onClose }: Pick<TryOnBarProps, 'item' | 'onClose'>): ReactNode {
  const handleTimeout = useEffectEvent(onClose);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <AnimatedView animation="popIn" style={styles.bar}>
      <ItemPicture item={item} size={52} />
      <AppText variant="title">It’s yours!</AppText>
      <Picture source={sparkles} size={36} />
    </AnimatedView>
  );
}

export function TryOnBar({ item, explorer, onBuy, onClose }: TryOnBarProps): ReactNode {
  useAnnouncement(`Trying on ${item.name}. The Buy button is above the shop.`);
  if (explorer.ownership[item.id]) return <PurchaseConfirmation item={item} onClose={onClose} />;
  const isAffordable = getShortfall(explorer.profile, item) === 0;
  return (
    <View style={styles.bar}>
      <IconButton label="Not now" icon="close" soundEffect="undo" onPress={onClose} />
      <View style={styles.summary}>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {item.name}
        </AppText>
        <Price item={item} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
      </View>
      <Button
        label="Buy"
        icon={isAffordable ? 'bag-check' : 'lock-closed'}
        variant={isAffordable ? 'accent' : 'neutral'}
        disabled={!isAffordable}
        soundEffect="fanfare"
        style={styles.buyButton}
        onPress={onBuy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: touchSizes.main,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  summary: { flex: 1 },
  buyButton: { minWidth: 150, paddingHorizontal: spacing.large },
});
