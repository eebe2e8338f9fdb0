const { dirname, join } = require('node:path');

const { build } = require('esbuild');

/** Metro runs every module behind an `export *` at once. With each export named, one runs when it is first used. */
async function trimCore() {
  const index = require.resolve('@errand/core');
  const absWorkingDir = dirname(index);
  const options = { absWorkingDir, format: 'esm', metafile: true, outdir: 'unwritten', write: false };
  const whole = await build({ ...options, entryPoints: [index], bundle: true, packages: 'external' });
  const entryPoints = whole.metafile.inputs['index.ts'].imports.map(({ path }) => path);
  const { metafile } = await build({ ...options, entryPoints });
  const lines = Object.values(metafile.outputs).map(
    ({ exports, entryPoint }) =>
      `export { ${exports.join()} } from ${JSON.stringify(join(absWorkingDir, entryPoint))};`,
  );
  return { 'core.js': lines.join('\n') };
}

module.exports = { trimCore };
