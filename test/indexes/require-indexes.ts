import { uniq } from "es-toolkit";
import { afterEach, expect } from "vitest";
import config from "../../firestore.indexes.json";
import { findMissingIndexes, hasTtlPolicy } from "./index-coverage";
import { recorded } from "./record-operations";

// The emulator enforces no index. This fails any API test whose queries would fail in the cloud.
afterEach(() => {
  const missingIndexes = recorded.queries
    .splice(0)
    .flatMap((query) => findMissingIndexes(config, query))
    .map((index) => JSON.stringify(index));
  const missingTtlPolicies = [...recorded.expiringCollections]
    .filter((collection) => !hasTtlPolicy(config, collection))
    .map((collection) => `A TTL policy on ${collection}.purgeAt`);
  recorded.expiringCollections.clear();

  const missing = uniq([...missingIndexes, ...missingTtlPolicies]);
  if (missing.length > 0) expect.fail(`firestore.indexes.json lacks:\n${missing.join("\n")}`);
});
