import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { playlistSchema, type Playlist } from '../../src/engine/playlists';

function findDuplicateId(playlists: Playlist[]): string | undefined {
  const ids = playlists.flatMap(({ id, videos }) => [
    `playlist id "${id}"`,
    ...videos.map((video) => `video id "${video.id}"`),
  ]);
  return ids.find((id, index) => ids.indexOf(id) < index);
}

/** Two spellings of one subject would become two tabs in the app. */
function findSubjectSpellings(playlists: Playlist[]): string[] {
  const { compare } = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });
  const subjects = [...new Set(playlists.map(({ subject }) => subject))];
  return subjects.filter((subject) =>
    subjects.some((other) => other !== subject && compare(other, subject) === 0),
  );
}

const catalogueSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(playlistSchema),
  v.nonEmpty('Expected at least one playlist'),
  v.check(
    (playlists) => findDuplicateId(playlists) === undefined,
    ({ input }) => `Duplicate ${findDuplicateId(input)}`,
  ),
  v.check(
    (playlists) => findSubjectSpellings(playlists).length === 0,
    ({ input }) =>
      `Expected one spelling of each subject, found ${JSON.stringify(findSubjectSpellings(input))}`,
  ),
);

/** Unlike the app, which skips a malformed playlist, rejects the whole file and lists every problem. */
export function readCatalogue(filePath: string): Playlist[] {
  const result = v.safeParse(
    catalogueSchema,
    new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath)),
  );
  if (!result.success)
    throw new Error(`${filePath} is not a valid catalogue:\n${v.summarize(result.issues)}`);
  return result.output;
}
