import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev,bench}/**/*.test.js'],
    globalSetup: 'dev/testing/vitestGlobalSetup.js',
    restoreMocks: true,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
