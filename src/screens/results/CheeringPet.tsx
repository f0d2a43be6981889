import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sparkles } from '../../assets/art/common';
import { AnimatedView } from '../../components/AnimatedView';
import { Pet } from '../../components/pet/Pet';
import { Picture } from '../../components/Picture';
import { usePetAppearance } from '../../store/hooks';
import { radii, spacing } from '../../styles/theme';

const SUNSHINE_COLORS = ['#5FD0F3', '#FFF1B8'] as const;

export function CheeringPet({ width }: { width: number }): ReactNode {
  const pet = usePetAppearance();
  return (
    <LinearGradient colors={SUNSHINE_COLORS} style={styles.banner}>
      <AnimatedView animation="popIn" delayMs={150}>
        <Picture source={sparkles} size={0.3 * width} />
      </AnimatedView>
      <Pet appearance={pet} width={width} mood="cheering" />
      <AnimatedView animation="popIn" delayMs={300}>
        <Picture source={sparkles} size={0.4 * width} />
      </AnimatedView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingVertical: spacing.small,
    borderRadius: radii.medium,
  },
});
