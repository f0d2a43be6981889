import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pet } from '../../components/pet/Pet';
import { usePetAppearance } from '../../store/hooks';
import { palette, spacing } from '../../styles/theme';

export function VideoNotice({ title, message }: { title: string; message: string }): ReactNode {
  const pet = usePetAppearance();
  return (
    <Card role="alert" style={styles.card}>
      <Pet appearance={pet} width={72} mood="thinking" />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption">{message}</AppText>
      </View>
    </Card>
  );
}

export function OfflineNotice(): ReactNode {
  return <VideoNotice title="Videos need internet" message="Games and Speed Tricks work without it!" />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    borderWidth: 2,
    borderColor: palette.accent,
  },
  text: { flex: 1 },
});
