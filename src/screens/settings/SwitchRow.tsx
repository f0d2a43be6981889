import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { palette } from '../../styles/theme';

const TRACK_COLORS = { true: palette.cyan, false: palette.slate };

interface SwitchRowProps {
  icon: IconName;
  color: string;
  title: string;
  subtitle: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the touch target; assistive technology sees only the switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        accessory={
          <Switch
            // The native Switch ignores aria-label.
            accessibilityLabel={rowProps.title}
            value={value}
            trackColor={TRACK_COLORS}
            thumbColor={palette.white}
            style={styles.switch}
            onValueChange={onChange}
          />
        }
      />
    </Pressable>
  );
}

// On iOS a Switch defaults to flex-start, which is the top of the row.
const styles = StyleSheet.create({ switch: { alignSelf: 'center' } });
