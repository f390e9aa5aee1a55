const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const path = require("node:path");

const config = getDefaultConfig(__dirname);
config.watchFolders = ["assets", "node_modules", "src"].map((name) =>
  path.join(__dirname, "..", name),
);

module.exports = withNativeWind(config, {
  input: "../src/global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
