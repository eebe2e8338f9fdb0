// What an order is found by. These rows are stored, so a change here needs a migration that writes them again.
import { foldText, orderCode } from '@errand/core';
import type { Tables } from './tables';

interface Findable {
  id: string;
  stops: { contactName?: string; contactPhone?: string }[];
}

export function nameWords(name: string): string[] {
  return foldText(name).match(/\S+/g) ?? [];
}

export function codeTerm(idOrCode: string): string {
  return `#${orderCode(idOrCode)}`;
}

/** Its code, and each contact's number and words. A customer or a courier is found through their account instead. */
export function termsOf({ id: orderId, stops }: Findable): Tables['orderTerms'][] {
  const rows = new Map<string, Tables['orderTerms']>();
  const add = (term: string, name = ''): unknown => rows.set(`${term} ${name}`, { term, orderId, name });
  add(codeTerm(orderId));
  for (const { contactName = '', contactPhone } of stops) {
    if (contactPhone) add(contactPhone);
    const words = nameWords(contactName);
    for (const word of words) add(word, words.join(' '));
  }
  return [...rows.values()];
}
