import * as v from 'valibot';
import {
  dailyPlaySchema,
  ownershipSchema,
  profileSchema,
  sessionLogSchema,
  skillProgressSchema,
} from '../../engine/model';
import { mergeDailyPlay, mergeOwnership, mergeProfiles, mergeSkillProgress } from '../../engine/sync/merge';
import type { CloudDocument, CloudWrite, DocumentFields } from './types';

export const CLOUD_FORMAT_VERSION = 1;

/** A document was written by a later release, so this one must neither merge nor overwrite it. */
export class NewerFormatError extends Error {}

export interface Collection<T> {
  name: string;
  schema: v.GenericSchema<unknown, T>;
  getId(record: T): string;
  /** Absent for records that never change. */
  mergeRecords?(a: T, b: T): T;
}

function defineCollection<T>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
  getId: (record: T) => string,
  mergeRecords?: (a: T, b: T) => T,
): Collection<T> {
  return { name, schema, getId, mergeRecords };
}

const { session: sessionSchema, answers: answersSchema } = sessionLogSchema.entries;
const answerListSchema = v.object({ sessionId: v.string(), answers: answersSchema });

export const PROFILES = defineCollection('profiles', profileSchema, ({ id }) => id, mergeProfiles);

export const SUBCOLLECTIONS = {
  skillProgress: defineCollection(
    'skillProgress',
    skillProgressSchema,
    ({ skillId }) => skillId,
    mergeSkillProgress,
  ),
  ownership: defineCollection('ownership', ownershipSchema, ({ itemId }) => itemId, mergeOwnership),
  dailyPlay: defineCollection('dailyPlay', dailyPlaySchema, ({ date }) => date, mergeDailyPlay),
  sessions: defineCollection('sessions', sessionSchema, ({ id }) => id),
  answers: defineCollection('answers', answerListSchema, ({ sessionId }) => sessionId),
};

export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getProfilePath(userId: string, profileId: string): string {
  return `${getUserPath(userId)}/${PROFILES.name}/${profileId}`;
}

export function getAccountMarkerPath(userId: string): string {
  return `deletedAccounts/${userId}`;
}

function encodeRecord(record: object): DocumentFields {
  return { ...record, formatVersion: CLOUD_FORMAT_VERSION };
}

/** Returns null for a malformed document, and throws NewerFormatError for one in a later format. */
export function decodeDocument<T>(collection: Collection<T>, { id, fields }: CloudDocument): T | null {
  const { formatVersion } = fields;
  if (typeof formatVersion === 'number' && formatVersion > CLOUD_FORMAT_VERSION)
    throw new NewerFormatError(`${collection.name}/${id} has formatVersion ${formatVersion}`);
  const result = v.safeParse(collection.schema, fields);
  return result.success && collection.getId(result.output) === id ? result.output : null;
}

export function decodeDocuments<T>(collection: Collection<T>, documents: CloudDocument[]): T[] {
  return documents.map((stored) => decodeDocument(collection, stored)).filter((record) => record !== null);
}

/** The write merges `record` with a valid stored document, and replaces a malformed one. */
export function createWrite<T extends object>(
  parentPath: string,
  collection: Collection<T>,
  record: T,
): CloudWrite {
  const { name, getId, mergeRecords } = collection;
  const write = { path: `${parentPath}/${name}/${getId(record)}`, fields: encodeRecord(record) };
  if (!mergeRecords) return write;
  return {
    ...write,
    mergeFields: (stored) => {
      const storedRecord = decodeDocument(collection, stored);
      return encodeRecord(storedRecord ? mergeRecords(record, storedRecord) : record);
    },
  };
}

/** Replaces a profile with a marker that holds no personal data. */
export function createDeletionMarkerWrite(userId: string, profileId: string): CloudWrite {
  return { path: getProfilePath(userId, profileId), fields: encodeRecord({ deleted: true }) };
}

export function isDeletionMarker({ fields }: CloudDocument): boolean {
  return fields.deleted === true;
}
