import {
  courierAccountSchema,
  courierBalanceSchema,
  courierStateSchema,
  idParamsSchema,
  jobQuerySchema,
  okSchema,
  onlineRequestSchema,
  openJobSchema,
  pageQuerySchema,
  pageSchema,
  positionReportSchema,
  settleCourierSchema,
} from '@errand/core';
import { commit } from '../db/commit';
import { OK } from '../http/api';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { courierBalances, readCourierAccount, settleCourier } from '../ledger/couriers';
import type { Services } from '../services';
import { openJobs } from './openJobs';
import { reportPosition } from './positions';
import { courierState, setOnline } from './presence';

export function courierRoutes(api: Api, services: Services): void {
  const { read } = services.db;
  const config = { access: 'courier' } as const;
  const operator = { access: 'operator' } as const;
  const account = { querystring: pageQuerySchema, response: { 200: courierAccountSchema } };

  api.get(
    '/couriers/me',
    {
      config,
      schema: {
        summary: 'Whether the courier is online, and their job',
        response: { 200: courierStateSchema },
      },
    },
    ({ caller }) => courierState(read, caller.id),
  );

  api.post(
    '/couriers/online',
    {
      config,
      schema: {
        summary: 'Go online or offline',
        body: onlineRequestSchema,
        response: { 200: courierStateSchema },
      },
    },
    async ({ caller, body }) => {
      await commit(services, (change) => setOnline(services, change, caller.id, body));
      return courierState(read, caller.id);
    },
  );

  api.get(
    '/couriers/jobs',
    {
      config,
      schema: {
        summary: 'Open jobs within 5 km',
        querystring: jobQuerySchema,
        response: { 200: pageSchema(openJobSchema) },
      },
    },
    ({ caller, query }) => openJobs(services, caller.id, query),
  );

  api.post(
    '/couriers/location',
    {
      config,
      schema: { summary: 'Publish a position', body: positionReportSchema, response: { 200: okSchema } },
    },
    async ({ caller, body }) => {
      await reportPosition(services, caller.id, body);
      return OK;
    },
  );

  api.get(
    '/couriers/account',
    { config, schema: { summary: 'Cash taken, goods paid for and fees earned', ...account } },
    ({ caller, query }) => readCourierAccount(services, caller.id, query),
  );

  api.get(
    '/operator/couriers',
    {
      config: operator,
      schema: {
        summary: 'Couriers with an unsettled account',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(courierBalanceSchema) },
      },
    },
    ({ query }) => courierBalances(read, query),
  );

  api.get(
    '/operator/couriers/:id/account',
    { config: operator, schema: { summary: "A courier's account", params: idParamsSchema, ...account } },
    ({ params, query }) => readCourierAccount(services, params.id, query),
  );

  api.post(
    '/operator/couriers/:id/settle',
    {
      config: operator,
      schema: {
        summary: "Mark a courier's account as settled",
        params: idParamsSchema,
        body: settleCourierSchema,
        response: { 200: okSchema },
      },
    },
    async (request) => {
      await commitOnce(services, request, (change) =>
        settleCourier(change, request.params.id, request.body.net, request.caller.id),
      );
      return OK;
    },
  );
}
