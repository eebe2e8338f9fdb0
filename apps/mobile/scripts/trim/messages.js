const { join } = require('node:path');

const { createCompiledCatalog, getCatalogs } = require('@lingui/cli/api');
const { getConfig } = require('@lingui/conf');
const { build } = require('esbuild');

/** The source that can run before the signed-in script has arrived. */
async function publicFiles(root) {
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: ['index.ts', 'app/**/*.tsx'],
    resolveExtensions: ['.web.tsx', '.web.ts', '.tsx', '.ts'],
    external: ['./signed-in-app', '*.po', '*.css', '*.webp', '*.jpg'],
    packages: 'external',
    bundle: true,
    metafile: true,
    outdir: 'unwritten',
    write: false,
  });
  return Object.keys(metafile.inputs).map((file) => join(root, file));
}

/** The catalogues of the public pages. The signed-in script brings the whole ones. */
async function trimMessages() {
  const config = getConfig({ cwd: join(__dirname, '../..') });
  const [catalog] = await getCatalogs(config);
  const used = await catalog.collect({ files: await publicFiles(config.rootDir) });
  const files = {};
  for (const locale of config.locales) {
    const { messages } = await catalog.getTranslations(locale, config);
    const kept = Object.fromEntries(Object.entries(messages).filter(([id]) => id in used));
    files[`${locale}.js`] = createCompiledCatalog(locale, kept, { namespace: 'es' }).source;
  }
  return files;
}

module.exports = { trimMessages };
