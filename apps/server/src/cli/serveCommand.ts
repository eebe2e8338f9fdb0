import type { Senders } from '../ports/senders';
import { SEND_TIMEOUT_MS, mailSender, smsSender } from '../notices/senders';
import { activeAreas } from '../areas/areas';
import { GATEWAY_TIMEOUT_MS } from '../ports/gateway';
import type { CardGateway } from '../ports/gateway';
import { httpGateway } from '../paying/httpGateway';
import { openInstallation } from './installation';
import { LOOPBACK, checkPort, findWebApp, listenUntilStopped } from './listening';
import { importIfNew, loadCity } from './loadCity';
import { droppingLog } from './log';
import { serveSettingsSchema } from './serveSettings';
import type { ServeSettings } from './serveSettings';
import { readEnvironment } from './settings';
import { readSmsTexts } from './smsTexts';

function sendersOf({ SMTP_URL, MAIL_FROM, SMS_URL, SMS_SECRET }: ServeSettings): Senders {
  const email = SMTP_URL && MAIL_FROM ? mailSender(SMTP_URL, MAIL_FROM) : undefined;
  const phone = SMS_URL
    ? smsSender({ url: SMS_URL, secret: SMS_SECRET, timeoutMs: SEND_TIMEOUT_MS })
    : undefined;
  return { email, phone };
}

function gatewayOf({
  GATEWAY_URL: url,
  GATEWAY_SECRET: secret,
  GATEWAY_TAKES,
}: ServeSettings): CardGateway | undefined {
  return url ? httpGateway({ url, secret, timeoutMs: GATEWAY_TIMEOUT_MS }, GATEWAY_TAKES) : undefined;
}

export async function runServe(): Promise<void> {
  const settings = readEnvironment(serveSettingsSchema);
  const smsTexts = settings.SMS_TEXTS_FILE ? await readSmsTexts(settings.SMS_TEXTS_FILE) : undefined;
  const host = settings.HOST ?? LOOPBACK;
  await checkPort(host, settings.PORT);
  const webDir = findWebApp(settings);
  const db = await openInstallation(settings, 'production');
  const areas = await activeAreas(db.read);
  await importIfNew(settings, areas);
  // The map's thread opens it while this one loads the server.
  const [city, { buildApp }] = await Promise.all([loadCity(settings, areas), import('../app')]);
  const app = await buildApp(
    {
      db,
      city,
      clock: Date,
      codes: { kind: 'sent', smsSignUpsPerHour: settings.SMS_SIGN_UPS_PER_HOUR },
      smsTexts,
      senders: sendersOf(settings),
      gateway: gatewayOf(settings),
      bankSecret: settings.BANK_SECRET,
      publicUrl: settings.PUBLIC_URL,
    },
    {
      rateLimits: true,
      webDir,
      logger: { stream: droppingLog() },
      logRequests: true,
      trustProxy: settings.TRUST_PROXY,
    },
  );
  await listenUntilStopped(app, host, settings.PORT);
}
