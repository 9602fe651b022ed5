import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/src/**/*.test.ts', 'apps/mobile/scripts/**/*.test.ts'],
    setupFiles: ['./vitest.setup.mjs'],
    // The first content test of a file loads the data packages.
    testTimeout: 120_000,
  },
});
