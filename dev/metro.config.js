const { getDefaultConfig } = require("expo/metro-config");

const { extendMetroConfig } = require("../metro.shared");

const config = extendMetroConfig(getDefaultConfig(__dirname));
// expo-sqlite is WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");
config.watchFolders.push(require("node:path").dirname(__dirname));

module.exports = config;
