/** What the app needs of Metro, whichever entry point is bundled. */
exports.withAppSettings = (config) => {
  config.resolver.assetExts.push("woff2");
  // A module runs when it is first used, so that launch pays only for the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
