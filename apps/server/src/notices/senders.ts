import { createTransport } from 'nodemailer';
import { callEndpoint, isLoopback } from '../http/outbound';
import type { Endpoint } from '../http/outbound';
import type { Sender } from '../ports/senders';

export const SEND_TIMEOUT_MS = 10_000;

/** For a bridge that cannot choose its status. */
const SAYS_NOT_SENT = /"sent"\s*:\s*false/;

export function smsSender(endpoint: Endpoint): Sender {
  return async ({ to, text, id }) => {
    const answer = await callEndpoint(endpoint, { to, text }, id ? { 'idempotency-key': id } : {});
    if (SAYS_NOT_SENT.test(answer)) throw new Error(`${new URL(endpoint.url).host}: not sent`);
  };
}

export function mailSender(smtpUrl: string, from: string, timeoutMs = SEND_TIMEOUT_MS): Sender {
  // Given a URL, nodemailer reads every other option from its query.
  const url = new URL(smtpUrl);
  if (!isLoopback(url)) url.searchParams.set('requireTLS', 'true');
  for (const wait of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(wait, String(timeoutMs));
  }
  const transport = createTransport(url.href);

  return async ({ to, subject, text, id }) => {
    await transport
      .sendMail({ from, to: { name: '', address: to }, subject, text, messageId: id && `<${id}@errand>` })
      .catch((error: { code?: string; responseCode?: number }) => {
        // The mail server's own words may quote the message.
        throw new Error(`${url.host}: ${error.code} ${error.responseCode ?? ''}`.trim());
      });
  };
}
