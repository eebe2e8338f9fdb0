import { DeleteQueryNode, InsertQueryNode, UpdateQueryNode } from 'kysely';
import type { Compilable, CompiledQuery, Kysely } from 'kysely';
import type { Reader } from './database';
import type { Tables } from './tables';

type Read = (values: unknown) => unknown;

/** Stands for one value while the query is compiled. */
class Slot {
  constructor(readonly read: Read) {}
}

function slotsFor(sample: unknown, read: Read): unknown {
  if (typeof sample !== 'object' || sample === null) return new Slot(read);
  const inner = (part: unknown, key: string | number): unknown =>
    slotsFor(part, (values) => (read(values) as Record<string, unknown>)[key]);
  if (Array.isArray(sample)) return sample.map(inner);
  return Object.fromEntries(Object.entries(sample).map(([key, part]) => [key, inner(part, key)]));
}

function listLengths(values: object): string {
  return Object.values(values).reduce(
    (shape, value) => (Array.isArray(value) ? `${shape} ${value.length}` : shape),
    '',
  );
}

const originals = new WeakMap<Reader, Reader>();

/** Lets a short-lived handle, such as a transaction's, use what was compiled for the handle that it came from. */
export function shareCompiled<Handle extends Reader>(handle: Handle, original: Reader): Handle {
  originals.set(handle, original);
  return handle;
}

/** Either is run often and is quick. Nobody reads an `unawaited` one's answer, so a transaction need not wait for it. */
type Hint = 'frequent' | 'unawaited';

const hints = new WeakMap<CompiledQuery['query'], Hint>();

/** For PostgreSQL's driver. */
export function withHint<Query extends CompiledQuery>(compiled: Query, hint: Hint): Query {
  hints.set(compiled.query, hint);
  return compiled;
}

export function hintOf({ query }: CompiledQuery): Hint | undefined {
  return hints.get(query);
}

function givesNoRows({ query }: CompiledQuery): boolean {
  return (
    (InsertQueryNode.is(query) || UpdateQueryNode.is(query) || DeleteQueryNode.is(query)) && !query.returning
  );
}

/**
 * For hot paths, where building a query costs several times more than running it. `build` runs once, on stand-ins
 * for the values: it may pass them to the query, but not look at them. Calls may differ in the lengths of the
 * top-level lists, and in nothing else but the values. A write that returns no rows costs a transaction no round trip.
 */
export function prepared<Values extends object, Row>(
  build: (sql: Kysely<Tables>, values: Values) => Compilable<Row>,
): (db: Reader, values: Values) => Promise<Row[]> {
  const compiledFor = new WeakMap<Reader, Map<string, CompiledQuery<Row>>>();

  return async (db, values) => {
    const original = originals.get(db) ?? db;
    let compiled = compiledFor.get(original);
    if (!compiled) compiledFor.set(original, (compiled = new Map()));
    const shape = listLengths(values);
    let query = compiled.get(shape);
    if (!query) {
      query = build(db as Kysely<Tables>, slotsFor(values, (all) => all) as Values).compile();
      compiled.set(shape, withHint(query, givesNoRows(query) ? 'unawaited' : 'frequent'));
    }
    const parameters = query.parameters.map((given) => (given instanceof Slot ? given.read(values) : given));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
