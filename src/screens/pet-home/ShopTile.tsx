import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { ShopItem } from '../../data/shop';
import type { Explorer } from '../../engine/model';
import { getShortfall } from '../../engine/shop';
import { formatCount } from '../../engine/words';
import { spacing, useTheme } from '../../styles/theme';
import { ItemPicture } from './ItemPicture';
import { Price } from './Price';
import { ProgressMeter } from './ProgressMeter';
import { SECTIONS } from './sections';
import { Tile, TILE_ART_SIZE } from './Tile';

interface ShopTileProps {
  item: ShopItem;
  explorer: Explorer;
  onTryOn(): void;
  onToggle(): void;
}

export function ShopTile({ item, explorer, onTryOn, onToggle }: ShopTileProps): ReactNode {
  const theme = useTheme();
  const owned = explorer.ownership[item.id];
  const shortfall = getShortfall(explorer.profile, item);
  const priceLabel = `${item.name}, ${formatCount(item.price, item.currency)}`;
  const tileProps = {
    title: item.name,
    color: SECTIONS[item.category].color,
    art: <ItemPicture item={item} size={TILE_ART_SIZE} />,
  };

  if (owned) {
    return (
      <Tile
        {...tileProps}
        label={`${item.name}, owned, ${owned.equipped ? 'take off' : 'put on'}`}
        isChecked={owned.equipped}
        soundEffect={owned.equipped ? 'undo' : 'pop'}
        onPress={onToggle}
      >
        <AppText variant="label" color={theme.rightText} style={styles.ownedLabel}>
          Owned
        </AppText>
      </Tile>
    );
  }

  if (shortfall === 0) {
    return (
      <Tile {...tileProps} label={priceLabel} soundEffect="whoosh" onPress={onTryOn}>
        <Price item={item} />
      </Tile>
    );
  }

  // The tile is disabled, but its picture still previews the item so that a child can pick what to save for.
  const previewButton = (
    <Touchable
      label={`Try on ${item.name}`}
      soundEffect="whoosh"
      style={styles.previewButton}
      onPress={onTryOn}
    >
      <Icon name="eye" color={theme.mutedText} size={18} />
    </Touchable>
  );
  return (
    <Tile
      {...tileProps}
      label={`${priceLabel}, need ${shortfall} more`}
      disabled
      isFaded
      overlay={previewButton}
      onPress={onTryOn}
    >
      <Price item={item} />
      <ProgressMeter fraction={1 - shortfall / item.price} />
      <AppText variant="caption" isCentered>{`Need ${shortfall} more`}</AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  ownedLabel: { lineHeight: 25 },
  previewButton: {
    position: 'absolute',
    top: spacing.small,
    left: 10,
    right: 10,
    height: TILE_ART_SIZE + spacing.small,
    alignItems: 'flex-end',
  },
});
