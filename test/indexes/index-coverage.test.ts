import { FieldPath } from "firebase-admin/firestore";
import { describe, expect, test } from "vitest";
import deployedConfig from "../../firestore.indexes.json";
import { startBackend } from "../support/backend";
import { SERVER_COLLECTIONS } from "../support/server-collections";
import { findMissingIndexes } from "./index-coverage";
import { recorded } from "./record-operations";

const ascending = (fieldPath) => ({ fieldPath, order: "ASCENDING" });
const descending = (fieldPath) => ({ fieldPath, order: "DESCENDING" });

const CONFIG = {
  indexes: [
    { collectionGroup: "items", fields: [ascending("kind"), descending("date")] },
    { collectionGroup: "items", fields: [ascending("open"), descending("date")] },
  ],
  fieldOverrides: [
    { collectionGroup: "items", fieldPath: "*", indexes: [] },
    { collectionGroup: "items", fieldPath: "words", indexes: [{ order: "ASCENDING" }] },
    { collectionGroup: "items", fieldPath: "size", indexes: [{ order: "ASCENDING" }] },
  ],
};

/** Runs the query, and returns the fields of each index that `CONFIG` lacks for it. */
async function findMissingFields(buildQuery) {
  await buildQuery(startBackend().ctx.db.collection("items")).get();
  return findMissingIndexes(CONFIG, recorded.queries.pop()).map(({ fields }) => fields);
}

test.each([
  [
    "equality filters whose composite indexes merge",
    (items) => items.where("kind", "in", ["a"]).where("open", "==", true).orderBy("date", "desc"),
  ],
  [
    "a document id tie-break in the sort direction",
    (items) =>
      items
        .where("open", "==", true)
        .orderBy("date", "desc")
        .orderBy(FieldPath.documentId(), "desc"),
  ],
  [
    "equality filters on the keys of an indexed map",
    (items) => items.where("words.a", "==", true).where(new FieldPath("words", "c++"), "==", true),
  ],
  ["a range filter on an indexed field", (items) => items.where("size", ">", 1).limit(1)],
])("no index is missing for %s", async (_, buildQuery) => {
  expect(await findMissingFields(buildQuery)).toEqual([]);
});

test.each([
  ["a filter on an exempt field", (items) => items.where("body", "==", ""), [ascending("body")]],
  ["a sort in an exempt direction", (items) => items.orderBy("size", "desc"), [descending("size")]],
  [
    "an equality filter with no composite index",
    (items) => items.where("open", "==", true).where("size", "==", 1).orderBy("date", "desc"),
    [ascending("size"), descending("date")],
  ],
  [
    "the implicit ascending sort of a counted range",
    (items) => items.where("open", "==", true).where("date", ">", "").count(),
    [ascending("open"), ascending("date")],
  ],
])("an index is missing for %s", async (_, buildQuery, expectedFields) => {
  expect(await findMissingFields(buildQuery)).toEqual([expectedFields]);
});

describe("firestore.indexes.json", () => {
  const { indexes, fieldOverrides } = deployedConfig;

  test("names only collections that the server uses", () => {
    for (const { collectionGroup } of [...indexes, ...fieldOverrides])
      expect(SERVER_COLLECTIONS).toContain(collectionGroup);
  });

  test("is within Firestore's limits of 200 composite indexes and 200 field overrides", () => {
    expect(indexes.length).toBeLessThanOrEqual(200);
    expect(fieldOverrides.length).toBeLessThanOrEqual(200);
  });
});
