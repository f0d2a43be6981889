import type { Playlist } from '../../src/engine/playlists';
import { splitIntoBatches } from '../../src/services/cloud/batches';

const MAX_CONCURRENT_REQUESTS = 8;

export interface DeadLink {
  videoId: string;
  url: string;
  reason: string;
}

/** Returns why `url` is dead, or null. Requests one byte, because some hosts refuse HEAD. */
async function findLinkProblem(url: string, timeoutMs: number): Promise<string | null> {
  try {
    const response = await fetch(url, {
      headers: { Range: 'bytes=0-0' },
      signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) return `HTTP ${response.status}`;
    return response.headers.get('content-type')?.startsWith('text/html') ? 'An HTML page, not media' : null;
  } catch (error) {
    const { message, cause } = error as Error & { cause?: Error };
    return cause?.message || message;
  }
}

export async function findDeadLinks(playlists: Playlist[], timeoutMs: number): Promise<DeadLink[]> {
  const links = playlists
    .flatMap(({ videos }) => videos)
    .flatMap(({ id, videoUrl, thumbUrl }) =>
      [videoUrl, thumbUrl].filter((url) => url !== null).map((url) => ({ videoId: id, url })),
    );
  const deadLinks: DeadLink[] = [];
  for (const batch of splitIntoBatches(links, MAX_CONCURRENT_REQUESTS)) {
    const checks = batch.map(async (link) => {
      const reason = await findLinkProblem(link.url, timeoutMs);
      return reason === null ? [] : [{ ...link, reason }];
    });
    deadLinks.push(...(await Promise.all(checks)).flat());
  }
  return deadLinks;
}
