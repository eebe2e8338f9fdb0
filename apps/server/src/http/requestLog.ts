import type { FastifyInstance } from 'fastify';

/** One line for each answer. It names the route's pattern, since a URL may hold a link's token or a photo's signature. */
export function logRequests(server: FastifyInstance): void {
  server.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        userId: request.caller?.id,
      },
      'request',
    );
    done();
  });
}
