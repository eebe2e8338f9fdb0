import type { Order, Page, Product, Wallet } from '@errand/core';

import { PHONES, PLACES, RECEIVER, type Account, type Api } from './api';

// Arranging and reading through the API. The phone tests use these too, so nothing here needs a browser.

export const DROPOFF = { kind: 'dropoff', ...PLACES.tanDinh, ...RECEIVER } as const;

export async function signInBoth({ api }: { api: Api }): Promise<{ customer: Account; courier: Account }> {
  return { customer: await api.signIn(PHONES.customer), courier: await api.signIn(PHONES.courier) };
}

export async function findProduct({ api }: Account, q: string): Promise<Product> {
  const [product] = (await api.get<Page<Product>>(`/products?q=${encodeURIComponent(q)}`)).items;
  if (!product) throw new Error(`No product matches ${q}.`);
  return product;
}

export async function oneGift({ api }: Account): Promise<{ productId: string; qty: number }[]> {
  const { items } = await api.get<Page<Product>>('/products?tags=gift&q=tea');
  return items.slice(0, 1).map(({ id }) => ({ productId: id, qty: 1 }));
}

export async function paidByWallet({ api }: Account, order: Order): Promise<Order> {
  await api.post('/payments', { orderId: order.id, method: 'wallet' });
  return order;
}

export async function ordersOf({ api }: Account): Promise<Order[]> {
  return (await api.get<Page<Order>>('/orders')).items;
}

export async function balanceOf({ api }: Account): Promise<number> {
  return (await api.get<Wallet>('/wallet')).balance;
}
