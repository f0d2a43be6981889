import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getButtonColors } from '../../components/Button';
import { Picture } from '../../components/Picture';
import { Touchable } from '../../components/Touchable';
import { radii, touchSizes, useTheme } from '../../styles/theme';
import { SECTION_IDS, SECTIONS, type SectionId } from './sections';

interface SectionTabsProps {
  selectedId: SectionId;
  onSelect(sectionId: SectionId): void;
}

export function SectionTabs({ selectedId, onSelect }: SectionTabsProps): ReactNode {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label="Shop and collections" style={styles.row}>
      {SECTION_IDS.map((sectionId) => {
        const { title, picture } = SECTIONS[sectionId];
        const isSelected = sectionId === selectedId;
        const { color, ...surface } = getButtonColors(isSelected ? 'primary' : 'neutral', theme);
        return (
          <Touchable
            key={sectionId}
            role="radio"
            aria-checked={isSelected}
            label={title}
            style={[styles.tab, surface]}
            onPress={() => onSelect(sectionId)}
          >
            <Picture source={picture} size={34} style={styles.picture} />
            <AppText variant="label" color={color} allowFontScaling={false} style={styles.title}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  tab: {
    flexGrow: 1,
    minWidth: touchSizes.minimum,
    height: touchSizes.main,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    borderBottomWidth: 4,
  },
  picture: { borderRadius: radii.small },
  title: { fontSize: 12, lineHeight: 16 },
});
