import { useIsFocused } from '@react-navigation/native';
import type { Explorer } from '../engine/model';
import { useAppSelector } from '../store/hooks';
import { selectActiveExplorer } from '../store/selectors';

/** The active explorer, frozen while the screen is covered so that a game's answers do not re-render it. */
export function useFocusedExplorer(): Explorer | undefined {
  const isFocused = useIsFocused();
  return useAppSelector(selectActiveExplorer, (previous, next) => !isFocused || previous === next);
}
