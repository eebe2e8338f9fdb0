import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from './refusal';

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** Serves the exported web app. A path that is no file is one of its screens. */
export async function serveWebApp(scope: FastifyInstance, root: string, https: boolean): Promise<void> {
  await scope.register(helmet, {
    strictTransportSecurity: https,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await scope.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) => {
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  scope.setNotFoundHandler((request, reply) => {
    const isScreen = /^(GET|HEAD)$/.test(request.method) && !/^\/(api|_expo|assets)(\/|$)/.test(request.url);
    if (!isScreen) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
