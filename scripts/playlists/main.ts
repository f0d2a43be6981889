import { parseArgs } from 'node:util';
import { readCatalogue } from './catalogue';
import { findDeadLinks } from './links';

const DEFAULT_FILE_PATH = 'src/data/playlists.json';
const LINK_TIMEOUT_MS = 15_000;
const USAGE = `Usage: npm run playlists -- [--file PATH] [--check] [--publish PROJECT_ID]

Validates the video catalogue (default ${DEFAULT_FILE_PATH}).
  --check    Also requests every link, and fails if one is dead.
  --publish  Then replaces the playlists collection of that Firebase project.`;

async function runCommand(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      file: { type: 'string', default: DEFAULT_FILE_PATH },
      check: { type: 'boolean' },
      publish: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (options.help) return console.log(USAGE);

  const playlists = readCatalogue(options.file);
  for (const { id, subject, title, videos } of playlists)
    console.log(`${id}: ${subject}, "${title}", videos: ${videos.length}`);

  if (options.check) {
    const deadLinks = await findDeadLinks(playlists, LINK_TIMEOUT_MS);
    for (const { videoId, url, reason } of deadLinks) console.error(`${videoId}: ${url}: ${reason}`);
    if (deadLinks.length > 0) throw new Error(`Dead links: ${deadLinks.length}`);
    console.log('No dead links.');
  }

  if (options.publish === undefined) return console.log('The catalogue is valid. Nothing was published.');
  if (options.publish === '') throw new Error('--publish requires a Firebase project id');
  const { publishPlaylists } = await import('./publish');
  const removedIds = await publishPlaylists(playlists, options.publish);
  console.log(`Published to ${options.publish}. Removed playlists: ${removedIds.join(', ') || 'none'}`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
