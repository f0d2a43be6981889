import type { ReactNode } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { Picture } from '../../components/Picture';
import type { ShopItem } from '../../data/shop';
import { CURRENCY_PICTURES } from './pictures';

interface PriceProps extends Pick<TextProps, 'maxFontSizeMultiplier'> {
  item: ShopItem;
}

export function Price({ item, ...textProps }: PriceProps): ReactNode {
  return (
    <View style={styles.price}>
      <Picture source={CURRENCY_PICTURES[item.currency]} size={22} />
      <AppText variant="heading" {...textProps}>
        {item.price}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ price: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
