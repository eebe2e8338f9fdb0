import type { FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';
import { emptyFolder } from './folders';
import { startLocalMail } from './localMail';
import { freePort } from './localServer';
import { Person } from './person';
import { runErrand, startErrand } from './program';
import type { Env } from './program';

/** Lets a `Person` call a server in another process. */
function overHttp(origin: string) {
  async function inject({ method, url, payload, headers }) {
    const isJson = payload && !(payload instanceof FormData);
    const reply = await fetch(origin + url, {
      method,
      headers: { ...headers, ...(isJson && { 'content-type': 'application/json' }) },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const rawPayload = Buffer.from(await reply.arrayBuffer());
    const json = () => JSON.parse(rawPayload.toString());
    return { statusCode: reply.status, headers: Object.fromEntries(reply.headers), rawPayload, json };
  }
  return { inject } as unknown as FastifyInstance;
}

/** An empty data folder and a mail server, with the commands that run on them as real processes. */
export async function newInstallation(settings: Env = {}) {
  const mail = await startLocalMail();
  onTestFinished(mail.close);
  const env = {
    DATA_DIR: emptyFolder(),
    PUBLIC_URL: 'https://errand.example',
    SMTP_URL: mail.url,
    MAIL_FROM: 'codes@errand.example',
    ...settings,
  };

  async function serve(more: Env = {}) {
    const program = await startErrand(['serve'], { ...env, ...more, PORT: String(await freePort()) });
    onTestFinished(async () => void (await program.stop('SIGKILL')));
    const as = (person?: Person) =>
      Object.assign(new Person(overHttp(program.url), person?.token), { id: person?.id });
    const stranger = as();

    async function signIn(email: string) {
      await stranger.post('/auth/code', { email });
      const { token, user } = await stranger.post('/auth/verify', { email, code: mail.lastCode(email) });
      return as({ token, id: user.id } as Person);
    }
    return { ...program, as, stranger, signIn };
  }

  return {
    env,
    mail,
    serve,
    run: (args: string[], more: Env = {}) => runErrand(args, { ...env, ...more }).ended,
  };
}
