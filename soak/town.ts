import type { PaymentMethod, Product, Session, Supplier, Withdrawal } from '../packages/core/src';
import { AREA, SHOP } from '../apps/server/src/testing/requests';
import type { LocalGateway } from '../apps/server/src/testing/localGateway';
import { Client, accepted } from './client';
import type { Traffic } from './client';
import type { Dice } from '../apps/server/src/testing/dice';

export const OPERATOR_PHONE = '+84900000001';
export const BANK_SECRET = 'soak-bank-feed-secret';

const CUSTOMERS = 12;
const COURIERS = 8;
// The last one runs out, so that orders compete for it.
const STOCKS = [100_000, 100_000, 25];

/** What the servers told their clients had happened. */
export interface Promises {
  statuses: { orderId: string; status: 'accepted' | 'cancelled' }[];
  doneStops: string[];
  failedStops: string[];
  /** The bank's id and the amount. */
  transfers: string[];
  withdrawals: Map<string, Withdrawal['status']>;
  payments: { orderId: string; method: PaymentMethod }[];
  /** Each has an amount of its own. Those that were refused are here too, since none may be charged twice. */
  topUps: Map<number, 'done' | 'pending' | 'refused'>;
  returnedCollections: string[];
  payouts: string[];
  photos: string[];
}

export interface Town {
  operator: Client;
  customers: Client[];
  couriers: Client[];
  /** The bank's feed. */
  feed: Client;
  gateway: LocalGateway;
  /** Each order's customer. */
  owners: Map<string, Client>;
  /** As first stocked. */
  products: Product[];
  promises: Promises;
}

async function stockShop(operator: Client): Promise<Product[]> {
  accepted(await operator.write('/operator/areas', { name: 'Sample area', polygon: AREA }));
  const shop = { name: 'Sample shop', originRegion: 'Đà Lạt', placeName: 'Market', phone: '0900000009' };
  const supplier = accepted(
    await operator.write<Supplier>('/operator/suppliers', { ...shop, ...SHOP, approved: true }),
  );
  return Promise.all(
    STOCKS.map(async (stock, index) => {
      const product = {
        supplierId: supplier.id,
        name: `Sample tea ${index}`,
        price: 40_000,
        stock,
        giftable: true,
      };
      return accepted(await operator.write<Product>('/operator/products', product));
    }),
  );
}

/** Signs everyone in with the codes sent by SMS, and opens an area and a shop, all through the API. */
export async function foundTown(
  traffic: Traffic,
  dice: Dice,
  codes: Map<string, string>,
  gateway: LocalGateway,
): Promise<Town> {
  async function signIn(phone: string): Promise<{ client: Client; id: string }> {
    const client = new Client(traffic, dice.fork(phone));
    accepted(await client.write('/auth/code', { phone }));
    const { token, user } = accepted(
      await client.write<Session>('/auth/verify', { phone, code: codes.get(phone) }),
    );
    client.token = token;
    return { client, id: user.id };
  }
  const signInMany = (count: number, first: number): Promise<{ client: Client; id: string }[]> =>
    Promise.all(Array.from({ length: count }, (_, index) => signIn(`+84${first + index}`)));

  const { client: operator } = await signIn(OPERATOR_PHONE);
  const couriers = await signInMany(COURIERS, 910_000_000);
  for (const { client, id } of couriers) {
    accepted(
      await operator.write(`/operator/users/${id}`, { role: 'courier', vehicle: 'Motorbike' }, 'PATCH'),
    );
    accepted(await client.write('/couriers/online', { online: true, ...SHOP }));
  }
  const bank = { bankBin: '000000', account: '0000000001', name: 'SAMPLE' };
  accepted(await operator.write('/operator/settings', { bank }, 'PATCH'));
  return {
    operator,
    feed: Object.assign(new Client(traffic, dice.fork('feed')), { token: BANK_SECRET }),
    gateway,
    owners: new Map(),
    customers: (await signInMany(CUSTOMERS, 920_000_000)).map(({ client }) => client),
    couriers: couriers.map(({ client }) => client),
    products: await stockShop(operator),
    promises: {
      statuses: [],
      doneStops: [],
      failedStops: [],
      transfers: [],
      withdrawals: new Map(),
      payments: [],
      topUps: new Map(),
      returnedCollections: [],
      payouts: [],
      photos: [],
    },
  };
}
