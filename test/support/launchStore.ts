import type { Services } from '../../src/services/types';
import { createAppStore } from '../../src/store/createStore';
import { restoreFamily } from '../../src/store/familyThunks';
import { selectActiveExplorer } from '../../src/store/selectors';
import { createTestServices } from './testServices';

/** Resolves after every write that in-memory storage can finish without a timer. */
export function flushWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts the app's store, as a launch does. */
export async function launchStore(overrides: Partial<Services>) {
  const store = createAppStore(createTestServices(overrides));
  await store.dispatch(restoreFamily());
  await flushWrites();
  return { ...store, getExplorer: () => selectActiveExplorer(store.getState()) };
}
