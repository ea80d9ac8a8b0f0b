const TEST_DIRECTORY = "<rootDir>/../../test/app";

/** Packages that publish ES modules or untranspiled source, by name prefix. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@?firebase",
  "@reduxjs",
  "@shopify/flash-list",
  "immer",
  "lucide-react-native",
  "react-redux",
  "standard-navigation",
];

function createProject(platform) {
  const babelOptions = {
    presets: [require.resolve("babel-preset-expo")],
    plugins: [require.resolve("@babel/plugin-transform-dynamic-import")],
    caller: { name: "metro", bundler: "jest", platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", TEST_DIRECTORY],
    testMatch: ["**/*.test.ts?(x)"],
    setupFilesAfterEnv: [`${TEST_DIRECTORY}/support/setup.ts`],
    transform: {
      "\\.[jt]sx?$": ["babel-jest", babelOptions],
      "\\.mjs$": ["babel-jest", babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  // On a cold cache, the first test of a file also transforms every module that it loads lazily.
  testTimeout: 300_000,
  // The default leaves one of two cores idle.
  maxWorkers: 2,
  projects: ["ios", "android"].map(createProject),
};
