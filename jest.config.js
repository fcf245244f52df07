import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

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

// The shipped bundle is built with React Compiler, so the tests use it too.
function enableReactCompiler(transform) {
  const [babelJest, options] = transform[SOURCE_PATTERN];
  const caller = { ...options.caller, supportsReactCompiler: true };
  return { ...transform, [SOURCE_PATTERN]: [babelJest, { ...options, caller }] };
}

function createProject(displayName, { watchPlugins, passWithNoTests, ...preset }) {
  return {
    ...preset,
    displayName,
    testEnvironment: '<rootDir>/e2e/native/support/environment.mjs',
    testMatch: ['<rootDir>/{mobile,e2e/native}/**/*.test.{js,jsx}'],
    setupFiles: [...preset.setupFiles, '<rootDir>/e2e/native/support/nativeModuleMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/e2e/native/support/failOnConsole.js'],
    transform: enableReactCompiler(preset.transform),
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
    ],
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  globalSetup: '<rootDir>/e2e/native/support/globalSetup.mjs',
  globalTeardown: '<rootDir>/e2e/native/support/globalTeardown.mjs',
  testTimeout: 90_000,
};
