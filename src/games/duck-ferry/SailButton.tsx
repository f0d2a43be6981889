import type { ReactNode } from 'react';
import { SceneButton } from '../kit/SceneButton';
import type { HarborLayout } from './layout';

export function SailButton({ harbor, onPress }: { harbor: HarborLayout; onPress(): void }): ReactNode {
  return (
    <SceneButton
      label="Sail!"
      icon="boat"
      soundEffect="whistle"
      frame={{ x: 95, y: harbor.controlsTop + 60, width: 170, height: 66 }}
      onPress={onPress}
    />
  );
}
