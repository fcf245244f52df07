import { getDefaultConfig } from 'expo/metro-config';

const config = getDefaultConfig(import.meta.dirname);

// Reads `exports` as Node does, which is the default from Metro 0.88. Without it,
// @hookform/resolvers/zod resolves to CommonJS and bundles a second copy of react-hook-form.
config.resolver.unstable_resolveExportsFromPackageRoot = true;

export default config;
