import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

interface LocalServer {
  url: string;
  close(): Promise<void>;
}

/** An HTTP server on a free loopback port. A POST's body arrives parsed. */
export async function startLocalServer(
  answer: (request: IncomingMessage, response: ServerResponse, body: unknown) => unknown,
): Promise<LocalServer> {
  const server = createServer((request, response) => {
    const body = request.method === 'POST' ? json(request) : Promise.resolve();
    body.then(
      (parsed) => answer(request, response, parsed),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function freePort(): Promise<number> {
  const server = await startLocalServer(() => undefined);
  await server.close();
  return Number(new URL(server.url).port);
}
