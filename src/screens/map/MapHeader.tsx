import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { CurrencyPill } from '../../components/CurrencyPill';
import { Icon } from '../../components/Icon';
import { MAX_TITLE_FONT_SCALE } from '../../components/textScale';
import { Touchable } from '../../components/Touchable';
import type { Profile } from '../../engine/model';
import { useAppSelector } from '../../store/hooks';
import { selectExplorers } from '../../store/selectors';
import { radii, shadows, spacing, touchSizes, useTheme } from '../../styles/theme';

interface MapHeaderProps {
  profile: Profile;
  onSwitchExplorer(): void;
  onOpenGrownUps(): void;
  children: ReactNode;
}

export function MapHeader({
  profile,
  onSwitchExplorer,
  onOpenGrownUps,
  children,
}: MapHeaderProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const hasSiblings = useAppSelector((state) => selectExplorers(state).length > 1);
  const greeting = (
    <AppText
      variant="heading"
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      numberOfLines={1}
      style={styles.greetingText}
    >{`Hi, ${profile.nickname}!`}</AppText>
  );
  return (
    <View style={[styles.header, { backgroundColor: theme.card, paddingTop: insets.top + 4 }]}>
      <View style={styles.row}>
        {hasSiblings ? (
          <Touchable
            label={`${profile.nickname}, switch explorer`}
            style={styles.greeting}
            onPress={onSwitchExplorer}
          >
            {greeting}
            <Icon name="chevron-down-circle" color={theme.primaryText} size={20} />
          </Touchable>
        ) : (
          <View style={styles.greeting}>{greeting}</View>
        )}
        <CurrencyPill currency="coin" amount={profile.coins} />
        <Touchable label="Grown-ups" style={styles.grownUps} onPress={onOpenGrownUps}>
          <Icon name="people" color={theme.mutedText} size={22} />
          <AppText
            variant="label"
            color={theme.mutedText}
            maxFontSizeMultiplier={1.2}
            style={styles.grownUpsLabel}
          >
            Grown-ups
          </AppText>
        </Touchable>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    paddingBottom: 10,
    borderBottomLeftRadius: radii.large,
    borderBottomRightRadius: radii.large,
    boxShadow: shadows.raised,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.medium,
    paddingRight: 10,
    paddingBottom: 4,
  },
  greeting: { flex: 1, minHeight: touchSizes.minimum, flexDirection: 'row', alignItems: 'center', gap: 4 },
  greetingText: { flexShrink: 1, fontSize: 22, lineHeight: 30 },
  grownUps: {
    minHeight: touchSizes.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
  grownUpsLabel: { fontSize: 12, lineHeight: 14 },
});
