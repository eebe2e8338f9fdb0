import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Role } from '@errand/core';
import { expect, onTestFinished } from 'vitest';
import type { ZodType } from 'zod';
import { startSession } from '../people/sessions';
import { findOrAddUser, setRole, updateUser } from '../people/users';
import { buildApp } from '../app';
import type { AppOptions } from '../app';
import type { CityService } from '../ports/city';
import { openCity } from '../city/openCity';
import { commit } from '../db/commit';
import { recordMessages } from '../notices/recorder';
import type { Parts } from '../services';
import { auditBooks } from './books';
import { testDatabase } from './databases';
import { CARD, Person } from './person';
import { AREA, SHOP } from './requests';
import { TestBank } from './testBank';

/** Its routes come a turn later, as they do from the map's thread. */
const landmarkCity = openCity(undefined).then((city): CityService => ({
  ...city,
  route: (from, to) => nextTurn(city.route(from, to)),
}));

/** The real server on a fresh database, with one service area, a clock that stands still and a bank to script. */
export async function startWorld(parts: Partial<Parts> = {}, options: Partial<AppOptions> = {}) {
  let now = Date.UTC(2027, 0, 6, 3);
  const bank = new TestBank();
  const { senders, messages } = recordMessages();
  const { server, services } = await buildApp(
    {
      db: parts.db ?? (await testDatabase()),
      clock: { now: () => now },
      city: await landmarkCity,
      codes: { kind: 'any' },
      senders,
      gateway: bank,
      bankSecret: 'test-bank-secret',
      ...parts,
    },
    { rateLimits: false, ...options },
  );
  onTestFinished(() => server.close());

  // Replies are not filtered by their schemas when serving, so here each must match its own exactly.
  const strayReplies: string[] = [];
  server.addHook('preSerialization', async (request, reply, payload) => {
    const schema = (request.routeOptions.schema?.response as Record<number, ZodType> | undefined)?.[
      reply.statusCode
    ];
    const sent = JSON.parse(JSON.stringify(payload));
    if (schema && !isDeepStrictEqual(schema.safeParse(sent).data, sent))
      strayReplies.push(`${request.url} ${JSON.stringify(sent)}`);
    return payload;
  });
  onTestFinished(() => expect(strayReplies).toEqual([]));

  const stranger = new Person(server);
  let people = 0;

  async function signIn(account: object, code = '123456') {
    const { token, user } = await stranger.post('/auth/verify', { ...account, code });
    return Object.assign(new Person(server, token), { id: user.id });
  }

  async function person(role: Role) {
    const account = { method: 'phone', value: `+8491${String(++people).padStart(7, '0')}` } as const;
    return commit(services, async (change) => {
      const { id } = await findOrAddUser(change, account, 'en');
      await updateUser(change, id, { name: `Sample ${role} ${people}` });
      if (role !== 'customer') await setRole(change, id, { role, vehicle: 'Honda Wave' });
      return Object.assign(new Person(server, await startSession(change, id)), { id });
    });
  }

  const operator = await person('operator');
  await operator.post('/operator/areas', { name: 'Sample area', polygon: AREA });
  const firstStock: Record<string, number> = {};

  async function supplier(changes: object = {}) {
    const details = {
      name: 'Sample Tea House',
      originRegion: 'Lâm Đồng',
      placeName: 'Chợ Bến Thành',
      phone: '0283822000',
    };
    return operator.post('/operator/suppliers', { ...details, ...SHOP, approved: true, ...changes });
  }

  return {
    server,
    services,
    bank,
    /** Every SMS and mail sent so far. */
    messages,
    stranger,
    operator,
    signIn,
    person,
    supplier,
    now: () => now,
    /** Moves the clock without running what falls due. */
    skip: (ms: number) => void (now += ms),
    /** Moves the clock, and runs what falls due. */
    async wait(ms: number) {
      now += ms;
      await services.runDueTimers();
    },
    async customer(balance = 0) {
      const customer = await person('customer');
      if (balance > 0) await customer.post('/wallet/topup', { amount: balance, card: CARD });
      return customer;
    },
    /** Online, at the shop. */
    async courier() {
      const courier = await person('courier');
      await courier.post('/couriers/online', { online: true, ...SHOP });
      return courier;
    },
    /** A giftable product at 250,000 with stock 5, unless told otherwise. Gives its id. */
    async product(changes: { supplierId?: string; [field: string]: unknown } = {}) {
      const supplierId = changes.supplierId ?? (await supplier()).id;
      const details = { name: 'Trà sen', price: 250_000, stock: 5, giftable: true };
      const product = await operator.post('/operator/products', { ...details, ...changes, supplierId });
      firstStock[product.id] = product.stock;
      return product.id as string;
    },
    /** The bank's feed reports money. Transfers are offered once `openBankAccount` has been called. */
    transfer: (transfer: { id: string; amount: number; memo: string }) =>
      new Person(server, 'test-bank-secret').post('/bank/transfers', transfer),
    openBankAccount: () =>
      operator.patch('/operator/settings', {
        bank: { bankBin: '970436', account: '0000000001', name: 'SAMPLE' },
      }),
    stock: async (productId: string) => (await operator.get(`/products/${productId}`)).stock as number,
    audit: () => auditBooks(services, { cardsCharged: bank.taken, firstStock }),
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
