// Jest's Babel configuration. Metro does not read it.
const LIBRARY_OPTIONS = {
  // As in Metro, React Compiler applies only to the app's own code.
  'react-compiler': false,
  // The worklets mock calls a worklet as a plain function, so it needs no serialized copy.
  worklets: false,
  reanimated: false,
  // A test file then transforms and loads only the library modules that it uses.
  lazyImports: () => true,
};

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{ test: /node_modules/, presets: [['babel-preset-expo', LIBRARY_OPTIONS]] }],
};
