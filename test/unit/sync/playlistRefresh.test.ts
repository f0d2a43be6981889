import bundledPlaylists from '../../../src/data/playlists.json';
import { loadPlaylists } from '../../../src/store/playlistThunks';
import { refreshPlaylists } from '../../../src/store/sync/refreshPlaylists';
import { createTestFamily } from '../../support/sync/testFamily';

const NEW_PLAYLIST = { ...bundledPlaylists[0], id: 'planets', title: 'Planets' };

async function createSignedInDevice() {
  const family = createTestFamily();
  await family.patchDocument('playlists/planets', NEW_PLAYLIST);
  await family.patchDocument('playlists/malformed', { title: 7 });
  return family.addEmptyDevice();
}

test('a refresh caches the published playlists and skips a malformed one', async () => {
  const device = await createSignedInDevice();
  await device.dispatch(refreshPlaylists());
  expect(await device.dispatch(loadPlaylists())).toEqual([NEW_PLAYLIST]);
});

test('a failed refresh keeps the cache', async () => {
  const device = await createSignedInDevice();
  await device.dispatch(refreshPlaylists());
  device.handleRequest = () => Promise.reject(new Error('Request dropped'));
  await device.dispatch(refreshPlaylists());
  expect(await device.dispatch(loadPlaylists())).toEqual([NEW_PLAYLIST]);
});

test("a guest's refresh does not reach the cloud", async () => {
  const device = await createTestFamily().createGuestDevice();
  const getUserId = jest.spyOn(device.cloud, 'getUserId');
  await device.dispatch(refreshPlaylists());
  expect(getUserId).not.toHaveBeenCalled();
});
