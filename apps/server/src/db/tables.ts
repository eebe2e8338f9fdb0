import type {
  AccountKind,
  Arrival,
  CardBrand,
  CashSettlement,
  Charge,
  Lang,
  OrderStatus,
  OrderType,
  PaymentError,
  PaymentLine,
  PaymentMethod,
  QuickReply,
  Role,
  Withdrawal,
} from '@errand/core';

// Only types that SQLite and PostgreSQL read alike: times are epoch milliseconds, flags 0 or 1, JSON is text.
type Millis = number;
export type Flag = 0 | 1;
type Json = string;

/** Why money moved. */
export type Cause =
  | 'topup'
  | 'payout'
  /** Money arrived whose owner is not known. */
  | 'unmatched'
  | 'sent_back'
  | 'payment'
  | 'refund'
  /** An amount became due, or stopped being so. */
  | 'due'
  | 'goods_paid'
  | 'goods_returned'
  /** What an order held went to its courier, its suppliers and Errand. */
  | 'earned'
  | 'tip'
  | 'collection'
  | 'collection_return'
  | 'collection_handed'
  | 'collection_written_off'
  | 'courier_settled'
  | 'supplier_paid'
  | 'adjustment';

export type TimerKind = 'order' | 'charge' | 'look_up' | 'notice' | 'prune';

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
    courierDeclinedAt: Millis | null;
    notices: Flag;
    /** The wallet's, and the only running balance. */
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
    /** Hours, closed dates and time to prepare. */
    opening: Json;
    sharePercent: number;
    linkToken: string | null;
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
    /** Its shop said so, and no operator has set its stock since. `stock` is then only what orders have reserved. */
    soldOut: Flag;
    tags: Json;
    photos: Json;
    giftable: Flag;
    hidden: Flag;
    /** The catalogue's revision when an operator last wrote this product. */
    revision: number;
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
    settlementStatus: CashSettlement['status'] | null;
    /** It was cancelled, and its courier has yet to bring the goods back. */
    goodsOut: Flag;
    /** Separated by spaces, and null without products. */
    supplierIds: string | null;
    startLat: number;
    startLng: number;
    record: Json;
  };
  /** Finds an ended order by its code, a contact's number, or a word of a contact's folded `name`. */
  orderTerms: { term: string; orderId: string; name: string };
  /** Finds an order by a link's token. The order's record says whether the link still works. */
  links: { token: string; orderId: string };
  /** Jobs that a courier released, or was taken off. */
  formerJobs: { courierId: string; orderId: string };
  messages: {
    id: string;
    orderId: string;
    /** The courier whom the conversation is with. */
    courierId: string;
    byUserId: string;
    text: string;
    quickReply: QuickReply | null;
    photoId: string | null;
    at: Millis;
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
    stars: number;
    reviews: number;
  };
  /** One row for each line of a posting. Rows are never changed or deleted. */
  ledger: {
    /** The posting's. Its lines sum to zero. */
    id: string;
    account: AccountKind;
    /** A user, a supplier or an order, and empty for an account of which there is only one. */
    ownerId: string;
    amount: number;
    cause: Cause;
    orderId: string | null;
    byUserId: string | null;
    method: PaymentMethod | null;
    purpose: PaymentLine['cause'] | null;
    /** A reason or a reference. */
    note: string | null;
    at: Millis;
  };
  timers: { kind: TimerKind; key: string; runAt: Millis; tries: number };
  charges: {
    id: string;
    userId: string;
    /** Null for a top-up. */
    orderId: string | null;
    amount: number;
    status: Charge['status'];
    method: 'card' | 'transfer';
    error: PaymentError | null;
    /** It failed because nobody waits for it any more. */
    cancelled: Flag;
    /** It is done, but came too late for its order. */
    inWallet: Flag;
    /** This and the next three are a transfer's. */
    memo: string | null;
    bank: Json | null;
    received: number;
    expiresAt: Millis | null;
    confirmUrl: string | null;
    brand: CardBrand;
    last4: string;
    saveCard: Flag;
    createdAt: Millis;
  };
  /** Money that reached the operator's account. */
  arrivals: Pick<Arrival, 'id' | 'source' | 'bankId' | 'amount' | 'memo' | 'status'> & {
    userId: string | null;
    at: Millis;
  };
  withdrawals: Omit<Withdrawal, 'note' | 'at'> & { userId: string; note: string | null; at: Millis };
  savedCards: { id: string; userId: string; token: string; brand: CardBrand; last4: string };
  /** `seq` is a user's newest event. `polledAt` and `seenSeq` are of a customer's last noted poll, or else 0. */
  eventCursors: { userId: string; seq: number; polledAt?: Millis; seenSeq?: number };
  /** The latest SMS or mail on each subject of an order, and how many there have been. */
  notices: {
    orderId: string;
    subject: string;
    toCustomer: Flag;
    count: number;
    textHash: string;
    sent: Flag;
  };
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
  orderPhotos: { photoId: string; orderId: string; keptFromCustomer: Flag };
}
