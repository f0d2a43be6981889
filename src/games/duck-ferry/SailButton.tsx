import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { SceneButton } from '../kit/SceneButton';
import type { RiverLayout } from './layout';

export function SailButton({ river, onPress }: { river: RiverLayout; onPress(): void }): ReactNode {
  const handlePress = useLatestCallback(onPress);
  return (
    <SceneButton
      label="Sail!"
      icon="boat"
      soundEffect="whistle"
      frame={river.sailButton}
      style={styles.button}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'column', gap: 0 } });
