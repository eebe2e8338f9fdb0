import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Api } from './api';
import { Refusal } from './refusal';

const OWN_NETWORK = ['loopback', 'private', 'uniqueLocal', 'linkLocal', 'carrierGradeNat'];

/** A visitor from the open internet may send the header too, and is simply counted by his own address. */
function isUnnamedProxy({ headers, ips }: FastifyRequest): boolean {
  if (!headers['x-forwarded-for'] || ips?.length !== 1) return false;
  return ipaddr.isValid(ips[0]!) && OWN_NETWORK.includes(ipaddr.process(ips[0]!).range());
}

/** Behind a proxy that is not trusted, everyone would share one address's limits, and only a busy hour would show it. */
export function refuseUnnamedProxies(api: Api): void {
  const reported = new Set<string>();
  api.addHook('onRequest', (request, _reply, done) => {
    if (!isUnnamedProxy(request)) return done();
    if (!reported.has(request.ip)) {
      reported.add(request.ip);
      request.log.error(`Refusing what ${request.ip} forwards. If it is your proxy, add it to TRUST_PROXY.`);
    }
    done(new Refusal('proxy_unknown'));
  });
}
