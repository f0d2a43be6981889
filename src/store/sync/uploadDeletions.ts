import { createDeletionMarkerWrite, getProfilePath, SUBCOLLECTIONS } from '../../services/cloud/format';
import type { CloudDatabase } from '../../services/cloud/types';
import { deletionUploaded } from '../familySlice';
import { selectPendingDeletionIds } from '../selectors';
import { PAGE_SIZE } from './changePages';
import { attemptStep, type SyncRun } from './syncRun';

async function deleteCollection(database: CloudDatabase, path: string): Promise<void> {
  for (;;) {
    const documents = await database.listDocuments(path, PAGE_SIZE);
    if (documents.length === 0) return;
    await database.deleteDocuments(documents.map(({ id }) => `${path}/${id}`));
  }
}

/** The marker goes first: from then on the rules refuse other devices' writes under the profile. */
async function deleteCloudExplorer(
  { database, userId, dispatch }: SyncRun,
  profileId: string,
): Promise<void> {
  await database.writeDocuments([createDeletionMarkerWrite(userId, profileId)]);
  for (const { name } of Object.values(SUBCOLLECTIONS))
    await deleteCollection(database, `${getProfilePath(userId, profileId)}/${name}`);
  dispatch(deletionUploaded(profileId));
}

export async function uploadDeletions(run: SyncRun): Promise<void> {
  for (const profileId of selectPendingDeletionIds(run.getState(), run.userId))
    await attemptStep(run, () => deleteCloudExplorer(run, profileId));
}
