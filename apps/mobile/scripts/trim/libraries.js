const { build } = require('esbuild');

/** Large libraries of which the app uses little. No other library may import one, or both copies would be sent. */
const LIBRARIES = ['zod', '@lingui/core', 'libphonenumber-js/max', 'zustand/middleware'];

/** Every name in the braces of an import or an export, and every `z.name`. */
function importedNames(source) {
  const braced = [...source.matchAll(/\b(?:import|export) \{([^}]+)\}/g)].flatMap((found) => found[1].match(/\w+/g));
  const dotted = [...source.matchAll(/\bz\s*\.(\w+)/g)].map((found) => found[1]);
  // `z.core` is named only for its types, and would bring everything.
  return new Set([...braced, ...dotted.filter((name) => name !== 'core')]);
}

/** Of each library, the exports that the source names and what those need. */
async function trimLibraries(source) {
  const names = importedNames(source);
  const files = {};
  for (const library of LIBRARIES) {
    const used = Object.keys(require(library)).filter((name) => names.has(name));
    if (used.length === 0) throw new Error(`The source names no export of ${library}.`);
    const { outputFiles } = await build({
      stdin: { contents: `export { ${used.join()} } from '${library}';`, resolveDir: __dirname },
      define: { 'process.env.NODE_ENV': '"production"' },
      bundle: true,
      format: 'esm',
      minifySyntax: true,
      write: false,
    });
    files[`${library}.js`] = outputFiles[0].text;
  }
  return files;
}

module.exports = { LIBRARIES, trimLibraries };
