const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A named import evaluates its module on first use. Default, namespace and bare imports, and `export *`, stay eager.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
