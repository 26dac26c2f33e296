const { builtinModules } = require("node:module");

const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// Each layer may import only the layers listed before it.
const LAYERS = [
  "utils",
  "constants",
  "services",
  "postgres",
  "servers",
  "monitor",
  "store",
  "hooks",
  "components",
  "app",
];
const TOOLING_DIRECTORIES = ["dev", "test", "bench"];
const PLATFORM_FREE_LAYERS = ["postgres", "servers", "monitor"];

const NODE_MODULES = {
  regex: `^(node:.*|${builtinModules.filter((name) => name !== "buffer").join("|")})$`,
  message: "Hermes has no Node built-in modules.",
};
const PLATFORM_MODULES = {
  regex: "^(react|expo|@expo|@react-|zustand|buffer$|@/services/device/)",
  message: "This layer runs unchanged on Hermes, in the browser and in Node.",
};
const PARENT_IMPORTS = { regex: "^\\.\\./", message: "Import other directories through @/." };

function createLayerConfig(layer, layerIndex) {
  const forbiddenDirectories = [...LAYERS.slice(layerIndex + 1), ...TOOLING_DIRECTORIES];
  const patterns = [
    NODE_MODULES,
    PARENT_IMPORTS,
    {
      regex: `^@/(${forbiddenDirectories.join("|")})/`,
      message: `${layer}/ may import only lower layers.`,
    },
    ...(PLATFORM_FREE_LAYERS.includes(layer) ? [PLATFORM_MODULES] : []),
  ];
  return { files: [`${layer}/**`], rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", ".cache/", "android/", "ios/", "test-results/"] },
  expoConfig,
  { rules: { curly: ["error", "multi-line"] } },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: ["test/screens/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.tsx", ...LAYERS.map((layer) => `${layer}/**`)],
    rules: {
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: "NativeWind drops function styles on native. Use active: classes.",
        },
        {
          selector:
            "JSXOpeningElement:has(> JSXAttribute[name.name='className']) > JSXAttribute[name.name='style'] > JSXExpressionContainer > ArrayExpression",
          message: "NativeWind appends to a style array, so a memoized one keeps old classes.",
        },
      ],
    },
  },
  ...LAYERS.map(createLayerConfig),
]);
