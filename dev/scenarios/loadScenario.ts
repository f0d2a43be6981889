import { createDevice } from '../../src/engine/explorer';
import { saveDevice, saveExplorer } from '../../src/services/storage/family';
import { appendHistory } from '../../src/services/storage/history';
import { removeRecords, type KeyValueStorage } from '../../src/services/storage/records';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { SCENARIOS, type ScenarioOptions } from './scenarios';
import { SCENARIO_DEVICE_ID, type SimulatedChild } from './simulatedChild';

export async function storeChildren(storage: KeyValueStorage, children: SimulatedChild[]): Promise<void> {
  await saveDevice(storage, createDevice(SCENARIO_DEVICE_ID, Date.now()));
  for (const { explorer, history } of children) {
    await saveExplorer(storage, explorer);
    await appendHistory(storage, explorer.profile.id, history);
  }
}

/** Replaces stored data with the scenario `name`, and returns the storage that holds it. */
export async function loadScenario(
  name: string,
  options: ScenarioOptions,
  browserStorage: KeyValueStorage,
): Promise<KeyValueStorage> {
  const createChildren = SCENARIOS[name];
  if (!createChildren)
    throw new Error(`Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`);
  // Three years of history exceed a browser's localStorage quota.
  const storage = name === 'three-years' ? createMemoryStorage() : browserStorage;
  await removeRecords(storage, '');
  await storeChildren(storage, createChildren(options));
  return storage;
}
