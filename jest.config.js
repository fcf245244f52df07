import { fileURLToPath } from 'node:url';
import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';
import { TEST_WORKER_COUNT } from './dev/testing/workerCount.js';

// Without this, Expo replaces Node's fetch with a stub and axios never reaches the API.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const SOURCE_PATTERN = '\\.[jt]sx?$';
// Prefixes of the packages that ship ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  '@gluestack-ui',
  '@lobehub',
  'supercluster',
  'kdbush',
];

// The feature and unit tests run under one preset, which keeps `npm test` short.
const IOS_TESTS = [
  '<rootDir>/e2e/native/{acceptance,offline,platform,features}/*.test.jsx',
  '<rootDir>/mobile/**/*.test.{js,jsx}',
];
const ANDROID_TESTS = [
  '<rootDir>/e2e/native/{acceptance,offline,platform,android}/*.test.jsx',
  '<rootDir>/mobile/services/device/*.test.{js,jsx}',
];

// The shipped bundle is built for Hermes and with React Compiler, so the tests are too.
function createTransform(presetTransform) {
  const [babelJest, { caller }] = presetTransform[SOURCE_PATTERN];
  const babelOptions = {
    configFile: fileURLToPath(new URL('e2e/native/support/babel.config.cjs', import.meta.url)),
    babelrc: false,
    caller: { ...caller, engine: 'hermes', supportsReactCompiler: true },
  };
  return { ...presetTransform, [SOURCE_PATTERN]: [babelJest, babelOptions] };
}

function createProject(displayName, { watchPlugins, passWithNoTests, ...preset }, testMatch) {
  return {
    ...preset,
    displayName,
    testEnvironment: '<rootDir>/e2e/native/support/environment.mjs',
    testMatch,
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/e2e/native/support/runtimeGlobals.js',
      '<rootDir>/e2e/native/support/nativeModuleMocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/e2e/native/support/failOnConsole.js'],
    transform: createTransform(preset.transform),
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
      // Large files that are plain CommonJS already.
      '/node_modules/(react-native/Libraries/Renderer/implementations/|expo/virtual/streams)',
    ],
  };
}

export default {
  projects: [
    createProject('ios', iosPreset, IOS_TESTS),
    createProject('android', androidPreset, ANDROID_TESTS),
  ],
  maxWorkers: TEST_WORKER_COUNT,
  // A worker grows with each file, and freeing its heap takes longer than the default 500 ms.
  workerIdleMemoryLimit: '800MB',
  workerGracefulExitTimeout: 10_000,
  testSequencer: '<rootDir>/e2e/native/support/sequencer.mjs',
  globalSetup: '<rootDir>/e2e/native/support/globalSetup.mjs',
  globalTeardown: '<rootDir>/e2e/native/support/globalTeardown.mjs',
  testTimeout: 90_000,
};
