const lazyImports = [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]];

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Inline requires leave `export *` eager, and zod's index has some fifty translations.
      test: (path) => /node_modules.(zod|@react-navigation)\b/.test(path),
      plugins: lazyImports,
    },
    {
      // Jest has no Metro. This makes the app's modules load at first use there too.
      test: (path) => !/node_modules|testing|\.test\.js$/.test(path),
      env: { test: { plugins: lazyImports } },
    },
  ],
};
