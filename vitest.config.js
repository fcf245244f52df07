import { defineConfig } from 'vitest/config';
import { TEST_WORKER_COUNT } from './dev/testing/workerCount.js';

const S3_TESTS = 'server/src/adapters/s3MediaStore.test.js';
const PRODUCTION_MODULE_PATTERN = /\/(server|domain)\/src\/.*(?<!\.test)\.js$/;

export default defineConfig({
  test: {
    maxWorkers: TEST_WORKER_COUNT,
    restoreMocks: true,
    // The workers share the cores, and a timeout only has to catch a hang.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{domain,server,dev,bench,e2e/processes}/**/*.test.js'],
          exclude: ['**/node_modules/**', S3_TESTS],
          // Loading the server's modules takes longer than most test files do.
          isolate: false,
          // Node imports these itself, as in production, and Vite does not transform them.
          server: { deps: { external: [PRODUCTION_MODULE_PATTERN] } },
          globalSetup: 'dev/testing/vitestGlobalSetup.js',
        },
      },
      { extends: true, test: { name: 'release', include: ['e2e/release/appConfig.test.js'] } },
      { extends: true, test: { name: 'bundles', include: ['e2e/release/bundles.test.js'] } },
      { extends: true, test: { name: 's3', include: [S3_TESTS] } },
    ],
  },
});
