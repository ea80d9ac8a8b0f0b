import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    setupFiles: ["test/support/seed-properties.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    silent: "passed-only",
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
        },
      },
    ],
  },
});
