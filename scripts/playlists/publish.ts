import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { Playlist } from '../../src/engine/playlists';

/** Makes the `playlists` collection equal to `playlists` in one batch, and returns the ids that it removed. */
export async function publishPlaylists(playlists: Playlist[], projectId: string): Promise<string[]> {
  const app = initializeApp({ projectId });
  const firestore = getFirestore(app);
  const collection = firestore.collection('playlists');
  const removedDocuments = (await collection.listDocuments()).filter(
    ({ id }) => !playlists.some((playlist) => playlist.id === id),
  );

  const batch = firestore.batch();
  for (const playlist of playlists) batch.set(collection.doc(playlist.id), playlist);
  for (const reference of removedDocuments) batch.delete(reference);
  await batch.commit();
  await deleteApp(app);
  return removedDocuments.map(({ id }) => id);
}
