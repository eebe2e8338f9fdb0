// The receiver's page as it leaves the server: a chat app's preview, and what is coming and when.
// Whoever fetches the link gets these bytes, so they hold nothing that a user wrote, and no place.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SERVICES, cityDate, receiverOutlook, receiverTitle, windowHours } from '@errand/core';
import type { Lang, ReceiverView } from '@errand/core';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { langOf, originOf } from '../http/api';
import type { Services } from '../services';
import { showToReceiver } from './visits';

/** Chat apps keep a preview for good, so it says nothing that can change. */
const PREVIEWS = {
  gift: {
    glyph: '🎁',
    vi: ['Bạn có một món quà', 'Mở để xem khi nào quà đến.'],
    en: ['There is a gift for you', 'Open to see when it arrives.'],
  },
  parcel: {
    glyph: '📦',
    vi: ['Theo dõi tài xế của bạn', 'Mở để xem khi nào tài xế đến.'],
    en: ['Follow your courier', 'Open to see when the courier arrives.'],
  },
} as const;

const CITY_TIME = { vi: 'giờ Việt Nam', en: 'Vietnam time' };

// It gives way as soon as the app draws, and the app shows the same words until it has asked for itself.
const STYLE = `<style>
#root:empty::before{content:none!important}#root:not(:empty)~#first-words{display:none}
#first-words{position:fixed;inset:0;padding:68px 16px;text-align:center;font:600 16px/22px -apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#0a7ea4}
#first-words span{font-size:72px;line-height:88px}#first-words p{margin:0}
#first-words h1{margin:4px 0;font-size:24px;line-height:32px;color:#11181c}
@media(prefers-color-scheme:dark){#first-words{color:#5bc0e4}#first-words h1{color:#ecedee}}
</style>`;

function dress(shell: string, view: ReceiverView, lang: Lang, origin: string): string {
  const kind = SERVICES[view.type].hasCard ? 'gift' : 'parcel';
  const [title, description] = PREVIEWS[kind][lang];
  const tags = Object.entries({
    type: 'website',
    site_name: 'Errand',
    title,
    description,
    image: `${origin}/previews/${kind}.jpg`,
    'image:width': '1200',
    'image:height': '630',
  }).map(([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}">`);
  const outlook = receiverOutlook(view, {
    lang,
    ageS: view.position?.ageS ?? 0,
    wordWindow: (at) => `${cityDate(at, lang)}, ${windowHours(at)} (${CITY_TIME[lang]})`,
  });
  const words = `<div id="first-words" lang="${lang}"><span aria-hidden="true">${PREVIEWS[kind].glyph}</span><h1>${escapeHtml(receiverTitle(view, lang))}</h1><p>${escapeHtml(outlook)}</p></div>`;
  return shell
    .replace('</title>', (end) => end + tags.join('') + STYLE)
    .replace('<div id="root"></div>', (root) => root + words);
}

export function serveReceiverPage(scope: FastifyInstance, services: Services, webDir: string): void {
  scope.get<{ Params: { token: string } }>('/track/:token', async (request, reply) => {
    const [shell, view] = await Promise.all([
      readFile(join(webDir, 'index.html'), 'utf8'),
      // The app itself explains a dead link, or a server in trouble.
      showToReceiver(services, request, request.params.token).catch(() => undefined),
    ]);
    return reply
      .type('text/html; charset=utf-8')
      .headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' })
      .send(view ? dress(shell, view, langOf(request), originOf(services, request)) : shell);
  });
}
