import { cityDayStart, operatorDaySchema } from '@errand/core';
import { sql } from 'kysely';
import { isoTime } from '../db/values';
import type { Api } from '../http/api';
import { takingsSince } from '../ledger/takings';
import type { Services } from '../services';
import { listNeeds } from './needs';

export function dayRoutes(api: Api, services: Services): void {
  const { read } = services.db;
  const countActive = read
    .selectFrom('orders')
    .select((eb) => eb.fn.countAll<number>().as('activeOrders'))
    .where('active', '=', sql.lit(1));

  api.get(
    '/operator/day',
    {
      config: { access: 'operator' },
      schema: {
        summary: "The city's day so far, and what needs a person",
        response: { 200: operatorDaySchema },
      },
    },
    async () => {
      const from = cityDayStart(services.clock.now());
      return {
        from: isoTime(from),
        takings: await takingsSince(read, from),
        ...(await countActive.executeTakeFirstOrThrow()),
        ...(await listNeeds(services)),
      };
    },
  );
}
