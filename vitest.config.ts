import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    setupFiles: ["test/support/seed-properties.ts"],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    silent: "passed-only",
    // Each worker loads the server once. Tests share no data: each has its own Firestore project.
    isolate: false,
    // Tests mostly wait for the emulators, and the default on two cores is a single worker.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["{apps/functions,packages,dev,bench}/**/*.test.ts"],
          exclude: ["dev/app/**", "**/node_modules/**"],
        },
      },
      {
        extends: true,
        test: {
          name: "emulators",
          include: ["test/{api,indexes,rules}/**/*.test.ts"],
          setupFiles: ["test/indexes/require-indexes.ts"],
        },
      },
    ],
  },
});
