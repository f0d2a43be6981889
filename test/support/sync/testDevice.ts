import { configureStore } from '@reduxjs/toolkit';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createSampleCredential } from '../../../dev/standIns/sampleCredential';
import type { SkillId } from '../../../src/data/skills';
import { mergeDays } from '../../../src/engine/sync/merge';
import type { Cloud, CloudDatabase } from '../../../src/services/cloud/types';
import type { SignInProvider } from '../../../src/services/signIn/types';
import { listHistoryMonths, readHistory } from '../../../src/services/storage/history';
import type { Services } from '../../../src/services/types';
import { signIn } from '../../../src/store/accountThunks';
import type { AppStore } from '../../../src/store/createStore';
import { restoreFamily, updateActiveExplorer, type ExplorerUpdate } from '../../../src/store/familyThunks';
import { createPersistenceMiddleware } from '../../../src/store/persistence';
import { beginSession, countPlayTime, endSession, submitAnswer } from '../../../src/store/playThunks';
import { rootReducer } from '../../../src/store/rootReducer';
import { selectAccount, selectActiveExplorer, selectExplorers } from '../../../src/store/selectors';
import { syncAccount } from '../../../src/store/sync/syncAccount';
import { selectSyncStatus } from '../../../src/store/sync/syncStatus';
import { createTestServices } from '../testServices';

export { flushPromises };

export interface DatabaseRequest {
  method: keyof CloudDatabase;
  /** The collection or documents that the request reads or writes. */
  paths: string[];
  send(): Promise<unknown>;
}

const BASE_SERVICES = createTestServices();

export function createTestProvider(email: string, id: SignInProvider['id'] = 'google.com'): SignInProvider {
  return { id, Button: () => null, requestCredential: async () => createSampleCredential(id, email) };
}

/** The app's store without the scheduler, so that a test decides when each sync runs. */
function createUnscheduledStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(services.storage)),
  });
}

function wrapMethods<T extends object>(
  target: T,
  handleCall: (method: string, args: unknown[]) => Promise<unknown>,
) {
  return Object.fromEntries(
    Object.keys(target).map((method) => [method, (...args) => handleCall(method, args)]),
  ) as T;
}

function listRequestPaths([target]: unknown[]) {
  return Array.isArray(target) ? target.map((write) => write.path ?? write) : [target];
}

/** Runs the real store, persistence and sync on its own storage, clock and connection. */
export class TestDevice {
  readonly storedEntries = new Map<string, string>();
  readonly storage = createMemoryStorage(this.storedEntries);
  now = Date.UTC(2026, 2, 10, 17);
  isOnline = true;
  signInProviders: SignInProvider[] = [];
  store: AppStore;
  /** Replace these two to inject faults or to record traffic. */
  handleRequest = (request: DatabaseRequest) => request.send();
  handleStorageWrite = () => {};
  private processId = 0;
  private idCount = 0;

  constructor(
    readonly name: string,
    readonly cloud: Cloud,
    private readonly createStore = createUnscheduledStore,
  ) {}

  get explorer() {
    return selectActiveExplorer(this.store.getState());
  }

  get nicknames() {
    return selectExplorers(this.store.getState())
      .map(({ profile }) => profile.nickname)
      .sort();
  }

  get account() {
    return selectAccount(this.store.getState());
  }

  get syncStatus() {
    return selectSyncStatus(this.store.getState());
  }

  get profilePath() {
    return `users/${this.explorer.profile.ownerUserId}/profiles/${this.explorer.profile.id}`;
  }

  /** From now on, the running app's storage and cloud calls never complete. */
  killApp() {
    this.processId++;
  }

