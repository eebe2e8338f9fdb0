import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Dice } from '../apps/server/src/testing/dice';

const REQUEST_MS = 30_000;
const GIVE_UP_MS = 120_000;
const RETRY_MS = 100;
const REPLIES_IGNORED_PERCENT = 10;

type Answer<Body> = { ok: true; body: Body } | { ok: false; code: string; details?: { orderId?: string } };

export interface Traffic {
  urls: string[];
  /** Writes that a server acknowledged. */
  writes: number;
  /** Sends that were cut off or answered with a 5xx, not counting those that found nobody listening. */
  interrupted: number;
  /** Acknowledged writes that were sent again on purpose. */
  repeats: number;
}

/** A phone on a bad network: it sends a write under one idempotency key, to any server, until one answers. */
export class Client {
  token = '';

  constructor(
    private readonly traffic: Traffic,
    private readonly dice: Dice,
  ) {}

  async get<Body>(path: string): Promise<Body> {
    return accepted(await this.persist<Body>('GET', path));
  }

  async write<Body>(path: string, body: object = {}, method = 'POST'): Promise<Answer<Body>> {
    const key = randomUUID();
    const answer = await this.persist<Body>(method, path, body, key);
    if (!answer.ok) return answer;
    this.traffic.writes += 1;
    if (this.token && this.dice.percent(REPLIES_IGNORED_PERCENT)) {
      this.traffic.repeats += 1;
      await this.persist(method, path, body, key);
    }
    return answer;
  }

  private async persist<Body>(
    method: string,
    path: string,
    body?: object,
    key?: string,
  ): Promise<Answer<Body>> {
    const isJson = body && !(body instanceof FormData);
    const request = {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(key && { 'idempotency-key': key }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    };
    for (const deadline = Date.now() + GIVE_UP_MS; Date.now() < deadline; await sleep(RETRY_MS)) {
      try {
        const url = `${this.dice.pick(this.traffic.urls)}/api${path}`;
        const reply = await fetch(url, { ...request, signal: AbortSignal.timeout(REQUEST_MS) });
        const json = (await reply.json()) as Body & { code: string };
        if (reply.ok) return { ok: true, body: json };
        if (reply.status >= 500) this.traffic.interrupted += 1;
        else if (reply.status !== 429) return { ...json, ok: false };
      } catch (error) {
        const cause = (error as Error).cause as NodeJS.ErrnoException | undefined;
        if (cause?.code !== 'ECONNREFUSED') this.traffic.interrupted += 1;
      }
    }
    throw new Error(`No server answered ${method} ${path}.`);
  }
}

export function accepted<Body>(answer: Answer<Body>): Body {
  if (!answer.ok) throw new Error(`A request was refused: ${JSON.stringify(answer)}`);
  return answer.body;
}
