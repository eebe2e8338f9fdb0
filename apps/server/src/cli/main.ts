#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../../../../package.json';
import { exitWith } from './failure';

// Each command is loaded only when it runs, so that none pays for another's libraries.
const program = new Command('errand').description(description).version(version);

program
  .command('demo')
  .description('run the app with sample data, a fixed code, test cards and simulated couriers')
  .option('--lan', 'let phones on this network in, and show a QR code for them')
  .option('--no-couriers', 'leave out the simulated couriers')
  .option('--no-limits', 'lift the rate limits, for load tests')
  .action(async (options) => (await import('./demoCommand')).runDemo(options));

program
  .command('stand-in')
  .description('run a server for tests: sample data, any code, a clock to move, and nothing kept')
  .option('--no-limits', 'lift the rate limits, for load tests')
  .action(async (options) => (await import('./standInCommand')).runStandIn(options));

program
  .command('city')
  .description('load streets and places from an OpenStreetMap extract')
  .argument('<source>', 'the path or URL of an .osm.pbf file')
  .option('--bbox <west,south,east,north>', 'the part to keep, in place of the service areas plus 5 km')
  .action(async (source, options) => (await import('./cityCommand')).runCity(source, options));

program
  .command('serve')
  .description('run in production: real sign-in codes, your card gateway, and no sample data')
  .action(async () => (await import('./serveCommand')).runServe());

program
  .command('operator')
  .description('make an account an operator')
  .argument('<phone or e-mail>')
  .action(async (account) => (await import('./operatorCommand')).runOperator(account));

program
  .command('backup')
  .description('copy a SQLite installation, running or not, into a new folder')
  .argument('<folder>')
  .action(async (folder) => (await import('./dataCommands')).runBackup(folder));

program
  .command('copy-to')
  .description('move a stopped SQLite installation into an empty PostgreSQL database')
  .argument('<PostgreSQL URL>')
  .action(async (url) => (await import('./dataCommands')).runCopyTo(url));

// Output that a full disk refuses is lost, and must not end the program.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);
// Whatever a command writes may hold sessions and private photos.
process.umask(0o077);
await program.parseAsync().catch(exitWith);
