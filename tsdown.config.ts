import { defineConfig } from 'tsdown';

// These come as hundreds of small modules, which would take a third of every start to load one by one.
const BUNDLED = ['fastify-type-provider-zod', '@fastify/error', 'geolib', 'kysely', 'uuid', 'zod'];

export default defineConfig({
  entry: { errand: 'apps/server/src/cli/main.ts', 'server/cityThread': 'apps/server/src/city/thread.ts' },
  platform: 'node',
  fixedExtension: false,
  dts: false,
  // dist/ also holds the web app, which is built apart.
  clean: ['dist/server', 'dist/assets'],
  copy: [
    { from: 'apps/server/assets', to: 'dist' },
    ...BUNDLED.map((name) => ({ from: `node_modules/${name}/LICENSE*`, to: `dist/server/licenses/${name}` })),
  ],
  // The private workspaces go in too. Any other library must be one of the package's dependencies.
  deps: { onlyBundle: BUNDLED },
  outputOptions: { chunkFileNames: 'server/[name].js' },
});
