export const ORDER_TYPES = ['gift', 'purchase', 'shop', 'delivery', 'collect'] as const;
export const PAYMENT_METHODS = ['wallet', 'card', 'cash'] as const;
export const STOP_KINDS = ['buy', 'pickup', 'dropoff'] as const;

type OrderType = (typeof ORDER_TYPES)[number];
type PaymentMethod = (typeof PAYMENT_METHODS)[number];
type StopKind = (typeof STOP_KINDS)[number];

/** Gifts and shopping come from a supplier, whose stop the server adds. */
export function sellsCatalogueGoods(type: OrderType): boolean {
  return type === 'gift' || type === 'shop';
}

/** The stops that the customer names, in order. */
export function stopsToAskFor(type: OrderType, method: PaymentMethod): StopKind[] {
  if (type === 'purchase') return ['buy', 'dropoff'];
  if (type === 'shop' || (type === 'gift' && method !== 'cash')) return ['dropoff'];
  return ['pickup', 'dropoff'];
}

/** Where a cash order is paid. A gift's `pickup` is its sender: the receiver never pays. */
export function cashStopKind(type: OrderType): StopKind {
  return type === 'shop' || type === 'purchase' ? 'dropoff' : 'pickup';
}

/** The supplier comes just before the drop-off, after a cash gift's sender. */
export function withSupplierStop<Stop>(stops: Stop[], supplierStop: Stop): Stop[] {
  return [...stops.slice(0, -1), supplierStop, ...stops.slice(-1)];
}
