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

await program.parseAsync().catch(exitWith);
