import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Section } from '../../components/Section';
import { spacing, useTheme } from '../../styles/theme';
import { DevicesPicture } from './DevicesPicture';

const UPLOADED_DATA: [IconName, string][] = [
  ['paw', "Each explorer's nickname, pets and rewards"],
  ['stats-chart', 'Their answers, levels and play time'],
  ['mail', 'The email address and name that your sign-in shares'],
];

/** Shown above the sign-in buttons, because passing the gate is not consent. */
export function UploadNotice(): ReactNode {
  const theme = useTheme();
  return (
    <>
      <DevicesPicture />
      <AppText isCentered>Signing in is optional. It keeps progress the same on all your devices.</AppText>
      <Section title="What signing in uploads">
        {UPLOADED_DATA.map(([icon, description]) => (
          <View key={icon} style={styles.row}>
            <Icon name={icon} color={theme.primaryText} size={22} />
            <AppText style={styles.description}>{description}</AppText>
          </View>
        ))}
        <AppText variant="caption">
          It is stored with Google Firebase and used only to sync. By signing in, you agree to this as the
          parent or guardian. You can delete it all here at any time.
        </AppText>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small + 4 },
  description: { flex: 1 },
});
