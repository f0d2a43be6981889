import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SceneButton } from '../kit/SceneButton';
import type { RiverLayout } from './layout';

export function SailButton({ river, onPress }: { river: RiverLayout; onPress(): void }): ReactNode {
  return (
    <SceneButton
      label="Sail!"
      icon="boat"
      soundEffect="whistle"
      frame={river.sailButton}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'column', gap: 0 } });
