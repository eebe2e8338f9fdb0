import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/**
 * Where a request came from, for counting. One IPv6 subscriber holds a whole /64, and some proxies add the client's
 * port: neither may give a fresh allowance.
 */
export function networkOf(request: FastifyRequest): string {
  const bare = /^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/.exec(request.ip);
  const text = bare?.[1] ?? bare?.[2] ?? request.ip;
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  return address.toByteArray().slice(0, 8).join('.');
}
