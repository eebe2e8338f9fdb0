import { configSchema, okSchema } from '@errand/core';
import { signInMethods } from '../ports/codePolicy';
import { sketchedAreas } from '../areas/areas';
import { helpOf, paymentMethodsOn, readSettings } from '../settings/settings';
import type { Services } from '../services';
import { OK, originOf } from '../http/api';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { watchHealth } from './health';

export function statusRoutes(api: Api, services: Services): void {
  const { db, city, codes, senders, sample } = services;
  const isHealthy = watchHealth(db);

  api.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: { summary: 'Whether the database answers reads and takes writes', response: { 200: okSchema } },
    },
    async () => {
      if (!(await isHealthy())) throw new Refusal('unavailable');
      return OK;
    },
  );

  api.get(
    '/config',
    {
      config: { access: 'public' },
      schema: { summary: 'What this installation offers', response: { 200: configSchema } },
    },
    async (request) => {
      const settings = await readSettings(db.read);
      return {
        ...helpOf(settings),
        demo: sample !== undefined,
        paymentMethods: paymentMethodsOn(services, settings),
        cardEntries: [...(services.gateway?.takes ?? [])],
        signInMethods: signInMethods(codes, senders),
        areas: await sketchedAreas(db.read),
        hasStreets: city.hasStreets,
        mapReach: city.reach,
        publicUrl: originOf(services, request),
        ...sample,
      };
    },
  );
}
