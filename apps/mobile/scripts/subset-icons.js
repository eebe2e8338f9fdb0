// Writes the Ionicons that the app's source names to the given folder: about a tenth of the font.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const subsetFont = require('subset-font');

const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Any quoted word may be an icon's name, so a name is never put together from parts. */
function quotedWords() {
  const files = ['api', 'components', 'lib'].flatMap((name) => {
    const folder = join(__dirname, '..', name);
    return readdirSync(folder, { recursive: true }).map((file) => join(folder, file));
  });
  const source = files
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'));
  const words = [...source.join().matchAll(/['"]([a-z][a-z-]*)(?=['"])/g)].map((found) => found[1]);
  return new Set(words);
}

async function main(folder) {
  const words = quotedWords();
  const glyphs = Object.entries(require(`${IONICONS}/glyphmaps/Ionicons.json`)).filter(([name]) =>
    words.has(name),
  );
  const font = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
  const characters = String.fromCodePoint(...glyphs.map(([, code]) => code));
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    join(folder, 'Ionicons.ttf'),
    await subsetFont(font, characters, { targetFormat: 'truetype' }),
  );
  writeFileSync(join(folder, 'Ionicons.json'), JSON.stringify(Object.fromEntries(glyphs)));
}

main(process.argv[2]);
