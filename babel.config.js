// zip.js can fetch a codec or a part of itself with `import()`, which Hermes refuses to compile.
// The app asks for neither.
const withoutImportCalls = ({ template }) => ({
  visitor: {
    Import: (path) =>
      void path.parentPath.replaceWith(
        template.expression.ast`Promise.reject(new Error('import() is not available'))`
      ),
  },
});

// Jest runs CommonJS, which has no `import()`.
const importByRequire = ({ template }) => ({
  visitor: {
    Import: ({ parentPath: call }) =>
      void call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`
      ),
  },
});

module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    // Phones run each worklet from a copy of its source. A browser needs none.
    plugins: web ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
    // Takes only the Paper components that are imported.
    env: {
      test: { plugins: [importByRequire] },
      production: {
        plugins: [
          ['react-native-paper/babel', { mappings: require.resolve('./scripts/paperImports') }],
        ],
      },
    },
    overrides: [{ test: (file) => /@zip\.js/.test(file ?? ''), plugins: [withoutImportCalls] }],
  };
};
