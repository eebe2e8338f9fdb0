import { startWorld } from './world';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** A world with a customer who has 500,000, a courier, and a giftable product at 250,000 with stock 5. */
export async function startCast(supplier: object = {}) {
  const world = await startWorld({ publicUrl: 'https://errand.example' });
  const supplierId = (await world.supplier(supplier)).id;
  const [customer, courier] = [await world.customer(500_000), await world.courier()];
  return {
    world,
    customer,
    courier,
    operator: world.operator,
    supplierId,
    productId: await world.product({ supplierId }),
    /** The balance of each kind of account that has one. */
    async books() {
      const { accounts } = await world.operator.get('/operator/books');
      return Object.fromEntries(
        accounts.filter(({ balance }) => balance).map(({ kind, balance }) => [kind, balance]),
      );
    },
    net: async () => (await courier.get('/couriers/account')).net as number,
    /** Gives the failed stop's id. */
    async cantDeliver(order: { id: string }) {
      const { stops } = await courier.post(`/orders/${order.id}/problem`, {
        reason: 'Nobody answers',
        cantDeliver: true,
      });
      return stops.findLast(({ state }) => state === 'failed').id as string;
    },
    /** What the holder of an order's link sees. */
    async linkView(order: { id: string }, stopId?: string) {
      return world.stranger.get(
        `/track/${(await customer.post(`/orders/${order.id}/link`, { stopId })).token}`,
      );
    },
  };
}
