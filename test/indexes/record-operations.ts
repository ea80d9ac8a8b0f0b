import { CollectionReference, Query, Transaction, WriteBatch } from "firebase-admin/firestore";

// The Firestore SDK does not expose a query's clauses, so this module records them as they are added.

/** What this process has sent to Firestore. The reader clears both. */
export const recorded = {
  /** Each is `{ collection, filters: [{ field, operator }], sorts: [{ field, direction }] }`. */
  queries: [],
  /** The collections that received a document with a `purgeAt` field. */
  expiringCollections: new Set(),
};

const METHODS_WITHOUT_CLAUSE = [
  "select",
  "limit",
  "offset",
  "startAt",
  "startAfter",
  "endAt",
  "endBefore",
  "withConverter",
];

const shapes = new WeakMap();

function getShape(query) {
  if (query instanceof CollectionReference) return { collection: query.id, filters: [], sorts: [] };
  if (!shapes.has(query)) throw new Error("The query was built by a method that is not recorded");
  return shapes.get(query);
}

function observeMethod(prototype, methodName, onCall) {
  const original = prototype[methodName];
  prototype[methodName] = function (...args) {
    const result = original.apply(this, args);
    onCall({ receiver: this, args, result });
    return result;
  };
}

observeMethod(Query.prototype, "where", ({ receiver, args: [field, operator], result }) => {
  const shape = getShape(receiver);
  shapes.set(result, { ...shape, filters: [...shape.filters, { field: String(field), operator }] });
});

observeMethod(
  Query.prototype,
  "orderBy",
  ({ receiver, args: [field, direction = "asc"], result }) => {
    const shape = getShape(receiver);
    shapes.set(result, { ...shape, sorts: [...shape.sorts, { field: String(field), direction }] });
  },
);

for (const methodName of METHODS_WITHOUT_CLAUSE) {
  observeMethod(Query.prototype, methodName, ({ receiver, result }) => {
    shapes.set(result, getShape(receiver));
  });
}

// `count` calls `aggregate`.
for (const methodName of ["get", "stream", "aggregate"]) {
  observeMethod(Query.prototype, methodName, ({ receiver }) => {
    recorded.queries.push(getShape(receiver));
  });
}

observeMethod(Transaction.prototype, "get", ({ args: [target] }) => {
  if (target instanceof Query) recorded.queries.push(getShape(target));
});

// Single writes and transactions also go through a WriteBatch.
for (const methodName of ["create", "set", "update"]) {
  observeMethod(WriteBatch.prototype, methodName, ({ args: [ref, data] }) => {
    if (data.purgeAt) recorded.expiringCollections.add(ref.parent.id);
  });
}
