import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getButtonColors } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radii, spacing, useTheme } from '../../styles/theme';

const SUBJECT_ICONS = new Map<string, IconName>([
  ['Math', 'calculator'],
  ['Ocean', 'fish'],
  ['Space', 'rocket'],
  ['Earth', 'earth'],
]);

interface SubjectTabsProps {
  subjects: string[];
  /** Null shows every subject. */
  selectedSubject: string | null;
  onSelect(subject: string | null): void;
}

export function SubjectTabs({ subjects, selectedSubject, onSelect }: SubjectTabsProps): ReactNode {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label="Subject" style={styles.row}>
      {[null, ...subjects].map((subject) => {
        const isSelected = subject === selectedSubject;
        const { color, ...surface } = getButtonColors(isSelected ? 'primary' : 'neutral', theme);
        const label = subject ?? 'All';
        return (
          <Touchable
            key={subject}
            role="radio"
            aria-checked={isSelected}
            label={label}
            style={[styles.tab, surface]}
            onPress={() => onSelect(subject)}
          >
            <Icon name={SUBJECT_ICONS.get(label) ?? 'sparkles'} color={color} size={26} />
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tab: {
    flexGrow: 1,
    minWidth: 58,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.small,
    borderRadius: radii.medium,
    borderWidth: 2,
    borderBottomWidth: 4,
  },
});
