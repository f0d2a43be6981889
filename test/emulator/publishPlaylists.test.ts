import bundledPlaylists from '../../src/data/playlists.json';
import { emulatorBackend } from './support/emulatorBackend';
import { publishCatalogue } from './support/publishCatalogue';

const { adminDatabase } = emulatorBackend;

beforeAll(async () => {
  await adminDatabase.writeDocuments([{ path: 'playlists/retired', fields: {} }]);
  await publishCatalogue(bundledPlaylists);
});

test('publishes every playlist of the file', async () => {
  const documents = await adminDatabase.listDocuments('playlists');
  expect(documents.map(({ fields }) => fields)).toEqual(expect.arrayContaining(bundledPlaylists));
});

test('removes a playlist that the file no longer has', async () => {
  expect(await adminDatabase.getDocument('playlists/retired')).toBeNull();
});

test('publishes nothing from a file with one malformed playlist', async () => {
  await expect(
    publishCatalogue([{ ...bundledPlaylists[0], id: 'valid' }, { id: 'malformed' }]),
  ).rejects.toThrow('not a valid catalogue');
  expect(await adminDatabase.getDocument('playlists/valid')).toBeNull();
});
