import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Order, OrderRequest, Quote, Session, User } from '@errand/core';

export const PHONES = {
  operator: '0900000001',
  courier: '0900000002',
  secondCourier: '0900000003',
  customer: '0900000004',
};

export const PLACES = {
  benThanh: { placeName: 'Chợ Bến Thành', lat: 10.7725, lng: 106.698 },
  tanDinh: { placeName: 'Chợ Tân Định', lat: 10.7899, lng: 106.6899 },
  hanoi: { placeName: 'Hồ Hoàn Kiếm', lat: 21.0287, lng: 105.8524 },
};

export const RECEIVER = { contactName: 'Mẹ', contactPhone: '0905550142' };

export type OrderChanges = Partial<Omit<OrderRequest, 'agreedTotal'>>;

/** Arranges state through the public API. Any answer but a 2xx throws. */
export class Api {
  constructor(
    private readonly url: string,
    private readonly projectRoot: string,
    private readonly token?: string,
  ) {}

  async send<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        'Accept-Language': 'en',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : null) as Reply;
  }

  get<Reply>(path: string): Promise<Reply> {
    return this.send('GET', path);
  }

  post<Reply>(path: string, body: unknown = {}): Promise<Reply> {
    return this.send('POST', path, body);
  }

  withToken(token: string): Api {
    return new Api(this.url, this.projectRoot, token);
  }

  /** A new number becomes a customer with the given name. */
  async signIn(phone: string, name = 'Linh'): Promise<Account> {
    await this.post('/auth/code', { phone });
    const { token, user } = await this.post<Session>('/auth/verify', { phone, code: '000000' });
    const api = this.withToken(token);
    return { api, token, user: user.name ? user : await api.send<User>('PATCH', '/me', { name }) };
  }

  async uploadPhoto(): Promise<string> {
    const form = new FormData();
    const photo = await readFile(join(this.projectRoot, 'apps/mobile/images/sample-photo.jpg'));
    form.append('file', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
    return (await this.post<{ id: string }>('/photos', form)).id;
  }

  /** A cash delivery from Bến Thành to Tân Định at the quoted price, unless changed. */
  async order(changes: OrderChanges = {}): Promise<Order> {
    const type = changes.type ?? 'delivery';
    const request = {
      type,
      paymentMethod: 'cash',
      stops: [
        { kind: 'pickup', ...PLACES.benThanh },
        { kind: 'dropoff', ...PLACES.tanDinh, ...RECEIVER },
      ],
      package: type === 'delivery' ? { size: 'M', weightKg: 1 } : undefined,
      ...changes,
    };
    const { total } = await this.post<Quote>('/quotes', request);
    return this.post('/orders', { ...request, agreedTotal: total });
  }

  /** As a courier: goes online at the order's first stop, and takes the job. */
  async accept({ id, stops }: Order): Promise<Order> {
    await this.post('/couriers/online', { online: true, lat: stops[0]?.lat, lng: stops[0]?.lng });
    return this.post(`/orders/${id}/status`, { status: 'accepted' });
  }
}

export interface Account extends Session {
  api: Api;
}
