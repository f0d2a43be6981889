import * as v from 'valibot';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export const FORMAT_VERSION = 1;

export type UnreadableReason = 'corrupt' | 'newer-version' | 'read-failed';

export type ReadResult<T> = { status: 'ok'; data: T } | { status: 'missing' } | { status: UnreadableReason };

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.unknown() }),
);

export async function readRecord<T>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, T>,
): Promise<ReadResult<T>> {
  let serialized: string | null;
  try {
    serialized = await storage.getItem(key);
  } catch {
    return { status: 'read-failed' };
  }
  if (serialized === null) return { status: 'missing' };
  const envelope = v.safeParse(envelopeSchema, serialized);
  if (!envelope.success) return { status: 'corrupt' };
  if (envelope.output.version > FORMAT_VERSION) return { status: 'newer-version' };
  const record = v.safeParse(schema, envelope.output.data);
  return record.success ? { status: 'ok', data: record.output } : { status: 'corrupt' };
}

export function writeRecord(storage: KeyValueStorage, key: string, data: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
}

export async function removeRecords(storage: KeyValueStorage, keyPrefix: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
