import { resolve } from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['**/*.e2e.ts'],
    globalSetup: '../scripts/test-setup.mjs',
    setupFiles: resolve(import.meta.dirname, 'support/each-file.ts'),
    // Journeys keep nothing in modules, so a worker need load Playwright only once.
    isolate: false,
    maxWorkers: '75%',
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
