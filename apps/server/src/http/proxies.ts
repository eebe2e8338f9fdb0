import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Api } from './api';
import { Refusal } from './refusal';

const OWN_NETWORK = ['loopback', 'private', 'uniqueLocal', 'linkLocal', 'carrierGradeNat'];

/** Errand's neighbour, not a visitor from the open internet, who may send any header and is counted by his own address. */
function isNextDoor({ ips }: FastifyRequest): boolean {
  return (
    ips?.length === 1 && ipaddr.isValid(ips[0]!) && OWN_NETWORK.includes(ipaddr.process(ips[0]!).range())
  );
}

/** Behind a proxy that is not trusted, everyone would share one address's limits, and only a busy hour would show it. */
export function refuseUnnamedProxies(api: Api): void {
  const said = new Set<string>();
  function sayOnce(level: 'warn' | 'error', advice: string): void {
    if (!said.has(advice)) api.log[level](advice);
    said.add(advice);
  }

  api.addHook('onRequest', (request, _reply, done) => {
    const forwards = request.headers['x-forwarded-for'] !== undefined;
    if (!(forwards || request.routeOptions.url === `${api.prefix}/auth/code`) || !isNextDoor(request))
      return done();
    if (forwards) {
      sayOnce('error', `Refusing what ${request.ip} forwards. If it is your proxy, add it to TRUST_PROXY.`);
      return done(new Refusal('proxy_unknown'));
    }
    // It cannot be told from a visitor on that machine, and so is let through.
    sayOnce(
      'warn',
      `A sign-in came from ${request.ip}. If that is your proxy, have it send X-Forwarded-For.`,
    );
    done();
  });
}
