import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { AppText } from '../../components/AppText';
import { Pet } from '../../components/pet/Pet';
import { useArtScale } from '../../components/useArtScale';
import { PET_NAMES, type PetId } from '../../data/pets';
import { palette, radii, spacing } from '../../styles/theme';

const SKY_COLORS = ['#5FD0F3', '#CFF5FB'] as const;

/** Introduces the selected pet. */
export function PetBanner({ petId }: { petId: PetId }): ReactNode {
  const petWidth = (useWindowDimensions().height > 740 ? 150 : 68) * useArtScale();
  return (
    <LinearGradient colors={SKY_COLORS} style={styles.banner}>
      <View style={styles.hill} />
      <AnimatedView key={petId} animation="popIn">
        <Pet appearance={{ petId }} width={petWidth} />
      </AnimatedView>
      <View style={styles.bubble}>
        <AppText variant="heading" color={palette.ink}>{`Hi! I'm ${PET_NAMES[petId]}.`}</AppText>
        <AppText color={palette.ink}>Pick a pet to take along!</AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.small,
    borderRadius: radii.large,
    overflow: 'hidden',
  },
  hill: {
    position: 'absolute',
    left: -60,
    right: -60,
    bottom: 0,
    height: '42%',
    borderTopLeftRadius: '100%',
    borderTopRightRadius: '100%',
    backgroundColor: '#8FDC6E',
  },
  bubble: {
    flexShrink: 1,
    maxWidth: 220,
    padding: 12,
    borderRadius: radii.medium,
    borderBottomLeftRadius: 2,
    backgroundColor: palette.white,
  },
});
