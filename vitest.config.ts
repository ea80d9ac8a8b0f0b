import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    setupFiles: ["test/support/seed-properties.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    silent: "passed-only",
    // Each worker loads the server once. Tests share no data: each has its own Firestore project.
    isolate: false,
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
