import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,apps/cli}/src/**/*.test.ts'],
    // Only a guard against hangs: speed is measured in bench/.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
