const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A feature may import only the features before it, so features cannot form a cycle.
const FEATURES = [
  "auth",
  "account",
  "foods",
  "notifications",
  "questionnaire",
  "kits",
  "journal",
  "reports",
  "shopping",
  "recipes",
  "meal-plan",
  "food-guide",
  "settings",
  "home",
  "shell",
];
const TEST_FILES = ["**/*.test.{ts,tsx}", "dev/testing/**", "e2e/**"];

const importZones = [
  { target: "./src/shared", from: "./src/features" },
  { target: ["./src", "./index.ts"], from: "./dev" },
  {
    target: "./src/features/*/domain/**",
    from: [
      "./src/features/*/{application,infrastructure,ui}/**",
      "./src/shared/{account,services,storage,sync,theme,ui}/**",
    ],
  },
  ...FEATURES.slice(0, -1).map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: FEATURES.slice(index + 1).map((laterFeature) => `./src/features/${laterFeature}`),
  })),
];

module.exports = defineConfig([
  { ignores: ["server", "**/dist", "**/.expo", ".cache", "android", "ios", "**/*.generated.ts"] },
  expoConfig,
  {
    settings: {
      "import/internal-regex": "^@(dev)?/",
      "import/resolver": { typescript: { project: "./tsconfig.json" } },
    },
    rules: {
      // tsc reports these, and the plugin parses every dependency to do the same.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "index.ts"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-restricted-globals": [
        "error",
        "__DEV__",
        "window",
        "document",
        "localStorage",
        "navigator",
      ],
      "no-restricted-properties": [
        "error",
        ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"].map((property) => ({
          object: "Intl",
          property,
          message: "Hermes lacks it.",
        })),
        ...["toSorted", "toReversed", "groupBy", "union", "intersection", "difference"].map(
          (property) => ({ property, message: "Hermes lacks it." }),
        ),
      ],
    },
  },
  {
    files: ["src/features/*/domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-native", "expo*", "@tanstack/*", "zustand"] },
      ],
    },
  },
  // tsc does not read tests, so ESLint reports their undefined names.
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { "no-undef": "error" },
  },
  // Playwright's fixtures call a parameter named `use`.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
]);