  async launchApp() {
    this.killApp();
    const { processId } = this;
    const runIfAlive = (call: () => Promise<unknown>) =>
      this.processId === processId ? call() : new Promise(() => {});
    const storage = wrapMethods(this.storage, (method, args) => {
      if (method === 'setItem') this.handleStorageWrite();
      return runIfAlive(() => this.storage[method](...args));
    });
    const database = wrapMethods(this.cloud.database, (method: keyof CloudDatabase, args) =>
      runIfAlive(() =>
        this.handleRequest({
          method,
          paths: listRequestPaths(args),
          send: () => this.cloud.database[method](...args),
        }),
      ),
    );
    this.store = this.createStore({
      ...BASE_SERVICES,
      storage,
      clock: { getTime: () => this.now, getMonotonicTime: () => this.now },
      network: { isOnline: async () => this.isOnline, subscribe: () => () => {} },
      createId: () => `${this.name}-${++this.idCount}`,
      signInProviders: this.signInProviders,
      loadCloud: async () => ({ ...this.cloud, database }),
    });
    await this.dispatch(restoreFamily());
    return this;
  }

  /** Resolves once the resulting storage writes are done. */
  async dispatch(action) {
    const result = await this.store.dispatch(action);
    await flushPromises();
    return result;
  }

  signIn(email: string) {
    return this.dispatch(signIn(createTestProvider(email)));
  }

  runSync() {
    return this.dispatch(syncAccount());
  }

  updateExplorer(update: ExplorerUpdate) {
    this.now += 1000;
    return this.dispatch(updateActiveExplorer(update));
  }

  /** Leaves the session open. */
  async beginRound(results: boolean[], skillId: SkillId = 'place-value') {
    this.store.dispatch(beginSession({ skillId, trickId: null }));
    for (const correct of results) {
      this.now += 5000;
      this.store.dispatch(submitAnswer({ correct, responseMs: 4000, level: 1 }));
    }
    await this.dispatch(countPlayTime(results.length * 5));
  }

  /** Returns the session and its answers. */
  async playRound(results: boolean[], skillId?: SkillId) {
    await this.beginRound(results, skillId);
    const { session, answers } = this.explorer.openSession;
    await this.dispatch(endSession());
    return { session, answers };
  }

  /** Returns all that every device must agree on for the active explorer, history included. */
  async readSharedState() {
    const { profile, skillProgress, ownership, recentSessions, dailyPlay } = this.explorer;
    const months = await listHistoryMonths(this.storage, profile.id);
    const history = await Promise.all(months.map((month) => readHistory(this.storage, profile.id, month)));
    const logs = history
      .flatMap(({ sessions }) => sessions)
      .sort((a, b) => (a.session.id < b.session.id ? -1 : 1));
    const days = mergeDays([...history.flatMap((month) => month.days), ...dailyPlay]).sort((a, b) =>
      a.date < b.date ? -1 : 1,
    );
    return { profile, skillProgress, ownership, recentSessions, logs, days };
  }

  /** Counts documents from now on as Firestore bills queries: one that finds nothing costs one read. */
  recordUsage() {
    const usage = { queryReadCount: 0, writtenPaths: [] as string[] };
    this.handleRequest = async ({ method, paths, send }) => {
      const result = await send();
      if (method === 'writeDocuments' || method === 'deleteDocuments') usage.writtenPaths.push(...paths);
      else usage.queryReadCount += Array.isArray(result) ? Math.max(1, result.length) : 1;
      return result;
    };
    return usage;
  }

  /** Runs `action` once, just before the first request of `method` to a path that matches `pathPattern`. */
  runBeforeRequest(method: string, pathPattern: RegExp, action: () => Promise<unknown>) {
    this.handleRequest = async (request) => {
      if (request.method === method && request.paths.some((path) => pathPattern.test(path))) {
        this.clearFaults();
        await action();
      }
      return request.send();
    };
  }

  clearFaults() {
    this.handleRequest = (request) => request.send();
    this.handleStorageWrite = () => {};
  }
}

/** Two passes: the first uploads every device's changes, and the second downloads the later devices'. */
export async function syncDevices(...devices: TestDevice[]) {
  for (const device of [...devices, ...devices]) await device.runSync();
}
