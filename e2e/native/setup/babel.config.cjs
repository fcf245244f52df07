// Jest's Babel configuration. Metro needs none.
module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Like Metro, skip React Compiler for libraries. With lazy imports, a test file transforms
      // and loads only the library modules that it uses.
      test: /node_modules/,
      presets: [['babel-preset-expo', { 'react-compiler': false, lazyImports: () => true }]],
    },
  ],
};
