import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Errand',
  slug: 'errand',
  scheme: 'errand',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }]],
  experiments: { typedRoutes: true },
};

export default config;
