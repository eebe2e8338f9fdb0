import type {
  CardBrand,
  CardError,
  CashSettlement,
  Charge,
  CourierEntry,
  Lang,
  OrderStatus,
  OrderType,
  Role,
  WalletTxn,
} from '@errand/core';

// Only types that SQLite and PostgreSQL read alike: times are epoch milliseconds, flags 0 or 1, JSON is text.
type Millis = number;
export type Flag = 0 | 1;
type Json = string;

export interface Tables {
  meta: { key: string; value: string };
  users: {
    id: string;
    role: Role;
    name: string;
    foldedName: string;
    phone: string | null;
    email: string | null;
    contactPhone: string | null;
    lang: Lang;
    vehicle: string | null;
    courierAppliedAt: Millis | null;
    balance: number;
    createdAt: Millis;
    deletedAt: Millis | null;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Millis };
  signInCodes: { account: string; codeHash: string | null; guesses: number; sentAt: Millis };
  attempts: { key: string; count: number; resetAt: Millis };
  addresses: {
    id: string;
    userId: string;
    label: string;
    text: string;
    lat: number;
    lng: number;
    directions?: string;
  };
  areas: { id: string; name: string; polygon: Json; active: Flag };
  suppliers: {
    id: string;
    name: string;
    originRegion: string;
    placeName: string;
    lat: number;
    lng: number;
    phone: string;
    approved: Flag;
    suspended: Flag;
  };
  products: {
    id: string;
    supplierId: string;
    name: string;
    nameEn: string | null;
    description: string;
    descriptionEn: string | null;
    price: number;
    stock: number;
    reserved: number;
    tags: Json;
    photos: Json;
    giftable: Flag;
    /** The catalogue's revision when an operator last wrote this product. */
    revision: number;
    /** The stock's revision when an order last moved it. */
  };
  /** `record` is the order. The other columns repeat what it is looked up by. */
  orders: {
    id: string;
    customerId: string;
    courierId: string | null;
    type: OrderType;
    status: OrderStatus;
    active: Flag;
    flagged: Flag;
    amountDue: number;
    deadlineAt: Millis | null;
    settlementStatus: CashSettlement['status'] | null;
    linkToken: string | null;
    startLat: number;
    startLng: number;
    record: Json;
  };
  couriers: {
    userId: string;
    online: Flag;
    heardAt: Millis;
    jobId: string | null;
    customerId: string | null;
    lat: number | null;
    lng: number | null;
    heading: number;
    positionAt: Millis | null;
    /** 0 for the place given on going online, which has no time of its own and yields to any report. */
    reported: Flag;
  };
  courierEntries: {
    id: string;
    courierId: string;
    orderId: string;
    kind: CourierEntry['kind'];
    amount: number;
    at: Millis;
    settledAt: Millis | null;
  };
  charges: {
    id: string;
    userId: string;
    /** Null for a top-up. */
    orderId: string | null;
    amount: number;
    status: Charge['status'];
    error: CardError | null;
    confirmUrl: string | null;
    brand: CardBrand;
    last4: string;
    saveCard: Flag;
    createdAt: Millis;
    checkAt: Millis | null;
  };
  savedCards: { id: string; userId: string; token: string; brand: CardBrand; last4: string };
  walletTxns: Omit<WalletTxn, 'at'> & { at: Millis };
  eventCursors: { userId: string; seq: number };
  events: { userId: string; seq: number; at: Millis; detail: Json };
  idempotencyKeys: { key: string; bodyHash: string; result: Json; createdAt: Millis };
  photos: {
    id: string;
    ownerId: string;
    public: Flag;
    contentType: string;
    createdAt: Millis;
    bytes: Buffer;
  };
  orderPhotos: { photoId: string; orderId: string };
}
