import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Playlist } from '../../engine/playlists';
import { useAppDispatch } from '../../store/hooks';
import { loadPlaylists } from '../../store/playlistThunks';

/** Reads the catalogue each time the screen gains focus, so a refreshed cache appears on the next visit. */
export function usePlaylists(): Playlist[] {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [playlists, setPlaylists] = useState<Playlist[]>([]);
  useEffect(() => {
    if (isFocused) void dispatch(loadPlaylists()).then(setPlaylists);
  }, [dispatch, isFocused]);
  return playlists;
}
