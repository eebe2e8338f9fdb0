module.exports = (api) => {
  api.cache(true);
  return {
    // zustand's middleware uses import.meta, which would leave the web page blank.
    presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
    plugins: [
      '@lingui/babel-plugin-lingui-macro',
      ['react-native-unistyles/plugin', { root: 'app', autoProcessPaths: ['mobile/components'] }],
    ],
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
