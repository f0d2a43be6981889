import type { GenericSchema } from 'valibot';
import { deviceSchema, explorerSchema, type Device, type Explorer } from '../../engine/model';
import { removeHistory } from './history';
import { readRecord, writeRecord, type KeyValueStorage, type UnreadableReason } from './records';

const EXPLORER_PREFIX = 'numberpaw/explorer/';
const CORRUPT_EXPLORER_PREFIX = 'numberpaw/corrupt-explorer/';
// The device id is part of the key, so a replacement record never overwrites an unreadable one.
const DEVICE_PREFIX = 'numberpaw/device/';

export interface UnreadableRecord {
  key: string;
  reason: UnreadableReason;
}

export interface StoredFamily {
  device: Device | null;
  explorers: Explorer[];
  unreadableRecords: UnreadableRecord[];
}

/** Reads the device and explorer records. History is not read, so the cost does not grow with play. */
export async function loadFamily(storage: KeyValueStorage): Promise<StoredFamily> {
  const allKeys = await storage.getAllKeys();
  const unreadableRecords: UnreadableRecord[] = [];

  async function readRecords<T>(prefix: string, schema: GenericSchema<unknown, T>): Promise<T[]> {
    const records: T[] = [];
    for (const key of allKeys.filter((candidate) => candidate.startsWith(prefix))) {
      const result = await readRecord(storage, key, schema);
      if (result.status === 'ok') records.push(result.data);
      else if (result.status !== 'missing') unreadableRecords.push({ key, reason: result.status });
    }
    return records;
  }

  const [devices, explorers] = await Promise.all([
    readRecords(DEVICE_PREFIX, deviceSchema),
    readRecords(EXPLORER_PREFIX, explorerSchema),
  ]);
  const newestDevice = devices.sort((a, b) => b.createdAt - a.createdAt)[0] ?? null;
  return { device: newestDevice, explorers, unreadableRecords };
}

export function saveDevice(storage: KeyValueStorage, device: Device): Promise<void> {
  return writeRecord(storage, DEVICE_PREFIX + device.id, device);
}

export function saveExplorer(storage: KeyValueStorage, explorer: Explorer): Promise<void> {
  return writeRecord(storage, EXPLORER_PREFIX + explorer.profile.id, explorer);
}

export function findUnreadableExplorer(
  records: UnreadableRecord[],
  profileId: string,
): UnreadableRecord | undefined {
  return records.find(({ key }) => key === EXPLORER_PREFIX + profileId);
}

/** History is removed first, so an interrupted removal leaves no orphaned answers. */
export async function removeExplorer(storage: KeyValueStorage, profileId: string): Promise<void> {
  await removeHistory(storage, profileId);
  await storage.removeItem(EXPLORER_PREFIX + profileId);
}

/** Removes everything that the app has stored, unreadable records included, except the record of `deviceId`. */
export async function clearFamily(storage: KeyValueStorage, deviceId: string): Promise<void> {
  const keys = await storage.getAllKeys();
  const familyKeys = keys.filter((key) => key.startsWith('numberpaw/') && key !== DEVICE_PREFIX + deviceId);
  await Promise.all(familyKeys.map((key) => storage.removeItem(key)));
}

/** Copies a corrupt explorer record aside, so that the cloud's copy can take its key. */
export async function backUpCorruptExplorer(storage: KeyValueStorage, profileId: string): Promise<void> {
  const serialized = await storage.getItem(EXPLORER_PREFIX + profileId);
  if (serialized !== null) await storage.setItem(CORRUPT_EXPLORER_PREFIX + profileId, serialized);
}
