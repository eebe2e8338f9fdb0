import { cashDueAt, nextCourierStep, stopToWorkAt } from '@errand/core';
import type { FastifyInstance, InjectOptions } from 'fastify';
import sharp from 'sharp';
import { expect } from 'vitest';

export const CARD = { number: '4242424242424242', expMonth: 12, expYear: 2099, cvc: '731' };

const smallPhoto = sharp({ create: { width: 8, height: 8, channels: 3, background: 'tomato' } })
  .jpeg()
  .toBuffer();

/** Calls the real routes as one person, or as a stranger. Paths leave out `/api`. */
export class Person {
  id = '';

  constructor(
    private readonly server: FastifyInstance,
    readonly token?: string,
  ) {}

  /** Any answer, as `{status, body}`. */
  async call(method: string, path: string, payload?: object, headers: Record<string, string> = {}) {
    const reply = await this.server.inject({
      method: method as InjectOptions['method'],
      url: `/api${path}`,
      payload,
      headers: {
        'accept-language': 'en',
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const isJson = reply.headers['content-type']?.toString().includes('json');
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : undefined,
      raw: reply.rawPayload,
      headers: reply.headers,
    };
  }

  /** The body of an answer that must be a success. */
  async must(method: string, path: string, payload?: object, key?: string) {
    const { status, body } = await this.call(method, path, payload, key ? { 'idempotency-key': key } : {});
    expect(status, `${method} ${path}: ${JSON.stringify(body)}`).toBeLessThan(300);
    return body;
  }

  get = (path: string) => this.must('GET', path);
  post = (path: string, payload?: object, key?: string) => this.must('POST', path, payload, key);
  patch = (path: string, payload: object) => this.must('PATCH', path, payload);

  /** The refusal's code for a POST, or `ok`. */
  async attempt(path: string, payload?: object, key?: string) {
    const { status, body } = await this.call('POST', path, payload, key ? { 'idempotency-key': key } : {});
    expect(status).toBeLessThan(500);
    return status < 300 ? 'ok' : body.code;
  }

  upload(bytes: Buffer, headers?: Record<string, string>) {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
    return this.call('POST', '/photos', form, headers);
  }

  photo = async () => (await this.upload(await smallPhoto)).body.id as string;
  balance = async () => (await this.get('/wallet')).balance as number;
  order = (order: { id: string }) => this.get(`/orders/${order.id}`);
  events = async () => (await this.get('/events')).items;

  /** Places an order at its quoted total. */
  async place(request: object) {
    return this.post('/orders', { ...request, agreedTotal: (await this.post('/quotes', request)).total });
  }

  /** Places an order and pays for it by its own method. */
  async placeAndPay(request: { paymentMethod: string }) {
    const order = await this.place(request);
    if (order.status === 'draft')
      await this.post('/payments', { orderId: order.id, method: request.paymentMethod, card: CARD });
    return this.order(order);
  }

  async step(order: { id: string }, status: string, extra: object = {}) {
    const photoId = status === 'picked_up' || status === 'delivered' ? await this.photo() : undefined;
    return this.post(`/orders/${order.id}/status`, { status, photoId, ...extra });
  }

  /** Takes every step after the order's present one up to `last`, with the cash where it is due. */
  async ride(order: { id: string; status: string }, last: string, amounts: object = {}) {
    let job = order.status === 'searching' ? await this.step(order, 'accepted') : await this.order(order);
    while (job.status !== last) {
      const next = nextCourierStep(job)!;
      job = await (next === 'cash'
        ? this.post(`/orders/${job.id}/cash`, { amount: cashDueAt(job, stopToWorkAt(job)!) })
        : this.step(job, next, amounts));
    }
    return job;
  }
}
