import type { Lang, Role } from '@errand/core';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Services } from '../services';

/** Who may call a route: anyone, anyone signed in, or one role. Ownership is checked where the record is read. */
export type Access = 'public' | 'user' | Role;

export interface Caller {
  id: string;
  role: Role;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, services: Services) => void;

export const OK = { ok: true } as const;

/** The first of our languages that the request names, else Vietnamese. */
export function langOf(request: FastifyRequest): Lang {
  const named = /(?:^|,)\s*(vi|en)\b/i.exec(request.headers['accept-language'] ?? '')?.[1];
  return named?.toLowerCase() === 'en' ? 'en' : 'vi';
}

export function isHttps({ publicUrl }: Services): boolean {
  return publicUrl?.startsWith('https:') ?? false;
}

export function originOf(services: Services, request: FastifyRequest): string {
  return services.publicUrl ?? `${request.protocol}://${request.host}`;
}
