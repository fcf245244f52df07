export default {
  name: 'Stoopside preview',
  slug: 'stoopside-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};
