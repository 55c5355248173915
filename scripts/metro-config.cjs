const { getDefaultConfig } = require('expo/metro-config');

exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // A module is evaluated at its first use, so launch does not pay for import, export or the editors.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
