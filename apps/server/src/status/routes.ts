import { PAYMENT_METHODS, configSchema, okSchema } from '@errand/core';
import { signInMethods } from '../ports/codePolicy';
import { activeAreas } from '../areas/areas';
import type { Services } from '../services';
import { OK, originOf } from '../http/api';
import type { Api } from '../http/api';

export function statusRoutes(api: Api, services: Services): void {
  const { db, city, codes, senders, gateway, sample } = services;

  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Whether the server and its database answer', response: { 200: okSchema } },
    },
    async () => {
      await db.read.selectFrom('meta').select('key').limit(1).execute();
      return OK;
    },
  );

  api.get(
    '/config',
    {
      config: { access: 'public' },
      schema: { summary: 'What this installation offers', response: { 200: configSchema } },
    },
    async (request) => ({
      demo: sample !== undefined,
      paymentMethods: PAYMENT_METHODS.filter((method) => method !== 'card' || gateway),
      signInMethods: signInMethods(codes, senders),
      areas: await activeAreas(db.read),
      hasStreets: city.hasStreets,
      publicUrl: originOf(services, request),
      ...sample,
    }),
  );
}
