import type { ReactNode } from 'react';
import { SceneButton } from '../kit/SceneButton';
import { useSceneLayout } from '../kit/Stage';

interface CommitBarProps {
  hasPin: boolean;
  canUndo: boolean;
  onUndo(): void;
  onCommit(): void;
}

export function CommitBar({ hasPin, canUndo, onUndo, onCommit }: CommitBarProps): ReactNode {
  const row = { y: useSceneLayout().sceneHeight - 72, height: 64 };
  return (
    <>
      <SceneButton
        label="Undo"
        icon="arrow-undo"
        variant="neutral"
        isLabelHidden
        soundEffect="undo"
        disabled={!canUndo}
        frame={{ ...row, x: 28, width: 68 }}
        onPress={onUndo}
      />
      <SceneButton
        label={hasPin ? 'Pull the pin!' : 'Ta-da!'}
        icon={hasPin ? 'key' : 'star'}
        soundEffect="whistle"
        frame={{ ...row, x: 108, width: 224 }}
        onPress={onCommit}
      />
    </>
  );
}
