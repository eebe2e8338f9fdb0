/** Every query key. A shorter key is a prefix of the longer ones, and invalidates them all. */
export const keys = {
  config: ['config'],
  me: ['me'],
  addresses: ['addresses'],
  products: ['products'],
  productList: (search: object) => ['products', 'list', search],
  product: (id: string) => ['products', 'one', id],
  tags: ['products', 'tags'],
  wallet: ['wallet'],
  walletBalance: ['wallet', 'balance'],
  walletTransactions: ['wallet', 'transactions'],
  orders: ['orders'],
  orderLists: ['orders', 'list'],
  orderList: (scope: string) => ['orders', 'list', scope],
  order: (id: string) => ['orders', 'one', id],
} as const;
