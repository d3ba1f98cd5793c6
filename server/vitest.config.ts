import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Some tests start server processes, which takes seconds on a loaded machine.
    testTimeout: 60_000,
  },
});
