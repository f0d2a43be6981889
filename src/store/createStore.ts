import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Services } from '../services/types';
import { createPersistenceMiddleware } from './persistence';
import { rootReducer, type AppDispatch, type RootState } from './rootReducer';
import { syncScheduler } from './sync/syncScheduler';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // The development-only checks traverse every explorer on each action, which drops frames in games.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(services.storage), syncScheduler),
  });
}
