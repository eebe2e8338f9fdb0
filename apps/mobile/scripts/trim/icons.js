const { readFileSync } = require('node:fs');

const subsetFont = require('subset-font');

const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** The Ionicons that the source names. Any quoted word may be a name, so a name is never put together from parts. */
async function trimIcons(source) {
  const words = new Set([...source.matchAll(/['"]([a-z][a-z-]*)(?=['"])/g)].map((found) => found[1]));
  const glyphs = Object.entries(require(`${IONICONS}/glyphmaps/Ionicons.json`)).filter(([name]) =>
    words.has(name),
  );
  const font = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
  const characters = String.fromCodePoint(...glyphs.map(([, code]) => code));
  return {
    'Ionicons.ttf': await subsetFont(font, characters, { targetFormat: 'truetype' }),
    'Ionicons.json': JSON.stringify(Object.fromEntries(glyphs)),
  };
}

module.exports = { trimIcons };
