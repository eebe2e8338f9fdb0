import type { OrderStatus, PaymentMethod, Product, Session, Supplier } from '../packages/core/src';
import { AREA, SHOP } from '../apps/server/src/testing/requests';
import { Client, accepted } from './client';
import type { Traffic } from './client';
import type { Dice } from '../apps/server/src/testing/dice';

export const OPERATOR_PHONE = '+84900000001';

const CUSTOMERS = 12;
const COURIERS = 8;
// The last one runs out, so that orders compete for it.
const STOCKS = [100_000, 100_000, 25];

/** What the servers told their clients had happened. */
export interface Promises {
  orders: Set<string>;
  statuses: { orderId: string; status: OrderStatus }[];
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
export async function foundTown(traffic: Traffic, dice: Dice, codes: Map<string, string>): Promise<Town> {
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
  return {
    operator,
    customers: (await signInMany(CUSTOMERS, 920_000_000)).map(({ client }) => client),
    couriers: couriers.map(({ client }) => client),
    products: await stockShop(operator),
    promises: {
      orders: new Set(),
      statuses: [],
      payments: [],
      topUps: new Map(),
      returnedCollections: [],
      payouts: [],
      photos: [],
    },
  };
}
