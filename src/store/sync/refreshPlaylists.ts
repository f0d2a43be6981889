import { cachePlaylists } from '../playlistThunks';
import type { AppThunk } from '../rootReducer';
import { selectAccount } from '../selectors';

export function refreshPlaylists(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { network, loadCloud }) => {
    try {
      if (!selectAccount(getState()) || !(await network.isOnline())) return;
      const cloud = await loadCloud();
      if (!(await cloud.getUserId())) return;
      const documents = await cloud.database.listDocuments('playlists');
      await dispatch(cachePlaylists(documents.map(({ id, fields }) => ({ ...fields, id }))));
    } catch {
      // The cached catalogue stays in use until the next refresh.
    }
  };
}
