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

function createTransform(presetTransform) {
  const [, { caller }] = presetTransform[SOURCE_PATTERN];
  return {
    ...presetTransform,
    [SOURCE_PATTERN]: ['<rootDir>/e2e/native/setup/transformer.mjs', { caller }],
  };
}

function createProject(displayName, { watchPlugins, passWithNoTests, ...preset }, testMatch) {
  return {
    ...preset,
    displayName,
    testEnvironment: '<rootDir>/e2e/native/setup/environment.mjs',
    testMatch,
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/e2e/native/setup/runtimeGlobals.js',
      '<rootDir>/e2e/native/setup/nativeModuleMocks.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/e2e/native/setup/testingLibrary.js',
      '<rootDir>/e2e/native/setup/failOnConsole.js',
    ],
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
  // A worker grows with each file, and its replacement has to load Babel and the server again.
  workerIdleMemoryLimit: '1500MB',
  // Freeing that heap takes longer than the default 500 ms.
  workerGracefulExitTimeout: 10_000,
  globalSetup: '<rootDir>/e2e/native/setup/globalSetup.mjs',
  globalTeardown: '<rootDir>/e2e/native/setup/globalTeardown.mjs',
  testTimeout: 90_000,
};
