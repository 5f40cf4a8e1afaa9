module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Inline requires leave re-exports eager, and zod's index re-exports some fifty translations.
      test: (path) => /node_modules.(zod|@react-navigation)\b/.test(path),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
