import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';

const STYLE = `
:root { color-scheme: light dark; --page: #fff; --ink: #11181c; --muted: #5b6369; --line: #d4d4d8 }
@media (prefers-color-scheme: dark) { :root { --page: #151718; --ink: #ecedee; --muted: #9ba1a6; --line: #52525c } }
body { margin: 0; background: var(--page); color: var(--ink); font: 16px/1.5 system-ui, sans-serif }
main { max-width: 360px; margin: 10vh auto 0; padding: 0 24px; text-align: center }
h1 { font-size: 20px; font-weight: 600 }
p, h1 span { color: var(--muted) }
h1 span, p span { display: block; font-size: 16px; font-weight: 400 }
strong { display: block; margin: 24px 0; padding: 16px; border: 1px solid var(--line); border-radius: 4px; font-size: 32px }
button { width: 100%; min-height: 48px; margin-bottom: 12px; border: 1px solid var(--line); border-radius: 24px;
  background: none; color: inherit; font: inherit; font-weight: 600; cursor: pointer }
button[value=approve] { border: 0; background: #ff7f50; color: #11181c }
button:active { opacity: .7 }`;

const POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
  "form-action 'self'",
  "frame-ancestors 'self'",
].join('; ');

export function inBoth(vi: string, en: string): string {
  return `${vi} <span lang="en">${en}</span>`;
}

export const GO_BACK = inBoth(
  'Hãy đóng trang này và quay lại Errand.',
  'Close this page and return to Errand.',
);

/** A page that opens beside the app while someone pays. `title` and `body` are HTML, and must hold no user's text. */
export function sendPlainPage(reply: FastifyReply, title: string, body: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('content-security-policy', POLICY)
    .send(`<!doctype html>
<html lang="vi">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main>
${body}
</main>
</html>`);
}
