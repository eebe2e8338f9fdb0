const { build } = require('esbuild');

/** Large libraries of which the app uses little. No other library may import one, or both copies would be sent. */
const LIBRARIES = ['zod', '@lingui/core', 'libphonenumber-js/max', 'zustand/middleware'];

/** The names that the source imports from the library, or reads from its namespace. Some are only types. */
function namesTaken(source, library) {
  const all = (pattern) => [...source.matchAll(new RegExp(pattern, 'g'))].map((found) => found[1]);
  const braced = all(`\\{([^{}]+)\\} from '${library}'`).flatMap((list) => list.match(/\w+/g));
  const namespaces = [...new Set(all(`\\* as (\\w+) from '${library}'`))];
  const dotted = namespaces.flatMap((namespace) => all(`\\b${namespace}\\s*\\.(\\w+)`));
  // `z.core` is named only for its types, and would bring everything.
  return new Set([...braced, ...dotted.filter((name) => name !== 'core')]);
}

/** Of each library, the exports that the source names and what those need. */
async function trimLibraries(source) {
  const files = {};
  for (const library of LIBRARIES) {
    const names = namesTaken(source, library);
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
