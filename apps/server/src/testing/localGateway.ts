import { SANDBOX_CARDS } from '@errand/core';
import type { ChargeRequest, Verdict } from '../ports/gateway';
import { startLocalServer } from './localServer';

/** `lose_request` and `refuse` act before the gateway does its work, the others after it. */
export type Mishap = 'lose_request' | 'refuse' | 'lose_reply' | 'stall' | 'error';

type Call = 'charge' | 'lookUp' | 'void';

const SECRET = 'local-gateway-secret';

function decide({ key, card }: ChargeRequest): Verdict {
  if (!card) return { status: 'pending', confirmUrl: `https://gateway.example/${key}` };
  if (!('number' in card)) return { status: 'done' };
  if (card.number === SANDBOX_CARDS.declined) return { status: 'declined', error: 'card_declined' };
  if (card.number === SANDBOX_CARDS.asksBank)
    return { status: 'pending', confirmUrl: `https://bank.example/${key}` };
  return { status: 'done', cardToken: card.save ? `token-${key}` : undefined };
}

/** A gateway that keeps the documented contract over a bad network. It records every charge call, repeats included. */
export async function startLocalGateway() {
  const verdicts = new Map<string, Verdict>();
  const charges: ChargeRequest[] = [];
  const plan = {
    mishap: (_call: Call): Mishap | undefined => undefined,
    /** How long a reply takes to travel. By then it may be out of date. */
    delayMs: (_call: Call) => 0,
    canVoid: true,
  };

  const server = await startLocalServer((request, response, body) => {
    const [path, named, voiding] = /^\/v1\/charges(?:\/([\w-]+)(\/void)?)?$/.exec(request.url ?? '') ?? [];
    if (!path || request.headers.authorization !== `Bearer ${SECRET}`) return response.writeHead(403).end();
    const call = voiding ? 'void' : named ? 'lookUp' : 'charge';
    const mishap = plan.mishap(call);
    if (mishap === 'lose_request') return response.destroy();
    if (mishap === 'refuse') return response.writeHead(500).end();

    const charge = body as ChargeRequest;
    const key = named ?? charge.key;
    const known = verdicts.get(key);
    if (call === 'charge') charges.push(charge);
    if (call === 'charge' && !known) verdicts.set(key, decide(charge));
    if (call === 'void' && plan.canVoid && (!known || known.status === 'pending'))
      verdicts.set(key, { status: 'voided' });

    if (mishap === 'lose_reply') return response.destroy();
    if (mishap === 'stall') return undefined;
    if (mishap === 'error') return response.writeHead(500).end(JSON.stringify({ failedOn: body }));
    const reply = JSON.stringify(verdicts.get(key) ?? { status: 'not_found' });
    return setTimeout(() => response.end(reply), plan.delayMs(call)).unref();
  });

  return {
    url: `${server.url}/v1`,
    secret: SECRET,
    close: server.close,
    plan,
    charges,
    verdicts,
    /** The customer pays on its page, if that is still possible. */
    approve(key: string) {
      if (verdicts.get(key)?.status === 'pending') verdicts.set(key, { status: 'done' });
    },
    /** Where to call back about a charge, under `/api`. */
    callbackPath: (key: string) =>
      charges.find((charge) => charge.key === key)?.callbackUrl.replace(/^.*?\/api/, ''),
    /** The charges that took money. */
    paid: () => charges.filter(({ key }) => verdicts.get(key)?.status === 'done'),
  };
}

export type LocalGateway = Awaited<ReturnType<typeof startLocalGateway>>;
