const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Each directory of src/ may import only the ones after it. */
const LAYERS = ["components", "hooks", "services", "storage", "platform", "domain"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: [...LAYERS.slice(0, index + 1), "navigation"].map((name) => `./src/${name}`),
}));

module.exports = defineConfig([
  expoConfig,
  { ignores: ["**/dist", "**/.expo", "artifacts", "server", "**/*.generated.ts"] },
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", __filename: "readonly" } },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}", "dev/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: ["./src", "./index.ts"], from: ["./dev", "./test"] }] },
      ],
      "no-restricted-globals": ["error", "__DEV__"],
    },
  },
  {
    files: ["src/{api,domain,services,storage}/**/*.ts"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-native*", "expo*", "@/platform/expo/*"] },
      ],
    },
  },
  // Factories of jest.mock load their modules with require.
  {
    files: ["test/**", "**/__tests__/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
