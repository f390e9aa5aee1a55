const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: require.resolve("./src/global.css"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
