import type { OrderType } from '@errand/core';
import { t } from '@lingui/core/macro';

/** How the app shows a service. Its rules are in core. Words are functions, so that they follow the language. */
interface ServiceLook {
  art: 'gift' | 'cart' | 'basket' | 'package' | 'banknote';
  /** The kind of order, as a noun. */
  name: () => string;
  /** What starts one, on Home and in the wizard. */
  action: () => string;
  pitch: () => string;
  orderTitle: (names: { receiver: string; store: string }) => string;
  /** Who hands over the money when the order is paid in cash. */
  whoPaysCash: () => string;
  atFirstStop: () => string;
  goodsOnBoard: () => string;
  stopsStepTitle: () => string;
}

const plain = {
  whoPaysCash: () => t`The receiver pays at the drop-off`,
  atFirstStop: () => t`At the shop`,
  goodsOnBoard: () => t`Picked up`,
  stopsStepTitle: () => t`Stops`,
};

export const SERVICE_LOOKS = {
  gift: {
    ...plain,
    art: 'gift',
    name: () => t`Gift`,
    action: () => t`Send a gift`,
    pitch: () => t`Pick a present, and write the card that goes with it`,
    orderTitle: ({ receiver }) => t`Gift for ${receiver}`,
    whoPaysCash: () => t`The courier comes to you first`,
    stopsStepTitle: () => t`Receiver and note`,
  },
  purchase: {
    ...plain,
    art: 'cart',
    name: () => t`Purchase`,
    action: () => t`Buy for me`,
    pitch: () => t`A courier buys your list at any store you name`,
    orderTitle: ({ store }) => t`Purchase at ${store}`,
    goodsOnBoard: () => t`Bought`,
  },
  shop: {
    ...plain,
    art: 'basket',
    name: () => t`Shopping`,
    action: () => t`Shop`,
    pitch: () => t`Goods from our checked suppliers, brought to you`,
    orderTitle: ({ store }) => t`Order from ${store}`,
  },
  delivery: {
    ...plain,
    art: 'package',
    name: () => t`Delivery`,
    action: () => t`Deliver`,
    pitch: () => t`A package from one place to another`,
    orderTitle: ({ receiver }) => t`Parcel for ${receiver}`,
    whoPaysCash: () => t`The sender pays at the pick-up`,
    atFirstStop: () => t`At the pick-up`,
  },
  collect: {
    ...plain,
    art: 'banknote',
    name: () => t`Cash collection`,
    action: () => t`Collect cash`,
    pitch: () => t`A courier collects money and returns it to you`,
    orderTitle: ({ receiver }) => t`Cash from ${receiver}`,
    whoPaysCash: () => t`You pay the fee at the pick-up`,
    atFirstStop: () => t`At the pick-up`,
  },
} satisfies Record<OrderType, ServiceLook>;
