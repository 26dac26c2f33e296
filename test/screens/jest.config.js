const path = require("node:path");

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "react-freeze",
  "standard-navigation",
  "@?expo",
  "nativewind",
  "@gorhom",
  "@shopify",
  "@noble",
  "@scure",
  "@peculiar",
  "asn1js",
  "uuid",
  "p-limit",
  "yocto-queue",
  "d3-",
];

function createProject(platform) {
  const caller = { name: "metro", bundler: "metro", platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, "../.."),
    resolver: "<rootDir>/test/screens/support/resolver.js",
    roots: ["<rootDir>/test/screens"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/screens/support/native-mocks.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transform: {
      "/node_modules/.+\\.m?[jt]sx?$": ["babel-jest", { caller }],
      // The phone bundles run the app's code through the React Compiler, so these tests do too.
      "\\.[jt]sx?$": ["babel-jest", { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
  };
}

module.exports = {
  globalSetup: "./support/global-setup.js",
  globalTeardown: "./support/global-teardown.js",
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ["ios", "android"].map(createProject),
};
