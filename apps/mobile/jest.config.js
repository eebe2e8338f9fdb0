const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@formatjs',
  '@gorhom',
  'nanoid',
];

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/testing/environment.ts',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/native-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/testing/each-test.ts'],
    transform: { '\\.po$': '<rootDir>/testing/po-transformer.js' },
    // React's renderer is plain JavaScript, and by far the slowest file for Babel.
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/Renderer/implementations/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Its phone build needs the phone's XMLHttpRequest.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '../../scripts/test-setup.mjs',
  // With no cache, the first test waits for Babel to compile the whole app: minutes on a busy machine.
  testTimeout: 480_000,
  maxWorkers: 2,
};
