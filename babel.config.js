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

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [{ test: (file) => /@zip\.js/.test(file ?? ''), plugins: [withoutImportCalls] }],
  };
};
