import { exportBundles } from '@stoopside/dev/exportBundles';
import { describe, expect, it } from 'vitest';

const FORBIDDEN_SOURCE = /^\/(dev|e2e|bench|server)\/|\/react-native-web\//;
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
});
