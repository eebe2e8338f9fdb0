import { TIMINGS } from '@errand/core';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { emptyPostgres, postgresUrl } from '../testing/databases';
import { Person } from '../testing/person';
import { delivery } from '../testing/requests';
import { startWorld } from '../testing/world';
import { openPostgres } from './postgres';

/** Each has its own connections and memory, and so shares with the others only what a process would. */
async function startServers(count: number) {
  const url = await emptyPostgres();
  const databases = await Promise.all(Array.from({ length: count }, () => openPostgres(url)));
  const worlds = [];
  for (const db of databases) {
    onTestFinished(db.close);
    worlds.push(await startWorld({ db }));
  }
  return worlds;
}

describe.runIf(postgresUrl)('several servers on PostgreSQL', () => {
  it('migrate once when all start together', async () => {
    const [{ services }] = await startServers(6);
    const { rows } = await sql`select name from kysely_migration where name like '001%'`.execute(
      services.db.read,
    );
    expect(rows).toHaveLength(1);
  });

  it("wake each other's polls, also after their listening connections were cut", async () => {
    const [writer, reader] = await startServers(2);
    const customer = await writer.customer();
    const polling = new Person(reader.server, customer.token);
    const { read, signals } = reader.services.db;
    const listeners = sql`from pg_stat_activity where datname = current_database() and query like 'LISTEN%'`;
    const listening = async () => (await sql`select pid ${listeners}`.execute(read)).rows.length;
    const woken = vi.fn();
    signals.listen(customer.id, woken);

    async function expectWakeUp(since: number) {
      woken.mockClear();
      const poll = polling.get(`/events?since=${since}&wait=5`);
      const { id } = await customer.place(delivery());
      expect((await poll).items).toMatchObject([{ orderId: id }]);
      // A poll that runs out reads the event too, so the signal itself is checked.
      await vi.waitFor(() => expect(woken).toHaveBeenCalled(), 10_000);
    }

    await expectWakeUp(0);
    expect((await sql`select pg_terminate_backend(pid, 5000) ${listeners}`.execute(read)).rows).toHaveLength(
      2,
    );
    await expectWakeUp(1);
    await vi.waitFor(async () => expect(await listening()).toBe(2), 10_000);
    await expectWakeUp(2);
  });

  it('fire each deadline once', async () => {
    const worlds = await startServers(3);
    const customer = await worlds[0].customer(350_000);
    for (let n = 0; n < 10; n += 1) await customer.placeAndPay(delivery({ paymentMethod: 'wallet' }));
    await Promise.all(worlds.map((world) => world.wait(TIMINGS.searchMs)));
    expect(await customer.balance()).toBe(350_000);
    expect((await customer.events()).filter(({ status }) => status === 'failed')).toHaveLength(10);
    await worlds[0].audit();
  });
});
