// npm runs this before it packs the project, as for an install from git, but also after every plain install.
import { realpathSync } from 'node:fs';
import { ensureServer, ensureWebApp } from './build.mjs';
import { ensurePackages } from './install.mjs';
import { ROOT, finish } from './steps.mjs';

const { npm_command: command, npm_config_global: global, npm_config_local_prefix: project } = process.env;

const isPlainInstall =
  !['pack', 'publish', 'link', 'run', 'run-script'].includes(command) &&
  global !== 'true' &&
  realpathSync(project ?? ROOT) === ROOT;

if (!isPlainInstall) {
  await finish([ensurePackages()]);
  await finish([ensureServer(), ensureWebApp()]);
}
