// Fails when the built web app uses syntax or built-ins that its oldest browsers lack: Safari 15.4 and Chrome 98.
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const { parse } = require('acorn');
const { simple: walk } = require('acorn-walk');

const SCRIPTS = join(__dirname, '../../../dist/web/_expo/static/js/web');

const NEWER_METHODS =
  /^(toReversed|toSorted|toSpliced|isWellFormed|toWellFormed|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference|checkVisibility|showPopover)$/;
const NEWER_STATICS =
  /^(Object\.groupBy|Map\.groupBy|Array\.fromAsync|Promise\.(withResolvers|try)|AbortSignal\.(any|timeout)|URL\.parse|RegExp\.escape|Iterator\.from|Intl\.(Segmenter|DurationFormat))$/;

function faultsIn(source) {
  const faults = [];
  const note = ({ start, end }, what) =>
    faults.push(`${what}: …${source.slice(Math.max(start, end - 120), end)}`);
  function checkCall({ callee }) {
    const name = callee.type === 'MemberExpression' && !callee.computed && callee.property.name;
    if (name && (NEWER_METHODS.test(name) || NEWER_STATICS.test(`${callee.object.name}.${name}`)))
      note(callee, name);
  }
  // Newer syntax fails to parse. Two things of 2022 and before came to Safari only in 16.4.
  walk(parse(source, { ecmaVersion: 2022 }), {
    CallExpression: checkCall,
    NewExpression: checkCall,
    StaticBlock: (node) => note(node, 'a static block'),
    Literal: (node) => /\(\?<[=!]/.test(node.regex?.pattern ?? '') && note(node, 'a lookbehind'),
  });
  return faults;
}

const scripts = readdirSync(SCRIPTS).filter((name) => name.endsWith('.js'));
const faults = scripts.flatMap((name) => faultsIn(readFileSync(join(SCRIPTS, name), 'utf8')));
console.log(faults.join('\n') || `${scripts.length} scripts suit Safari 15.4 and Chrome 98.`);
if (faults.length > 0 || scripts.length === 0) process.exitCode = 1;
