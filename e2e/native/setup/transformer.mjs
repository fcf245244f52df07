// babel-jest with one cache for both presets. Jest keeps a cache for each project, and without
// this each preset and each worker would transform every module of the app on a first run.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createTransformer as createBabelTransformer } from 'babel-jest';
import { getOrComputeEntry } from './fileCache.mjs';

const BABEL_CONFIG_PATH = fileURLToPath(new URL('babel.config.cjs', import.meta.url));
const INLINE_SOURCE_MAP_PATTERN = /\n\/\/# sourceMappingURL=data:.*$/;

const hashValues = (values) => createHash('sha1').update(values.join('\0')).digest('hex');

const TOOLCHAIN_HASH = hashValues([
  readFileSync(new URL(import.meta.url)),
  readFileSync(BABEL_CONFIG_PATH),
  readFileSync(new URL('../../../package-lock.json', import.meta.url)),
]);

function createTransformer({ caller }) {
  const babelTransformer = createBabelTransformer({
    configFile: BABEL_CONFIG_PATH,
    babelrc: false,
    // The shipped bundle is built for Hermes and with React Compiler, so the tests are too.
    caller: { ...caller, engine: 'hermes', supportsReactCompiler: true },
  });

  function getCacheKey(source, path, { config, instrument }) {
    // Outside production, babel-preset-expo uses the platform only to inline process.env.EXPO_OS.
    const platform = source.includes('EXPO_OS') ? caller.platform : 'any';
    const relativePath = relative(config.rootDir, path);
    return hashValues([TOOLCHAIN_HASH, platform, instrument, relativePath, source]);
  }

  function transformSource(source, path, options) {
    const { code, map } = babelTransformer.process(source, path, options);
    // Only a debugger reads the inline copy of `map`, which is most of the output's size.
    const isLibrary = path.includes('node_modules');
    return { code: isLibrary ? code.replace(INLINE_SOURCE_MAP_PATTERN, '') : code, map };
  }

  return {
    canInstrument: true,
    getCacheKey,
    process(source, path, options) {
      return getOrComputeEntry(
        join(options.config.cacheDirectory, 'stoopside-transforms'),
        getCacheKey(source, path, options),
        () => transformSource(source, path, options),
      );
    },
  };
}

export default { createTransformer };
