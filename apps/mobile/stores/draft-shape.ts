import type {
  CardDesign,
  LatLng,
  Opening,
  OrderType,
  PackageSize,
  PaymentMethod,
  Precision,
} from '@errand/core';

export interface NamedPoint extends LatLng {
  placeName: string;
}

export interface Pin extends LatLng {
  /** Left out once a person has placed the pin. */
  precision?: Precision;
  /** A guess that nobody has yet seen on the map. */
  unchecked?: true;
}

/** The address is the customer's own text. Changing it never moves the pin, nor the other way round. */
export interface DraftStop {
  address: string;
  pin: Pin | null;
  contactName: string;
  contactPhone: string;
  /** A doubtful number that the customer has said is right, in E.164. */
  vouchedPhone?: string;
  directions: string;
  /** To collect at this door, as typed. */
  amount: string;
}

export interface Shop extends NamedPoint, Opening {
  /** Unknown in a basket that was saved by version 1. */
  id?: string;
  name: string;
}

export interface BasketLine {
  productId: string;
  qty: number;
  name: string;
  nameEn?: string;
  photo?: string;
  unitPrice: number;
  /** While the customer has yet to see that the price has changed. */
  chosenAtPrice?: number;
  shop: Shop;
  /** An instruction for the shop. */
  note?: string;
}

/** An order as it is being typed. Each service has its own, and reads only the fields that it asks for. */
export interface Draft {
  basket: BasketLine[];
  list: { text: string; qty: number }[];
  estimate: string;
  /** A gift or a collection carries the customer's own package. A delivery always does. */
  withPackage: boolean;
  /** A delivery takes cash from its receivers, and so is sent as a collection. */
  collects: boolean;
  size: PackageSize;
  weight: string;
  /** A file on this device: the photo on the card where there is one, else of the package. */
  photo: string | null;
  /** The store or the pick-up. For a gift of products, where its sender pays cash. */
  start: DraftStop;
  /** In riding order. Never empty, though the only one may be blank. */
  dropoffs: [DraftStop, ...DraftStop[]];
  /** Null for now. */
  deliverAt: string | null;
  note: string;
  design: CardDesign;
  from: string;
  anonymous: boolean;
  surprise: boolean;
  textReceiver: boolean;
  /** The receiver gives the place and time, and is called `to` until then. */
  askAddress: boolean;
  to: string;
}

/** A way to pay: `card` is a new card, and a saved one goes by its id. */
export type PayWith = PaymentMethod | `saved:${string}`;

/** A draft that has been sent. Until it has an `orderId` it is the outbox's to deliver. */
export interface Attempt {
  /** What was ordered, to tell whether the draft has been edited since. */
  contents: string;
  orderId?: string;
}

export interface DraftState {
  type: OrderType;
  drafts: Partial<Record<OrderType, Draft>>;
  attempts: Partial<Record<OrderType, Attempt>>;
  /** The idempotency key of each service's next order. Saved with the draft, so every browser tab sends the same. */
  orderKeys: Partial<Record<OrderType, string>>;
  payWith: Partial<Record<OrderType, PayWith>>;
}

export const BLANK_STOP: DraftStop = {
  address: '',
  pin: null,
  contactName: '',
  contactPhone: '',
  directions: '',
  amount: '',
};

export const BLANK_DRAFT: Draft = {
  basket: [],
  list: [{ text: '', qty: 1 }],
  estimate: '',
  withPackage: false,
  collects: false,
  size: 'S',
  weight: '',
  photo: null,
  start: BLANK_STOP,
  dropoffs: [BLANK_STOP],
  deliverAt: null,
  note: '',
  design: 'plain',
  from: '',
  anonymous: false,
  surprise: false,
  textReceiver: false,
  askAddress: false,
  to: '',
};
