import { defineConfig } from 'vitest/config';

const S3_TESTS = 'server/src/adapters/s3MediaStore.test.js';

export default defineConfig({
  test: {
    restoreMocks: true,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{domain,server,dev,bench,e2e/processes}/**/*.test.js'],
          exclude: ['**/node_modules/**', S3_TESTS],
          globalSetup: 'dev/testing/vitestGlobalSetup.js',
        },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['e2e/release/*.test.js'],
          testTimeout: 120_000,
          fileParallelism: false,
        },
      },
      { extends: true, test: { name: 's3', include: [S3_TESTS], testTimeout: 120_000 } },
    ],
  },
});
