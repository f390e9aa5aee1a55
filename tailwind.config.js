const { colors, fonts } = require("./src/shared/theme/tokens.json");

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const toChannels = (hex) =>
  hex
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16))
    .join(" ");

const buildVariables = (palette) =>
  Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [`--color-${toKebabCase(name)}`, toChannels(hex)]),
  );

const colorClasses = Object.fromEntries(
  Object.keys(colors.light)
    .map(toKebabCase)
    .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ["./src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "media",
  corePlugins: {
    // Each Poppins weight is its own font family, so font-medium must not also set fontWeight.
    fontWeight: false,
    // A browser reset, which React Native components do not need.
    preflight: false,
  },
  theme: {
    colors: { ...colorClasses, transparent: "transparent", white: "#FFFFFF", black: "#000000" },
    fontFamily: { regular: [fonts.regular], medium: [fonts.medium], semibold: [fonts.semibold] },
    fontSize: {
      display: ["36px", "44px"],
      title: ["24px", "32px"],
      heading: ["18px", "26px"],
      subheading: ["16px", "22px"],
      body: ["14px", "20px"],
      caption: ["12px", "16px"],
      input: "16px",
    },
    extend: {
      borderRadius: { tile: "16px", button: "20px", card: "24px", header: "28px", sheet: "40px" },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": buildVariables(colors.light),
        "@media (prefers-color-scheme: dark)": { ":root": buildVariables(colors.dark) },
      }),
  ],
};
