import type { Account } from '../../engine/model';
import type { SignInCredential } from '../signIn/types';

export type DocumentFields = Record<string, unknown>;

export interface DocumentPosition {
  id: string;
  /** Server time of the last write, in epoch milliseconds. */
  syncedAt: number;
}

export interface CloudDocument extends DocumentPosition {
  fields: DocumentFields;
}

/** A page starts after the document `id`, or at `syncedAt` when there is no `id`. */
export interface PageStart {
  syncedAt: number;
  id?: string;
}

export interface CloudWrite {
  path: string;
  fields: DocumentFields;
  /** If given, the document is read first, and an existing one is replaced with this function's result. */
  mergeFields?(stored: CloudDocument): DocumentFields;
}

/** The security rules denied a request, or Firestore cannot store its data. */
export class RefusedError extends Error {}

/** Methods reject with RefusedError for a refusal. Any other rejection leaves the outcome of a write unknown. */
export interface CloudDatabase {
  getDocument(path: string): Promise<CloudDocument | null>;
  listDocuments(collectionPath: string, maxCount?: number): Promise<CloudDocument[]>;
  /** Ordered by `syncedAt`, then `id`. */
  listChanges(collectionPath: string, start: PageStart, maxCount: number): Promise<CloudDocument[]>;
  /** Lists from the position of `first` to that of `last` in the same order, both included. */
  listRange(
    collectionPath: string,
    first: DocumentPosition,
    last: DocumentPosition,
  ): Promise<CloudDocument[]>;
  /** Applies all `writes` in one transaction, with one `syncedAt`. */
  writeDocuments(writes: CloudWrite[]): Promise<void>;
  deleteDocuments(paths: string[]): Promise<void>;
}

export interface Cloud {
  database: CloudDatabase;
  signIn(credential: SignInCredential): Promise<Account>;
  signOut(): Promise<void>;
  /** Waits for the stored sign-in to be restored, which can take a minute on a bad connection. */
  getUserId(): Promise<string | null>;
  revokeAppleToken(authorizationCode: string): Promise<void>;
  /** Deletes the signed-in user and their documents. Safe to repeat. */
  deleteAccount(): Promise<void>;
}
