import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type WriteBatch,
} from "firebase-admin/firestore";
import { retryLostRaces } from "./lost-races";

/**
 * Replaces a document with what `change` makes of it, and starts over if another writer came
 * between. Whatever `change` adds to the batch commits with it; returning undefined writes nothing.
 * Unlike a transaction it takes no lock, so racers settle in milliseconds.
 */
export async function guardedWrite<Stored extends object, Next extends Stored | undefined>(
  ref: DocumentReference<Stored>,
  change: (current: Stored | undefined, batch: WriteBatch) => Next | Promise<Next>,
  readSnapshot: () => Promise<DocumentSnapshot<Stored>> = () => ref.get(),
): Promise<Next> {
  return retryLostRaces(async () => {
    const snapshot = await readSnapshot();
    const batch = ref.firestore.batch();
    const current = snapshot.data();
    const next = await change(current, batch);
    if (next === undefined) return next;
    if (current)
      batch.update(ref, replacing(current, next), { lastUpdateTime: snapshot.updateTime });
    else batch.create(ref, next as Stored);
    await batch.commit();
    return next;
  });
}

/** Only `update` takes a precondition, and it keeps the fields that it is not told to delete. */
function replacing(current: object, next: DocumentData): DocumentData {
  const gone = Object.keys(current).filter((field) => next[field] === undefined);
  return { ...next, ...Object.fromEntries(gone.map((field) => [field, FieldValue.delete()])) };
}
