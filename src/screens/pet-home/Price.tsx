import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Picture } from '../../components/Picture';
import type { ShopItem } from '../../data/shop';
import { CURRENCY_PICTURES } from './pictures';

export function Price({ item }: { item: ShopItem }): ReactNode {
  return (
    <View style={styles.price}>
      <Picture source={CURRENCY_PICTURES[item.currency]} size={22} />
      <AppText variant="heading">{item.price}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ price: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
