import DataLoader from "dataloader";
import { memoize, uniq } from "es-toolkit";
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from "firebase-admin/firestore";
import { readAll, VALUES_PER_QUERY, type Collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { DOCUMENTS_PER_REQUEST } from "./request-limits";

// A task processes many users concurrently. These loaders merge the reads that start within a few
// milliseconds into one request. They cache nothing, so every result is as fresh as a direct read.

const BATCH_WINDOW_MS = 3;
const LOADER_OPTIONS = {
  cache: false,
  batchScheduleFn: (dispatch: () => void): unknown => setTimeout(dispatch, BATCH_WINDOW_MS),
};

const getDocumentLoader = memoize(
  (db: Firestore) =>
    new DataLoader((refs: readonly DocumentReference[]) => db.getAll(...refs), {
      ...LOADER_OPTIONS,
      maxBatchSize: DOCUMENTS_PER_REQUEST,
    }),
);

export function loadDocument<Stored>(
  ref: DocumentReference<Stored>,
): Promise<DocumentSnapshot<Stored>> {
  const snapshot = getDocumentLoader(ref.firestore).load(ref as DocumentReference);
  return snapshot as Promise<DocumentSnapshot<Stored>>;
}

/** The documents that exist among `ids`, by id. */
export async function loadByIds<Stored>(
  collection: CollectionReference<Stored>,
  ids: string[],
): Promise<Map<string, Stored>> {
  const snapshots = await Promise.all(uniq(ids).map((id) => loadDocument(collection.doc(id))));
  const existing = snapshots.filter((snapshot) => snapshot.exists);
  return new Map(existing.map((snapshot) => [snapshot.id, snapshot.data() as Stored]));
}

/** Returns a function that loads all of one user's documents in `collection`. */
export function createUserDocumentsLoader<Stored extends { userId: string }>(
  collection: Collection<Stored>,
): (ctx: Context, userId: string) => Promise<Stored[]> {
  const getLoader = memoize((db: Firestore) => {
    const readByUserIds = async (userIds: readonly string[]): Promise<Stored[][]> => {
      const documents = await readAll(collection({ db }).where("userId", "in", uniq(userIds)));
      return userIds.map((userId) => documents.filter((document) => document.userId === userId));
    };
    return new DataLoader(readByUserIds, { ...LOADER_OPTIONS, maxBatchSize: VALUES_PER_QUERY });
  });
  return (ctx, userId) => getLoader(ctx.db).load(userId);
}
