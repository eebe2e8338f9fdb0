import { nameIn, type OrderType } from '@errand/core';
import { plural, t } from '@lingui/core/macro';

import { currentLang } from '@/lib/i18n';
import type { Draft } from '@/stores/draft';

import { cargoIn, receiverChooses } from './request';

/** The customer has entered something. A remembered pick-up, or her own name, does not count. */
export function isBegun({ basket, list, estimate, weight, photo, note, to, dropoffs }: Draft): boolean {
  const typed = [
    estimate,
    weight,
    note,
    to,
    ...list.map(({ text }) => text),
    ...dropoffs.map(({ address }) => address),
  ];
  return basket.length > 0 || photo !== null || typed.some((text) => text.trim() !== '');
}

/** "Red roses +1", for goods from the catalogue or a list. */
export function goodsWords(type: OrderType, draft: Pick<Draft, 'basket' | 'list' | 'withPackage'>): string {
  const names = {
    products: draft.basket.map((line) => nameIn(currentLang(), line)),
    list: draft.list.map(({ text }) => text.trim()).filter(Boolean),
    package: [t`Your package`],
    nothing: [],
  }[cargoIn(type, draft)];
  return names.length > 1 ? `${names[0]} +${names.length - 1}` : (names[0] ?? '');
}

/** What, and for whom, in one line. */
export function draftWords(type: OrderType, draft: Draft): string {
  const { dropoffs } = draft;
  const [{ contactName, address }] = dropoffs;
  const door = address && (contactName.trim() || address);
  const doors =
    dropoffs.length > 1 ? plural(dropoffs.length, { one: '# drop-off', other: '# drop-offs' }) : door;
  return [goodsWords(type, draft), receiverChooses(type, draft) ? draft.to.trim() : doors]
    .filter(Boolean)
    .join(' · ');
}
