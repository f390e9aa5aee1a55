module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: [
      // zustand/middleware reads import.meta, which Hermes lacks.
      ["babel-preset-expo", { jsxImportSource: "nativewind", unstable_transformImportMeta: true }],
      "nativewind/babel",
    ],
  };
};
