// The compiler keeps a call's result until its arguments change. Screens call helpers that read the current
// language, which would then go stale, so only the kit is compiled.
const isInKit = (file) => /[\\/]mobile[\\/]components[\\/]ui[\\/]/.test(file);

module.exports = (api) => {
  api.cache(true);
  return {
    // zustand's middleware uses import.meta, which would leave the web page blank.
    presets: [
      ['babel-preset-expo', { unstable_transformImportMeta: true, 'react-compiler': { sources: isInKit } }],
    ],
    plugins: [
      '@lingui/babel-plugin-lingui-macro',
      ['react-native-unistyles/plugin', { root: 'app', autoProcessPaths: ['mobile/components'] }],
    ],
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
