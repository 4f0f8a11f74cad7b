import { defineConfig } from 'vitest/config';

const all = ['{packages/*,apps/server,apps/cli}/src/**/*.test.ts'];
/** These mock a module, or open copies of one database, whose ids would meet in the caches. */
const isolated = ['apps/server/src/db/**/*.test.ts'];

export default defineConfig({
  test: {
    // Only guards against hangs: speed is measured in bench/.
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      // Loading the server anew for each file would take longer than the tests.
      { extends: true, test: { name: 'shared', include: all, exclude: isolated, isolate: false } },
      { extends: true, test: { name: 'isolated', include: isolated } },
    ],
  },
});
