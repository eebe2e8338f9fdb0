// Fails when a catalogue and the source disagree, or when a translation loses or invents a placeholder.
const { getCatalogs } = require('@lingui/cli/api');
const { getConfig } = require('@lingui/conf');

function placeholders(text) {
  const names = [...text.matchAll(/\{(\w+)\}|\{(\w+), (?:plural|select)|<(\d+)>/g)].map(
    (found) => found[1] ?? found[2] ?? `<${found[3]}>`,
  );
  return [...new Set(names)].sort().join();
}

function faultsIn(locale, source, catalogue) {
  const stale = Object.entries(catalogue)
    .filter(([id]) => !source[id])
    .map(([, { message }]) => `${locale}: stale: ${message}`);
  const wrong = Object.entries(source).flatMap(([id, { message }]) => {
    const translation = catalogue[id]?.translation;
    if (!translation) return `${locale}: missing: ${message}`;
    return placeholders(translation) === placeholders(message)
      ? []
      : `${locale}: placeholders differ: ${message}`;
  });
  return [...stale, ...wrong];
}

async function main() {
  const config = getConfig();
  const [catalog] = await getCatalogs(config);
  const source = await catalog.collect();
  const faults = [];
  for (const locale of config.locales) faults.push(...faultsIn(locale, source, await catalog.read(locale)));

  if (faults.length === 0) return console.log(`All ${Object.keys(source).length} messages are translated.`);
  console.error(`${faults.join('\n')}\nRun npm run extract -w apps/mobile, then fill in locales/vi.po.`);
  process.exitCode = 1;
}

main();
