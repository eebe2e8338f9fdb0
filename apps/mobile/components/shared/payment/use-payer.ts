import type { CardInput, PaymentMethod, SavedCard } from '@errand/core';

import { useSavedCards, useTakesCards } from '@/api/payments';
import { useBalance } from '@/api/wallet';
import type { PayWith } from '@/stores/draft';

import { readCard, useCardForm, type CardForm } from './card-form';

export interface Payer {
  /** Every way to pay that is on offer. */
  offered: PayWith[];
  payWith: PayWith;
  method: PaymentMethod;
  balance: number | undefined;
  savedCards: SavedCard[];
  cardForm: CardForm;
  /** What a payment needs, or undefined while the new card has faults, which are then shown. */
  read: () => Promise<{ method: PaymentMethod; card?: CardInput } | undefined>;
}

const SAVED = 'saved:';

export function methodOf(payWith: PayWith): PaymentMethod {
  return payWith === 'wallet' || payWith === 'cash' ? payWith : 'card';
}

/** Keeps to the wanted way to pay while it is on offer, and otherwise takes the first that can work. */
export function usePayer(
  wanted: PayWith | undefined,
  methods: readonly PaymentMethod[],
  fallback: 'card' | 'cash' = 'card',
): Payer {
  const takesCards = useTakesCards();
  const balance = useBalance().data;
  const savedCards = useSavedCards().data ?? [];
  const cardForm = useCardForm();

  const saved = savedCards.map(({ id }): PayWith => `${SAVED}${id}`);
  const all: PayWith[] = ['wallet', ...(takesCards ? [...saved, 'card' as const] : []), 'cash'];
  const offered = all.filter((choice) => methods.includes(methodOf(choice)));
  const preferred: (PayWith | undefined)[] = [
    wanted,
    balance === 0 ? undefined : 'wallet',
    saved[0],
    fallback,
    'cash',
  ];
  const payWith = preferred.find((choice) => choice && offered.includes(choice)) ?? 'wallet';
  const method = methodOf(payWith);

  async function read(): ReturnType<Payer['read']> {
    if (method !== 'card') return { method };
    const card = payWith === 'card' ? await readCard(cardForm) : { savedId: payWith.slice(SAVED.length) };
    return card && { method, card };
  }

  return { offered, payWith, method, balance, savedCards, cardForm, read };
}

/** How much the wallet lacks, when it is the way to pay. */
export function shortfall({ method, balance }: Payer, amount: number): number {
  return method === 'wallet' && balance !== undefined ? Math.max(0, amount - balance) : 0;
}
