import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountChanged } from '../familySlice';

export type SyncOutcome = 'synced' | 'waiting' | 'refused' | 'update-required' | 'sign-in-required';

export type SyncStatus = SyncOutcome | 'syncing';

interface SyncState {
  status: SyncStatus;
  /** True while the account is being deleted. */
  isPaused: boolean;
}

const initialState: SyncState = { status: 'waiting', isPaused: false };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged: (state, action: PayloadAction<SyncStatus>) => {
      state.status = action.payload;
    },
    syncPaused: (state) => {
      state.isPaused = true;
    },
    syncResumed: (state) => {
      state.isPaused = false;
    },
  },
  extraReducers: (builder) => builder.addCase(accountChanged, () => initialState),
});

export const { syncStatusChanged, syncPaused, syncResumed } = syncSlice.actions;

/** Handled by syncScheduler. Does nothing for a guest. */
export const syncRequested = createAction('sync/requested');
