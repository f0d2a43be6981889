import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { DEMO_PROJECT_ID } from '../../../dev/emulators/config';
import firebaseConfig from '../../../dev/firebase.json';

/** Runs the real script against the Firestore emulator, and returns its output. */
export async function publishCatalogue(playlists: unknown[]) {
  const { host, port } = firebaseConfig.emulators.firestore;
  const env = {
    ...process.env,
    FIRESTORE_EMULATOR_HOST: `${host}:${port}`,
    METADATA_SERVER_DETECTION: 'none',
  };
  const directory = mkdtempSync(path.join(tmpdir(), 'catalogue-'));
  const filePath = path.join(directory, 'playlists.json');
  writeFileSync(filePath, JSON.stringify(playlists));
  try {
    return await promisify(execFile)(
      'npm',
      ['run', '-s', 'playlists', '--', '--file', filePath, '--publish', DEMO_PROJECT_ID],
      { env },
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}
