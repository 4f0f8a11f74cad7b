import { defineConfig } from 'vitest/config';

// Each test waits out real silences of over two minutes, so they all run at once.
export default defineConfig({
  test: {
    include: ['e2e/faults/*.test.ts'],
    sequence: { concurrent: true },
    maxConcurrency: 10,
    testTimeout: 12 * 60_000,
  },
});
