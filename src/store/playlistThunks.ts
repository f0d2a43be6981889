import bundledPlaylists from '../data/playlists.json';
import { parsePlaylists, playlistCacheSchema, type Playlist } from '../engine/playlists';
import { readRecord, writeRecord } from '../services/storage/records';
import type { AppThunk } from './rootReducer';

const CACHE_KEY = 'numberpaw/playlists';

function getBundledIndex({ id }: Playlist): number {
  return bundledPlaylists.findIndex((playlist) => playlist.id === id);
}

/** Replaces the cached catalogue, new playlists first. Keeps the cache when no document is valid. */
export function cachePlaylists(documents: unknown[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { storage, clock }) => {
    const playlists = parsePlaylists(documents).sort((a, b) => getBundledIndex(a) - getBundledIndex(b));
    if (playlists.length > 0)
      await writeRecord(storage, CACHE_KEY, { playlists, fetchedAt: clock.getTime() });
  };
}

/** Returns the cached catalogue, or the one that ships with the app. */
export function loadPlaylists(): AppThunk<Promise<Playlist[]>> {
  return async (_dispatch, _getState, { storage }) => {
    const cache = await readRecord(storage, CACHE_KEY, playlistCacheSchema);
    return cache.status === 'ok' ? cache.data.playlists : bundledPlaylists;
  };
}
