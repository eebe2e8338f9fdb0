import { describeIssues, refusalStatus, refusalText } from '@errand/core';
import type { Lang } from '@errand/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../db/unavailable';
import { langOf } from './api';
import { InvalidInput, Refusal } from './refusal';

const MOST_FIELD_ERRORS = 20;

/** An error's own fields stay out of the log: a database error carries the values of its row. */
export function loggable(error: unknown): { stack: string } {
  return { stack: error instanceof Error ? (error.stack ?? error.message) : String(error) };
}

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) return new Refusal('unavailable');
  const status = error.statusCode ?? 500;
  if (status === 404 || status === 414) return new Refusal('not_found');
  if (status === 413) return new Refusal('too_large');
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') return new InvalidInput([{ message: 'json' }]);
  return new Refusal(status < 500 ? 'invalid_input' : 'server_error');
}

function wording(refusal: Refusal, lang: Lang): { message: string; details?: object } {
  const { code, details } = refusal;
  if (!(refusal instanceof InvalidInput)) return { message: refusalText(code, lang, details), details };
  const fields = describeIssues(refusal.issues.slice(0, MOST_FIELD_ERRORS), lang);
  const message = fields.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join(' ');
  return { message, details: { fields } };
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (refusal.code === 'server_error' || error instanceof DatabaseUnavailable) {
    request.log.error({ route: request.routeOptions.url, ...loggable(error) }, 'request failed');
  }
  if (refusal.details?.retryAfterS) void reply.header('retry-after', refusal.details.retryAfterS);
  void reply
    .code(refusalStatus(refusal.code))
    .send({ code: refusal.code, ...wording(refusal, langOf(request)) });
}
