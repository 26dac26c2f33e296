import { defineConfig } from "vitest/config";

const PROJECT_NAMES = ["unit", "integration", "native"];

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    // Integration tests mostly wait on their own PostgreSQL servers.
    maxWorkers: 3,
    expect: { poll: { timeout: 30_000, interval: 100 } },
    projects: PROJECT_NAMES.map((name) => ({
      extends: true,
      test: { name, include: [`test/${name}/**/*.test.ts`] },
    })),
  },
});
