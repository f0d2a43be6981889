import { createExplorer } from '../../engine/explorer';
import { applyCloudState, setCursor, type CloudState } from '../../engine/sync/cloudChanges';
import { enqueueProfile } from '../../engine/sync/queue';
import {
  decodeDocument,
  getProfilePath,
  getUserPath,
  isDeletionMarker,
  PROFILES,
  SUBCOLLECTIONS,
} from '../../services/cloud/format';
import type { CloudDocument } from '../../services/cloud/types';
import { backUpCorruptExplorer, findUnreadableExplorer } from '../../services/storage/family';
import { explorerRemoved, explorerSelected, explorerUpdated } from '../familySlice';
import { selectActiveExplorer, selectPendingDeletionIds } from '../selectors';
import { readAllChanges } from './changePages';
import { applySyncUpdate, assertRunActive, attemptStep, getExplorer, type SyncRun } from './syncRun';

/** Returns null if the profile document is malformed. */
async function readCloudState(run: SyncRun, profileId: string, cursor: number): Promise<CloudState | null> {
  const [changedSkills, changedItems] = await Promise.all([
    readAllChanges(run, { profileId, collection: SUBCOLLECTIONS.skillProgress, cursor }),
    readAllChanges(run, { profileId, collection: SUBCOLLECTIONS.ownership, cursor }),
  ]);
  // Read after the items, so that it includes the earnings that paid for each of them.
  const profileDocument = await run.database.getDocument(getProfilePath(run.userId, profileId));
  const profile = profileDocument && decodeDocument(PROFILES, profileDocument);
  return profile?.ownerUserId === run.userId ? { profile, changedSkills, changedItems } : null;
}

async function downloadNewExplorer(run: SyncRun, { id, syncedAt }: CloudDocument): Promise<void> {
  // A record that is intact but could not be opened may hold play that the cloud lacks.
  const unreadableRecord = findUnreadableExplorer(run.getState().family.unreadableRecords, id);
  if (unreadableRecord && unreadableRecord.reason !== 'corrupt') return;
  if (unreadableRecord) await backUpCorruptExplorer(run.storage, id);

  const cloudState = await readCloudState(run, id, 0);
  assertRunActive(run);
  const state = run.getState();
  if (!cloudState || state.family.explorers[id] || selectPendingDeletionIds(state, run.userId).includes(id))
    return;
  // Without a selection the oldest explorer is active, so an older one would replace a child who is playing.
  run.dispatch(explorerSelected(selectActiveExplorer(state)?.profile.id ?? id));
  const now = run.clock.getTime();
  const explorer = { ...createExplorer(cloudState.profile, now), profile: cloudState.profile };
  run.dispatch(explorerUpdated(setCursor(applyCloudState(explorer, cloudState, now), 'state', syncedAt)));
}

async function downloadExplorerChanges(run: SyncRun, { id, syncedAt }: CloudDocument): Promise<void> {
  const cursor = getExplorer(run, id).sync.cursors.state;
  if (cursor === syncedAt) return;
  const cloudState = await readCloudState(run, id, cursor);
  applySyncUpdate(run, id, (explorer) => {
    // Uploading the local profile repairs a malformed one.
    if (!cloudState) return enqueueProfile(explorer);
    return setCursor(applyCloudState(explorer, cloudState, run.clock.getTime()), 'state', syncedAt);
  });
}

async function downloadExplorer(run: SyncRun, profileDocument: CloudDocument): Promise<void> {
  const explorer = run.getState().family.explorers[profileDocument.id];
  const isOwned = explorer?.profile.ownerUserId === run.userId;
  if (isDeletionMarker(profileDocument)) {
    if (isOwned) run.dispatch(explorerRemoved(profileDocument.id));
  } else if (isOwned) await downloadExplorerChanges(run, profileDocument);
  else if (!explorer) await downloadNewExplorer(run, profileDocument);
}

/** Downloads all that play needs, for every explorer of the account: profile, skills and items. */
export async function downloadState(run: SyncRun): Promise<void> {
  const profileDocuments = await run.database.listDocuments(`${getUserPath(run.userId)}/${PROFILES.name}`);
  for (const profileDocument of profileDocuments)
    await attemptStep(run, () => downloadExplorer(run, profileDocument));
}
