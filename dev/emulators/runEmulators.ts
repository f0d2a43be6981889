// Usage: npm run emulators [-- "COMMAND"]. With a command, stops the emulators when it ends.
import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { DEMO_PROJECT_ID } from './config';

// Without METADATA_SERVER_DETECTION, firebase-admin probes for a Google Cloud metadata server.
const env = { ...process.env, METADATA_SERVER_DETECTION: 'none', NO_UPDATE_NOTIFIER: '1' };
const [command] = process.argv.slice(2);
const subcommand = command ? `emulators:exec ${JSON.stringify(command)}` : 'emulators:start';
const options = `--config dev/firebase.json --project ${DEMO_PROJECT_ID} --only auth,firestore,functions --log-verbosity QUIET`;

// The CLI refuses a rules file outside the directory of its config.
copyFileSync('firestore.rules', 'dev/firestore.rules');
const { status, signal } = spawnSync(
  `npm run -s build --workspace functions && firebase ${subcommand} ${options}`,
  {
    env,
    shell: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);

if (status !== 0 && !signal && !command) {
  console.error(
    'The Firebase emulators are not running; the cause is above. They need Java 17 and the Firebase CLI on PATH,\n' +
      'and the ports in dev/firebase.json. The app still plays as a guest.',
  );
}
process.exitCode = status ?? 1;
