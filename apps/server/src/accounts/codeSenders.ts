import { TIMINGS } from '@errand/core';
import type { Lang } from '@errand/core';
import { createTransport } from 'nodemailer';
import { callEndpoint, isLoopback } from '../http/outbound';
import type { Endpoint } from '../http/outbound';
import type { CodeSender } from '../ports/codePolicy';

export const SEND_TIMEOUT_MS = 10_000;

const MINUTES = TIMINGS.codeMs / 60_000;
const SUBJECTS: Record<Lang, string> = { en: 'Your Errand sign-in code', vi: 'Mã đăng nhập Errand của bạn' };

// The Vietnamese fits the 70 characters of one Unicode SMS.
function codeText(code: string, lang: Lang): string {
  return lang === 'en'
    ? `${code} is your Errand code. It works for ${MINUTES} minutes. Do not share it.`
    : `${code} là mã Errand của bạn, có hiệu lực ${MINUTES} phút. Đừng chia sẻ mã.`;
}

export function smsSender(endpoint: Endpoint): CodeSender {
  return async (to, code, lang) => {
    await callEndpoint(endpoint, { to, text: codeText(code, lang) });
  };
}

export function mailSender(smtpUrl: string, from: string): CodeSender {
  // Given a URL, nodemailer reads every other option from its query.
  const url = new URL(smtpUrl);
  if (!isLoopback(url)) url.searchParams.set('requireTLS', 'true');
  for (const wait of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(wait, String(SEND_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return async (to, code, lang) => {
    await transport
      .sendMail({ from, to: { name: '', address: to }, subject: SUBJECTS[lang], text: codeText(code, lang) })
      .catch((error: { code?: string; responseCode?: number }) => {
        // The mail server's own words may quote the message.
        throw new Error(`${url.host}: ${error.code} ${error.responseCode ?? ''}`.trim());
      });
  };
}
