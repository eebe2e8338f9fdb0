// Metro bundles a font, a library or a catalogue whole. This writes the parts that are used to the given folder.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { trimCore } = require('./core');
const { trimIcons } = require('./icons');
const { trimLibraries } = require('./libraries');
const { trimMessages } = require('./messages');

const SOURCE_FOLDERS = ['api', 'app', 'components', 'lib', 'stores', '../../packages/core/src'];

function readSource() {
  return SOURCE_FOLDERS.map((name) => join(__dirname, '../..', name))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
}

async function main(folder) {
  const source = readSource();
  const parts = await Promise.all([trimIcons(source), trimLibraries(source), trimMessages(), trimCore()]);
  for (const [name, content] of parts.flatMap(Object.entries)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
}

main(process.argv[2]);
