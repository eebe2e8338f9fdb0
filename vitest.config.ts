import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/core/src/**/*.test.ts', 'apps/server/src/**/*.test.ts'],
    // Each test makes its own server and database, so a worker need load the source only once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
