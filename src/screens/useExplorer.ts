import type { Explorer } from '../engine/model';
import { useAppSelector } from '../store/hooks';
import { selectExplorers } from '../store/selectors';

/** Returns undefined when `profileId` has been deleted, on this device or through sync. */
export function useExplorer(profileId: string): Explorer | undefined {
  return useAppSelector((state) => selectExplorers(state).find(({ profile }) => profile.id === profileId));
}
