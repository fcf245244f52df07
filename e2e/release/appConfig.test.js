import { existsSync } from 'node:fs';
import { MOBILE_DIRECTORY, runExpo } from '@stoopside/dev/expoCli';
import spanishPermissions from '@stoopside/mobile/localization/languages/es/permissions.json' with { type: 'json' };
import { describe, expect, it } from 'vitest';

const config = JSON.parse(
  await runExpo(MOBILE_DIRECTORY, ['config', '--type', 'introspect', '--json'], {
    PUBLIC_URL: 'https://stoopside.example.org',
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const usageKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.includes('UsageDescription'))
  .sort();
const intentData = manifest.application[0].activity[0]['intent-filter'].flatMap(({ data = [] }) =>
  data.map(({ $ }) => $),
);

describe('the iOS project', () => {
  it('asks only for the permissions that the app uses', () => {
    expect(usageKeys).toEqual([
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(usageKeys)('has its own explanation for %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Stoopside /);
  });

  it('has a Spanish explanation for every permission', () => {
    expect(Object.keys(spanishPermissions.ios).sort()).toEqual(usageKeys);
  });

  it('registers the stoopside scheme', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('stoopside');
  });

  it('claims the link domain', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:stoopside.example.org',
    ]);
  });
});

describe('the Android project', () => {
  it('asks only for the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      // expo-image-picker needs it for the camera on Android 9 and earlier.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('registers the stoopside scheme', () => {
    expect(intentData).toContainEqual({ 'android:scheme': 'stoopside' });
  });

  it('claims the /l/ links of the link domain', () => {
    expect(intentData).toContainEqual({
      'android:scheme': 'https',
      'android:host': 'stoopside.example.org',
      'android:pathPrefix': '/l/',
    });
  });
});

describe('the icons', () => {
  it.each([...new Set(JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g))])(
    'include %s',
    (path) => {
      expect(existsSync(new URL(path, MOBILE_DIRECTORY))).toBe(true);
    },
  );
});
