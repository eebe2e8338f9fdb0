import { parseArgs } from 'node:util';
import { Dice } from '../apps/server/src/testing/dice';
import { soak } from './run';

const KILLS = { full: 50, short: 4 };

const { values } = parseArgs({
  options: { short: { type: 'boolean' }, seed: { type: 'string', default: '1' } },
});
const kills = values.short ? KILLS.short : KILLS.full;
const interrupt = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => interrupt.abort());

console.log(`Seed ${values.seed}: ${kills} kills on SQLite and ${kills} on PostgreSQL.`);
await Promise.all(
  (['sqlite', 'postgres'] as const).map(async (dialect) => {
    const started = Date.now();
    try {
      const dice = new Dice(`${values.seed}/${dialect}`);
      const figures = await soak({ dialect, kills, dice, signal: interrupt.signal });
      console.log(
        `${dialect}: the books add up, after ${Math.round((Date.now() - started) / 1000)} s`,
        figures,
      );
    } catch (error) {
      console.error(`${dialect}: FAILED`, error);
      process.exitCode = 1;
    }
  }),
);
