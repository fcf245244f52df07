import { exportBundles } from '@stoopside/dev/exportBundles';
import { describe, expect, it } from 'vitest';

const FORBIDDEN_SOURCE = /^\/(dev|e2e|bench|server)\/|\/react-native-web\//;
const MAX_BYTE_COUNT = 5_500_000;
// The app calls nothing in these modules, and needs what they do when they load.
const SETUP_SOURCES = [
  '/node_modules/expo/build/Expo.fx.js',
  '/node_modules/expo/build/winter/runtime.native.js',
  '/node_modules/expo-asset/build/Asset.fx.js',
  '/node_modules/react-native-gesture-handler/src/init.ts',
  '/node_modules/react-native-reanimated/src/layoutReanimation/animationsManager.native.ts',
  '/node_modules/react-native-worklets/src/initializers/initializers.native.ts',
];

const bundles = await exportBundles();

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  it('is Hermes bytecode', () => {
    expect(bundles[platform].path).toMatch(/\.hbc$/);
  });

  it("contains the phone's real adapters", () => {
    expect(bundles[platform].sources).toContain('/mobile/services/device/createDeviceServices.js');
  });

  it('contains nothing from dev/, the tests, the server or the browser preview', () => {
    expect(bundles[platform].sources.filter((source) => FORBIDDEN_SOURCE.test(source))).toEqual([]);
  });

  it('is smaller than 5.5 MB', () => {
    expect(bundles[platform].byteCount).toBeLessThan(MAX_BYTE_COUNT);
  });

  it("keeps the libraries' setup modules through tree shaking", () => {
    expect(SETUP_SOURCES.filter((source) => !bundles[platform].sources.includes(source))).toEqual(
      [],
    );
  });

  it('contains one copy of react-hook-form', () => {
    expect(
      bundles[platform].sources.filter((source) => source.includes('/react-hook-form/')),
    ).toHaveLength(1);
  });
});
