import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { coin, gem } from '../assets/art/common';
import { formatCount } from '../engine/words';
import { palette, radii } from '../styles/theme';
import { AppText } from './AppText';
import { Picture } from './Picture';

export function CurrencyPill({ currency, amount }: { currency: 'coin' | 'gem'; amount: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={formatCount(amount, currency)} style={styles.pill}>
      <Picture source={currency === 'coin' ? coin : gem} size={26} />
      <AppText variant="heading" color={palette.ink} allowFontScaling={false}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 6,
    paddingRight: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.gold,
    backgroundColor: palette.cream,
  },
});
