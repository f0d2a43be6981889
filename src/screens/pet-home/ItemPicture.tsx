import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as furniture from '../../assets/art/furniture';
import * as hats from '../../assets/art/hats';
import * as outfits from '../../assets/art/outfits';
import * as thumbnails from '../../assets/art/thumbnails';
import { BODY_CELL_COUNT, SpriteCell } from '../../components/pet/Pet';
import { Picture } from '../../components/Picture';
import type { ShopItem, ShopItemId } from '../../data/shop';
import { getFrameStyle, type Frame } from './roomLayout';

const ITEM_SOURCES: Record<ShopItemId, number> = { ...hats, ...outfits, ...furniture, ...thumbnails };

// The frames position each kind of art in a square of THUMBNAIL_SIZE units.
const THUMBNAIL_SIZE = 128;
const HAT_FRAME: Frame = [-3, 9, 134, 86];
const OUTFIT_FRAME: Frame = [-31, -106, 190, 228];
const FURNITURE_FRAME: Frame = [12, 12, 104, 104];

export function ItemPicture({ item, size }: { item: ShopItem; size: number }): ReactNode {
  const source = ITEM_SOURCES[item.id];
  const scale = size / THUMBNAIL_SIZE;
  const outfitStyle = getFrameStyle(OUTFIT_FRAME, scale);
  return (
    <View style={[styles.square, { width: size, height: size }]}>
      {item.category === 'hat' && (
        <>
          <Picture source={thumbnails.hatStand} size={size} />
          <Picture source={source} style={getFrameStyle(HAT_FRAME, scale)} />
        </>
      )}
      {item.category === 'outfit' && (
        <>
          <Picture source={thumbnails.hanger} size={size} />
          <View style={outfitStyle}>
            <SpriteCell sheet={source} cellCount={BODY_CELL_COUNT} cellIndex={0} width={outfitStyle.width} />
          </View>
        </>
      )}
      {item.category === 'wallpaper' && (
        <Picture source={source} size={size} style={{ borderRadius: size / 2 }} />
      )}
      {item.category === 'furniture' && (
        <Picture source={source} style={getFrameStyle(FURNITURE_FRAME, scale)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ square: { overflow: 'hidden' } });
