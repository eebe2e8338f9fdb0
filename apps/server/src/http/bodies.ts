import type { FastifyInstance, FastifySchemaCompiler, FastifyServerOptions } from 'fastify';
import type { ZodType } from 'zod';
import { InvalidInput, Refusal } from './refusal';

export const BODY_BYTES = 256 * 1024;
const BODY_DEPTH = 10;

function isDeeperThan(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => isDeeperThan(inner, depth - 1));
}

const validatorFor: FastifySchemaCompiler<ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return { value: data };
    return { error: httpPart === 'params' ? new Refusal('not_found') : new InvalidInput(error.issues) };
  };

/**
 * Requests are read through their zod schemas. Replies are typed by theirs, and checked against them in tests.
 * Given at the start, these spare Fastify loading its own compilers, whose types the option is written for.
 */
export const SCHEMA_COMPILERS = {
  buildValidator: () => validatorFor,
  buildSerializer: () => () => (reply: unknown) => JSON.stringify(reply),
} as unknown as NonNullable<FastifyServerOptions['schemaController']>['compilersFactory'];

export function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    void parseJson(request, text || '{}', (error, body) => {
      done(error ?? (isDeeperThan(body, BODY_DEPTH) ? new Refusal('too_large') : null), body);
    });
  });
}
