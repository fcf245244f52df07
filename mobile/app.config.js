const { PUBLIC_URL, GOOGLE_MAPS_API_KEY, APP_ID = 'org.stoopside.app' } = process.env;

if (!PUBLIC_URL) {
  throw new Error("PUBLIC_URL must be the server's address, such as https://stoopside.example.org");
}

export default {
  name: 'Stoopside',
  slug: 'stoopside',
  scheme: 'stoopside',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  experiments: { reactCompiler: true },
  extra: { apiUrl: PUBLIC_URL, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
};
