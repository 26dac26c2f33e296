import { defineConfig, type Plugin } from "vitest/config";

const PROJECT_NAMES = ["unit", "integration", "native"];

/** The library's entry file repeats its default export as `module.exports`, which Vite rejects. */
const socketLibraryPlugin: Plugin = {
  name: "socket-library-exports",
  transform: (code, id) =>
    id.endsWith("/react-native-tcp-socket/src/index.js")
      ? code.replace("module.exports =", "void")
      : null,
};

export default defineConfig({
  plugins: [socketLibraryPlugin],
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    // Integration tests mostly wait on their own PostgreSQL servers.
    maxWorkers: 3,
    expect: { poll: { timeout: 30_000, interval: 100 } },
    // Inlined, so that its import of react-native can be mocked.
    server: { deps: { inline: ["react-native-tcp-socket"] } },
    projects: PROJECT_NAMES.map((name) => ({
      extends: true,
      test: { name, include: [`test/${name}/**/*.test.ts`] },
    })),
  },
});
