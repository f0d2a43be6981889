import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pet } from '../../components/pet/Pet';
import { useIsTextLarge } from '../../components/textScale';
import { Touchable } from '../../components/Touchable';
import type { Explorer } from '../../engine/model';
import { radii, spacing, touchSizes, useTheme } from '../../styles/theme';

interface ExplorerTabsProps {
  explorers: Explorer[];
  selectedId: string;
  onSelect(profileId: string): void;
}

export function ExplorerTabs({ explorers, selectedId, onSelect }: ExplorerTabsProps): ReactNode {
  const theme = useTheme();
  const maxWidth = useIsTextLarge() ? '100%' : '44%';
  return (
    <View role="tablist" style={styles.tabs}>
      {explorers.map(({ profile: { id, nickname, petId } }) => {
        const isSelected = id === selectedId;
        const colors = isSelected
          ? { backgroundColor: theme.primaryTint, borderColor: theme.primaryText }
          : { backgroundColor: theme.card, borderColor: theme.card };
        return (
          <Touchable
            key={id}
            role="tab"
            aria-selected={isSelected}
            label={nickname}
            soundEffect={null}
            style={[styles.tab, colors, { maxWidth }]}
            onPress={() => onSelect(id)}
          >
            <Pet appearance={{ petId }} width={28} isStill />
            <AppText variant="label" numberOfLines={1} style={styles.nickname}>
              {nickname}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  tab: {
    minHeight: touchSizes.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: spacing.small,
    paddingRight: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  nickname: { flexShrink: 1 },
});
