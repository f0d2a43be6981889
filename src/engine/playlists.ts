import * as v from 'valibot';

const MAX_TEXT_LENGTH = 120;
const MAX_VIDEO_COUNT = 100;

const text = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_TEXT_LENGTH));
const id = v.pipe(text, v.regex(/^[\w-]+$/, 'An id may contain only letters, digits, "_" and "-"'));
const httpsUrl = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(1000),
  v.regex(/^https:\/\/\S+$/, 'Expected an https:// address'),
);

const videoSchema = v.object({
  id,
  title: text,
  videoUrl: httpsUrl,
  publisher: text,
  durationSec: v.nullish(v.pipe(v.number(), v.minValue(0)), null),
  thumbUrl: v.nullish(httpsUrl, null),
});

export const playlistSchema = v.object({
  id,
  subject: text,
  title: text,
  videos: v.pipe(v.array(videoSchema), v.minLength(1), v.maxLength(MAX_VIDEO_COUNT)),
});

export const playlistCacheSchema = v.object({ playlists: v.array(playlistSchema), fetchedAt: v.number() });

export type Video = v.InferOutput<typeof videoSchema>;
export type Playlist = v.InferOutput<typeof playlistSchema>;

/** Returns the well-formed playlists among `documents`. */
export function parsePlaylists(documents: readonly unknown[]): Playlist[] {
  return documents.flatMap((candidate) => {
    const result = v.safeParse(playlistSchema, candidate);
    return result.success ? [result.output] : [];
  });
}
