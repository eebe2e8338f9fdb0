import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: { errand: 'apps/server/src/cli/main.ts', 'server/cityThread': 'apps/server/src/city/thread.ts' },
  platform: 'node',
  fixedExtension: false,
  dts: false,
  // dist/ also holds the web app, which is built apart.
  clean: ['dist/server', 'dist/assets'],
  copy: [{ from: 'apps/server/assets', to: 'dist' }],
  // The private workspaces go in. Any other library must be one of the package's dependencies.
  deps: { onlyBundle: [] },
  outputOptions: { chunkFileNames: 'server/[name].js' },
});
