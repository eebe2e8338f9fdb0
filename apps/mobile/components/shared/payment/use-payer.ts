import type { CardInput, Config, PaymentMethod, SavedCard } from '@errand/core';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';

import { useConfig } from '@/api/config';
import { useSavedCards } from '@/api/payments';
import { useBalance } from '@/api/wallet';
import type { PayWith } from '@/stores/draft';

import { readCard, useCardForm, type CardForm } from './card-form';

/** `page` is the gateway's own. */
export type Way = PayWith | 'page';

export interface Payer {
  /** Every way to pay that is on offer. */
  offered: Way[];
  way: Way;
  choose: (way: Way) => void;
  method: PaymentMethod;
  balance: number | undefined;
  savedCards: SavedCard[];
  cardForm: CardForm;
  /** What a payment needs, or undefined while the new card has faults, which are then shown. */
  read: () => Promise<{ method: PaymentMethod; card?: CardInput } | undefined>;
}

interface Options {
  methods: readonly PaymentMethod[];
  /** How she paid last time. */
  usual?: PayWith;
  /** With nothing else to go by, cash comes before a card or a transfer. */
  prefersCash?: boolean;
}

export const PREPAID = ['wallet', 'card', 'transfer'] as const;

const SAVED = 'saved:';

export function methodOf(way: Way): PaymentMethod {
  return way === 'wallet' || way === 'cash' || way === 'transfer' ? way : 'card';
}

function waysOn(config: Config | undefined, saved: Way[]): Way[] {
  const cards = config?.paymentMethods.includes('card') ? [...saved, ...config.cardEntries] : [];
  const transfer = config?.paymentMethods.includes('transfer') ? (['transfer'] as const) : [];
  return ['wallet', ...transfer, ...cards, 'cash'];
}

/** Keeps to what was chosen here while it is on offer, then to the usual way, and otherwise takes the first that can work. */
export function usePayer({ methods, usual, prefersCash }: Options): Payer {
  const balance = useBalance().data;
  const savedCards = useSavedCards().data ?? [];
  const cardForm = useCardForm();
  const isTyping = useStore(cardForm.store, ({ isDirty }) => isDirty);
  const [chosen, choose] = useState<Way>();

  const saved = savedCards.map(({ id }): Way => `${SAVED}${id}`);
  const offered = waysOn(useConfig().data, saved).filter((way) => methods.includes(methodOf(way)));
  const byCard: (Way | undefined)[] = [saved[0], 'card', 'page'];
  const preferred: (Way | undefined)[] = [
    chosen,
    isTyping ? 'card' : undefined,
    // Whoever typed a card and saved it does not want to type it again.
    ...(usual === 'card' ? byCard : [usual]),
    balance === 0 ? undefined : 'wallet',
    saved[0],
    prefersCash ? 'cash' : undefined,
    ...byCard,
    'transfer',
    'cash',
  ];
  const way = preferred.find((choice) => choice && offered.includes(choice)) ?? 'wallet';
  const method = methodOf(way);

  async function read(): ReturnType<Payer['read']> {
    choose(way);
    if (method !== 'card' || way === 'page') return { method };
    const card = way === 'card' ? await readCard(cardForm) : { savedId: way.slice(SAVED.length) };
    return card && { method, card };
  }

  return { offered, way, choose, method, balance, savedCards, cardForm, read };
}

/** How much the wallet lacks, when it is the way to pay. */
export function shortfall({ method, balance }: Payer, amount: number): number {
  return method === 'wallet' && balance !== undefined ? Math.max(0, amount - balance) : 0;
}
