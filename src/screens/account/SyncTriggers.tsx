import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useIsForeground } from '../../services/useIsForeground';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/selectors';
import { refreshPlaylists } from '../../store/sync/refreshPlaylists';
import { syncRequested } from '../../store/sync/syncSlice';

/** Syncs and refreshes the playlists at launch, at sign-in, on foreground and on reconnecting. */
export function SyncTriggers(): ReactNode {
  const { network } = useServices();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!account || !isForeground) return undefined;
    const requestRefresh = (): void => {
      dispatch(syncRequested());
      void dispatch(refreshPlaylists());
    };
    requestRefresh();
    return network.subscribe((isOnline) => {
      if (isOnline) requestRefresh();
    });
  }, [account, dispatch, isForeground, network]);

  return null;
}
