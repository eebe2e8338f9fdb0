// Installs the packages, then makes the named parts ready side by side. What is up to date is left alone.
import { ensureServer, ensureWebApp } from './build.mjs';
import { ensurePackages, ensureSqlite } from './install.mjs';
import { finish } from './steps.mjs';

const PARTS = { sqlite: ensureSqlite, server: ensureServer, web: ensureWebApp };

await finish([ensurePackages()]);
await finish(process.argv.slice(2).map((name) => PARTS[name]()));
