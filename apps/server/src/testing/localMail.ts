import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const MAIL_PASSWORD = 'p@ss/word';

/** An SMTP server on loopback that asks for a password. It refuses mail for `refused@`, quoting the text. */
export async function startLocalMail() {
  const inbox: { to: string; from?: string; subject?: string; text: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ password }, _session, done) =>
      password === MAIL_PASSWORD ? done(null, { user: 'errand' }) : done(new Error('Wrong password')),
    onData(stream, { envelope }, done) {
      void simpleParser(stream).then(({ from, subject, text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join();
        if (to.startsWith('refused@')) return done(new Error(`Refused: ${text.trim()}`));
        inbox.push({ to, from: from?.value[0]?.address, subject, text: text.trim() });
        done();
      });
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    url: `smtp://errand:${encodeURIComponent(MAIL_PASSWORD)}@127.0.0.1:${port}`,
    inbox,
    lastCode: (to: string) => inbox.findLast((mail) => mail.to === to)?.text.slice(0, 6),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
