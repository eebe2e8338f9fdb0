/** A service of the operator's own. */
export interface Endpoint {
  url: string;
  /** Sent as a bearer token. */
  secret?: string;
  timeoutMs: number;
}

export function isLoopback({ hostname }: URL): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
}

function reasonOf(error: Error): string {
  if (error.name === 'TimeoutError') return 'no answer in time';
  return (error.cause as NodeJS.ErrnoException | undefined)?.code ?? 'no readable answer';
}

/**
 * GETs, or POSTs `body` as JSON, and returns the text of a 2xx reply. A redirect is a failure: following it would send
 * the body elsewhere. An error is in our own words, since a reply may quote the card or code that it was sent.
 */
export async function callEndpoint(
  { url, secret, timeoutMs }: Endpoint,
  body?: object,
  headers?: Record<string, string>,
): Promise<string> {
  const fail = (reason: string): never => {
    throw new Error(`${new URL(url).host}: ${reason}`);
  };
  const reply = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      ...headers,
      ...(secret && { authorization: `Bearer ${secret}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  }).catch((error: Error) => fail(reasonOf(error)));
  const text = await reply.text().catch((error: Error) => fail(reasonOf(error)));
  return reply.ok ? text : fail(`status ${reply.status}`);
}
