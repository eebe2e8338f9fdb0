import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';

/** A network link to a PostgreSQL on this machine, which can be slow or fall silent, and which keeps count. */
export async function startDatabaseLink(databaseUrl: string, { roundTripMs = 0 } = {}) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const link = {
    /** The first message of each connection, which names its startup parameters. */
    greetings: [] as string[],
    /** Everything that clients have sent since. */
    sent: [] as string[],
    silent: false,
  };

  const server = createServer({ noDelay: true }, (client) => {
    const database = connect({ host: target.hostname, port: Number(target.port), noDelay: true });
    for (const socket of [client, database]) {
      sockets.add(socket);
      socket.on('error', () => undefined);
      socket.on('close', () => [client, database].forEach((end) => sockets.delete(end.destroy())));
    }
    client.once('data', (bytes) => link.greetings.push(bytes.toString()));
    client.on('data', (bytes) => {
      if (link.silent) return;
      if (!roundTripMs) link.sent.push(bytes.toString());
      database.write(bytes);
    });
    database.on('data', (bytes) => {
      if (roundTripMs) setTimeout(() => client.write(bytes), roundTripMs);
      else client.write(bytes);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return Object.assign(link, {
    url: url.href,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  });
}
