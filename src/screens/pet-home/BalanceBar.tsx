import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { CurrencyPill } from '../../components/CurrencyPill';
import { PET_NAMES } from '../../data/pets';
import type { Profile } from '../../engine/model';
import { palette, radii, spacing } from '../../styles/theme';

export function BalanceBar({ profile }: { profile: Profile }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: insets.top + 4 }]}>
      <View style={styles.namePlate}>
        <AppText
          variant="heading"
          role="heading"
          color={palette.ink}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {`${PET_NAMES[profile.petId]}’s Home`}
        </AppText>
      </View>
      <CurrencyPill currency="coin" amount={profile.coins} />
      <CurrencyPill currency="gem" amount={profile.gems} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: spacing.small, right: spacing.small, flexDirection: 'row', gap: 4 },
  namePlate: {
    flexShrink: 1,
    marginRight: 'auto',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.small,
    borderBottomWidth: 4,
    borderColor: palette.goldEdge,
    backgroundColor: palette.cream,
  },
});
