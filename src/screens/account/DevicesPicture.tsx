import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pet } from '../../components/pet/Pet';
import { usePetAppearance } from '../../store/hooks';
import { spacing, useTheme } from '../../styles/theme';

/** The child's pet on a phone and on a tablet. */
export function DevicesPicture(): ReactNode {
  const theme = useTheme();
  const appearance = usePetAppearance();
  const colors = { borderColor: theme.mutedText, backgroundColor: theme.primaryTint };
  return (
    <View aria-hidden style={styles.row}>
      <View style={[styles.device, styles.phone, colors]}>
        <Pet appearance={appearance} width={40} isStill />
      </View>
      <Icon name="swap-horizontal" color={theme.primaryText} size={32} />
      <View style={[styles.device, styles.tablet, colors]}>
        <Pet appearance={appearance} width={58} mood="cheering" isStill />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.medium },
  device: { alignItems: 'center', justifyContent: 'center', borderWidth: 3, borderRadius: 12 },
  phone: { width: 50, height: 78 },
  tablet: { width: 116, height: 84 },
});
