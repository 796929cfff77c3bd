/** Applies the settings that the production and dev entries share. */
function extendMetroConfig(config) {
  config.resolver.sourceExts.push("sql");
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/]server[\\/](\.venv|var)[\\/]/,
  ].flat();
  // A module is evaluated on first use, so that later screens add nothing to start-up time.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { extendMetroConfig };
