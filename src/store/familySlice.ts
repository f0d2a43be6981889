import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createDevice } from '../engine/explorer';
import type { Account, Device, Explorer, Settings } from '../engine/model';
import type { UnreadableRecord } from '../services/storage/family';

export interface FamilyState {
  loadStatus: 'loading' | 'ready' | 'failed';
  device: Device;
  explorers: Record<string, Explorer>;
  unreadableRecords: UnreadableRecord[];
  hasSaveFailed: boolean;
}

const initialState: FamilyState = {
  loadStatus: 'loading',
  // Never saved: persistence starts only when loadStatus is 'ready'.
  device: createDevice('', 0),
  explorers: {},
  unreadableRecords: [],
  hasSaveFailed: false,
};

export const familySlice = createSlice({
  name: 'family',
  initialState,
  reducers: {
    familyLoaded: (
      state,
      action: PayloadAction<Pick<FamilyState, 'device' | 'explorers' | 'unreadableRecords'>>,
    ) => ({
      ...state,
      ...action.payload,
      loadStatus: 'ready',
    }),
    familyLoadFailed: (state) => {
      state.loadStatus = 'failed';
    },
    unreadableRecordsAcknowledged: (state) => {
      state.device.acknowledgedKeys = state.unreadableRecords.map(({ key }) => key);
    },
    saveSettled: (state, action: PayloadAction<{ hasFailed: boolean }>) => {
      state.hasSaveFailed = action.payload.hasFailed;
    },
    explorerUpdated: (state, action: PayloadAction<Explorer>) => {
      state.explorers[action.payload.profile.id] = action.payload;
    },
    explorerRemoved: (state, action: PayloadAction<string>) => {
      const ownerUserId = state.explorers[action.payload]?.profile.ownerUserId;
      if (ownerUserId) state.device.pendingDeletions.push({ profileId: action.payload, ownerUserId });
      delete state.explorers[action.payload];
    },
    deletionUploaded: ({ device }, action: PayloadAction<string>) => {
      device.pendingDeletions = device.pendingDeletions.filter(
        ({ profileId }) => profileId !== action.payload,
      );
    },
    accountChanged: (state, action: PayloadAction<Account | null>) => {
      state.device.account = action.payload;
    },
    deviceReset: (state) => {
      state.device = createDevice(state.device.id, state.device.createdAt);
      state.unreadableRecords = [];
    },
    explorerSelected: (state, action: PayloadAction<string>) => {
      state.device.activeProfileId = action.payload;
    },
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(state.device.settings, action.payload);
    },
  },
});

export const {
  familyLoaded,
  familyLoadFailed,
  unreadableRecordsAcknowledged,
  saveSettled,
  explorerUpdated,
  explorerRemoved,
  deletionUploaded,
  accountChanged,
  deviceReset,
  explorerSelected,
  settingsChanged,
} = familySlice.actions;
