export const ORDER_TYPES = ['gift', 'purchase', 'shop', 'delivery', 'collect'] as const;
export const PAYMENT_METHODS = ['wallet', 'card', 'transfer', 'cash'] as const;
/** The kinds of stop that a request may name. Only a failed hand-over adds a `return`. */
export const NAMED_STOP_KINDS = ['buy', 'pickup', 'dropoff'] as const;
export const STOP_KINDS = [...NAMED_STOP_KINDS, 'return'] as const;
/** `meet` starts a collection that has no package. */
export const TASKS = [
  'take_cash',
  'meet',
  'load',
  'buy',
  'collect',
  'hand_over',
  'show_card',
  'give_back',
] as const;

type OrderType = (typeof ORDER_TYPES)[number];
type PaymentMethod = (typeof PAYMENT_METHODS)[number];
type NamedKind = (typeof NAMED_STOP_KINDS)[number];
export type Task = (typeof TASKS)[number];

/** What rides on the bike: suppliers' products, things bought from a list, the customer's package, or nothing. */
export type Cargo = 'products' | 'list' | 'package' | 'nothing';

export interface Service {
  cargo: Cargo;
  /** It may carry the customer's package in place of its usual cargo. */
  takesPackage: boolean;
  mostDropoffs: number;
  /** Where a cash order is paid. A gift's receiver never pays. */
  cashAt: 'pickup' | 'dropoff';
  /** It comes with a card, and has its receiver's link from the start. */
  hasCard: boolean;
  /** The courier collects money at its drop-offs. */
  collects: boolean;
}

const PLAIN = { takesPackage: false, mostDropoffs: 1, hasCard: false, collects: false };

/** All that tells one service from another. Other code asks this table, or asks a stop for its tasks. */
export const SERVICES: Record<OrderType, Service> = {
  gift: { ...PLAIN, cargo: 'products', takesPackage: true, cashAt: 'pickup', hasCard: true },
  shop: { ...PLAIN, cargo: 'products', cashAt: 'dropoff' },
  purchase: { ...PLAIN, cargo: 'list', cashAt: 'dropoff' },
  delivery: { ...PLAIN, cargo: 'package', takesPackage: true, mostDropoffs: 10, cashAt: 'pickup' },
  collect: {
    ...PLAIN,
    cargo: 'nothing',
    takesPackage: true,
    mostDropoffs: 10,
    cashAt: 'pickup',
    collects: true,
  },
};

/** A request, a draft or an order. */
interface Shipment {
  type: OrderType;
  package?: object;
}

export function cargoOf({ type, package: parcel }: Shipment): Cargo {
  return parcel && SERVICES[type].takesPackage ? 'package' : SERVICES[type].cargo;
}

/** The stop that the customer names before the drop-offs. With products it is only there to pay cash at. */
export function firstStopKind(
  shipment: Shipment,
  method: PaymentMethod,
): Exclude<NamedKind, 'dropoff'> | undefined {
  const cargo = cargoOf(shipment);
  if (cargo === 'list') return 'buy';
  const paysAtHome = method === 'cash' && SERVICES[shipment.type].cashAt === 'pickup';
  return cargo !== 'products' || paysAtHome ? 'pickup' : undefined;
}

/** Suppliers come just before the drop-offs, after a cash gift's sender. */
export function withSupplierStops<Stop extends { kind: string }>(named: Stop[], suppliers: Stop[]): Stop[] {
  const isDropoff = (stop: Stop): boolean => stop.kind === 'dropoff';
  return [...named.filter((stop) => !isDropoff(stop)), ...suppliers, ...named.filter(isDropoff)];
}

/** What the courier does at one stop of a new order. */
export function tasksAt(
  shipment: Shipment & { paymentMethod: PaymentMethod },
  stop: { kind: NamedKind; collectAmount?: number },
): Task[] {
  const { cashAt, hasCard } = SERVICES[shipment.type];
  const cargo = cargoOf(shipment);
  const atDoor = stop.kind === 'dropoff';
  const wanted: Partial<Record<Task, boolean>> = {
    take_cash: shipment.paymentMethod === 'cash' && stop.kind === cashAt,
    meet: stop.kind === 'pickup' && cargo === 'nothing',
    load: stop.kind === 'pickup' ? cargo === 'package' : stop.kind === 'buy' && cargo === 'products',
    buy: stop.kind === 'buy' && cargo === 'list',
    collect: atDoor && Boolean(stop.collectAmount),
    hand_over: atDoor && cargo !== 'nothing',
    show_card: atDoor && hasCard,
  };
  return TASKS.filter((task) => wanted[task]);
}
