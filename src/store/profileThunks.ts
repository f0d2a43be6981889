import { updateProfile, type ProfileChanges } from '../engine/explorer';
import { updateExplorer } from './familyThunks';
import type { AppThunk } from './rootReducer';

export function changeProfile(profileId: string, changes: ProfileChanges): AppThunk {
  return updateExplorer(profileId, (explorer, { now }) => updateProfile(explorer, changes, now));
}
