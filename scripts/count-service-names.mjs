// What differs between services belongs in their two tables. This fails when too much of it has leaked out.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sourceFiles } from './build.mjs';
import { ROOT } from './steps.mjs';

const MOST = 20;
const SOURCES = ['packages/core/src', 'apps/server/src', 'apps/mobile'];
const TABLES = ['packages/core/src/services.ts', 'apps/mobile/lib/services.ts'];
const NAME = "'(?:gift|purchase|shop|delivery|collect)'";
const COMPARISON = new RegExp(
  [
    // A task's `kind` may be spelt like a service, and asking for it is the right way.
    `(?<![kK]ind )[!=]==\\s+${NAME}`,
    `${NAME}\\s+[!=]==`,
    `case ${NAME}`,
    `${NAME}(?=[^[\\]]*\\]\\.includes\\()`,
    `'(?:=|!=|<>)', ${NAME}`,
  ].join('|'),
  'g',
);

const places = SOURCES.flatMap(sourceFiles)
  .filter((file) => /\.tsx?$/.test(file) && !TABLES.includes(file))
  .flatMap((file) => {
    const text = readFileSync(join(ROOT, file), 'utf8');
    return [...text.matchAll(COMPARISON)].map(
      ({ 0: words, index }) => `${file}:${text.slice(0, index).split('\n').length}  ${words}`,
    );
  });

if (places.length > MOST) {
  console.log(places.join('\n'));
  process.exitCode = 1;
}
console.log(
  `A service's name is compared in ${places.length} places outside the tables. The most is ${MOST}.`,
);
