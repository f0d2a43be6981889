import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LoopPauseContext } from '../components/LoopPauseContext';

/** A covered screen stays mounted, so its animations would take UI-thread time from the game above it. */
export function PauseLoopsOnBlur({ children }: { children: ReactNode }): ReactNode {
  return <LoopPauseContext value={!useIsFocused()}>{children}</LoopPauseContext>;
}
