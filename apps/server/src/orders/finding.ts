import { parseContactPhone } from '@errand/core';
import type { OperatorOrderQuery } from '@errand/core';
import { sql } from 'kysely';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import { codeTerm, nameWords, termsOf } from '../db/orderTerms';
import { newestFirst } from '../db/paging';
import type { Tables } from '../db/tables';
import type { Services } from '../services';
import { mapReadable } from './store';

type OrdersQuery = SelectQueryBuilder<Tables, 'orders', object>;

/** A row matches if it has this term, and its name has all of these words. */
interface Wanted {
  term: string;
  words: string[];
}

const CODE = /^(?:#\s*|[\da-f-]{30})?[\da-f]{6}$/i;

/** The words that most Vietnamese names share, the least common first. */
const COMMONEST = ['van', 'thi', 'nguyen'];

/** The word likely to have the fewest rows, all of which may be read. A given name comes last. */
function rarestOf(words: string[]): string[] {
  return words
    .toReversed()
    .sort((a, b) => COMMONEST.indexOf(a) - COMMONEST.indexOf(b))
    .slice(0, 1);
}

/** Six letters may be a code and a name at once. */
function readWanted(q: string): { phone?: string; words: string[]; wanted: Wanted[] } {
  const phone = parseContactPhone(q);
  if (phone) return { phone, words: [], wanted: [{ term: phone, words: [] }] };
  const words = nameWords(q);
  const code = CODE.test(q) ? [{ term: codeTerm(q), words: [] }] : [];
  return { words, wanted: [...code, ...rarestOf(words).map((term) => ({ term, words }))] };
}

function hasWords(column: string, words: string[]): RawBuilder<boolean> {
  const each = words.map(
    (word) => sql`' ' || ${sql.ref(column)} || ' ' like ${`% ${word.replace(/[%_!]/g, '!$&')} %`} escape '!'`,
  );
  return sql`${sql.join([sql`1 = 1`, ...each], sql` and `)}`;
}

function matches({ term, name }: Tables['orderTerms'], wanted: Wanted): boolean {
  return term === wanted.term && wanted.words.every((word) => name.split(' ').includes(word));
}

/** The ids of the next page of `orders` that `q` finds, and one more if there is one. */
export async function findOrderIds(
  services: Services,
  orders: OrdersQuery,
  { q = '', cursor, limit }: OperatorOrderQuery,
): Promise<string[]> {
  const { read } = services.db;
  const { phone, words, wanted } = readWanted(q);
  if (wanted.length === 0) return [];
  const page = { cursor, limit: limit + 1 };
  const people = read
    .selectFrom('users')
    .select('users.id')
    .where('deletedAt', 'is', null)
    .where((eb) =>
      phone
        ? eb.or([eb('phone', '=', phone), eb('contactPhone', '=', phone)])
        : hasWords('foldedName', words),
    );

  const open = await orders.select(['id', 'record']).where('active', '=', sql.lit(1)).execute();
  const ids = mapReadable(services, open, (order) =>
    termsOf(order).some((row) => wanted.some((one) => matches(row, one))) ? order.id : undefined,
  );
  for (const column of ['customerId', 'courierId'] as const) {
    const theirs = orders.select('id').where(column, 'in', people);
    ids.push(...(await newestFirst(theirs, page, ({ id }) => id)).items);
  }
  for (const { term, words: others } of wanted) {
    const ended = read
      .selectFrom('orderTerms')
      .select('orderId as id')
      .distinct()
      .where('term', '=', term)
      .where(
        hasWords(
          'name',
          others.filter((word) => word !== term),
        ),
      )
      .where((eb) => eb.exists(orders.select('id').where('orders.id', '=', sql.ref<string>('orderId'))));
    ids.push(...(await newestFirst(ended, page, ({ id }) => id, 'orderId')).items);
  }
  return [...new Set(ids)]
    .filter((id) => !cursor || id < cursor)
    .sort()
    .slice(-page.limit);
}
