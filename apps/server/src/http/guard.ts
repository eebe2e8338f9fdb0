import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Services } from '../services';
import { isHttps } from './api';
import type { Api, Caller } from './api';
import { networkOf } from './network';
import { Refusal } from './refusal';

const REQUESTS_PER_MINUTE = { user: 1200, address: 6000 };

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

function knownCaller(request: FastifyRequest): Caller | undefined {
  return request.caller;
}

/** Identifies the caller, counts the request, and then holds it to the route's access rule. */
export async function guardRoutes(
  api: Api,
  services: Services,
  identify: (services: Services, authorization: string | undefined) => Promise<Caller | undefined>,
  rateLimits: boolean,
): Promise<void> {
  const headers = isHttps(services)
    ? { ...API_HEADERS, 'strict-transport-security': 'max-age=31536000' }
    : API_HEADERS;
  api.decorateRequest('caller');

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} states no access rule.`);
  });

  api.addHook('onRequest', async (request, reply) => {
    void reply.headers(headers);
    if (request.routeOptions.config.access === 'public') return;
    const caller = await identify(services, request.headers.authorization);
    if (caller) request.caller = caller;
  });

  if (rateLimits) {
    await api.register(rateLimit, {
      timeWindow: 60_000,
      cache: 50_000,
      max: (request) => REQUESTS_PER_MINUTE[knownCaller(request) ? 'user' : 'address'],
      keyGenerator: (request) => knownCaller(request)?.id ?? networkOf(request),
      errorResponseBuilder: (_request, { ttl }) =>
        new Refusal('rate_limited', { retryAfterS: Math.ceil(ttl / 1000) }),
    });
  }

  api.addHook('preParsing', (request, _reply, payload, done) => {
    const { access } = request.routeOptions.config;
    const caller = knownCaller(request);
    if (access === 'public' || (caller && (access === 'user' || access === caller.role))) done(null, payload);
    else done(new Refusal(caller ? 'forbidden' : 'signed_out'));
  });
}
