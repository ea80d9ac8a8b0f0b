import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

/** The server's subjects, upstream first. Each may import only those before it. */
const SERVER_LAYERS = [
  "platform",
  "content",
  "vulnerabilities",
  "news",
  "reading",
  "search",
  "briefings",
  "indicators",
  "reports",
  "alerts",
  "notifications",
  "newsletter",
  "billing",
  "accounts",
  "admin",
];

const subject = (name) => `./apps/functions/src/${name}`;
const TOOLING = ["./dev", "./test", "./bench"];

const importZones = [
  { target: "./packages", from: ["./apps", ...TOOLING] },
  { target: "./apps/functions", from: ["./apps/mobile", ...TOOLING] },
  { target: "./apps/mobile", from: ["./apps/functions", ...TOOLING] },
  { target: "./dev", from: ["./test", "./bench"] },
  ...SERVER_LAYERS.slice(0, -1).map((name, index) => ({
    target: subject(name),
    from: SERVER_LAYERS.slice(index + 1).map(subject),
  })),
];

export default defineConfig(
  globalIgnores(["**/dist/", "**/.cache/", "**/.expo/", "**/expo-env.d.ts", "test-results/"]),
  expo,
  {
    settings: { "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } } },
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: importZones },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // tsc checks these, and much faster.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      // RTK Query types an endpoint that takes no argument as `void`.
      "@typescript-eslint/no-invalid-void-type": "off",
      // A schema and its type share a name.
      "@typescript-eslint/no-redeclare": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**", "**/*.test.{ts,tsx}"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    ignores: ["apps/mobile/**", "dev/app/**"],
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
);
