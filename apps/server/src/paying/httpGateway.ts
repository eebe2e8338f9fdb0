import { CARD_ERRORS } from '@errand/core';
import type { CardEntry } from '@errand/core';
import * as z from 'zod';
import { callEndpoint } from '../http/outbound';
import type { Endpoint } from '../http/outbound';
import type { CardGateway, Verdict } from '../ports/gateway';

const printable = z.string().regex(/^[!-~]{1,2000}$/);
const webAddress = printable.regex(/^https?:\/\//i).refine(URL.canParse);

// A flawed detail is dropped and its status stands. Otherwise a paid charge would stay pending for ever.
const verdictSchema: z.ZodType<Verdict> = z.discriminatedUnion('status', [
  z.object({ status: z.literal('done'), cardToken: printable.optional().catch(undefined) }),
  z.object({ status: z.literal('pending'), confirmUrl: webAddress.optional().catch(undefined) }),
  z.object({ status: z.literal('declined'), error: z.enum(CARD_ERRORS).catch('card_declined') }),
  z.object({ status: z.literal('voided') }),
  z.object({ status: z.literal('not_found') }),
]);

function readVerdict(text: string): Verdict {
  try {
    return verdictSchema.parse(JSON.parse(text));
  } catch {
    // Both parsers quote what they were given, and the reply may hold the card.
    throw new Error('The card gateway answered outside its contract.');
  }
}

/** The operator's own gateway. Its contract is in docs/payments.md. */
export function httpGateway(endpoint: Endpoint, takes: readonly CardEntry[] = ['card']): CardGateway {
  async function ask(path: string, body?: object): Promise<Verdict> {
    const url = new URL(endpoint.url);
    url.pathname = url.pathname.replace(/\/*$/, path);
    return readVerdict(await callEndpoint({ ...endpoint, url: url.href }, body));
  }

  return {
    takes,
    charge: (request) => ask('/charges', { ...request, currency: 'VND' }),
    lookUp: (key) => ask(`/charges/${key}`),
    void: (key) => ask(`/charges/${key}/void`, {}),
  };
}
