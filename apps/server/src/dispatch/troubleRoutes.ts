import {
  claimDecisionSchema,
  decisionRequestSchema,
  idField,
  idParamsSchema,
  orderSchema,
  problemRequestSchema,
  redirectQuoteRequestSchema,
  redirectQuoteSchema,
  resolveRequestSchema,
  wayBackClosingSchema,
} from '@errand/core';
import type { LaterStop } from '@errand/core';
import * as z from 'zod';
import type { Api } from '../http/api';
import { actAndShow } from '../orders/acting';
import type { OrderRouteRequest } from '../orders/acting';
import type { OrderRecord } from '../orders/record';
import { workAhead } from '../orders/riding';
import { readOrder } from '../orders/store';
import type { Services } from '../services';
import { decideClaim } from './booking';
import { decide, findDetour, heldStopOf, quoteRedirect } from './decisions';
import type { Detour } from './decisions';
import { closeWayBack } from './goodsOut';
import { reportProblem, resolveReports } from './problems';

export function troubleRoutes(api: Api, services: Services): void {
  const config = { access: 'user' } as const;
  const operator = { access: 'operator' } as const;
  const params = idParamsSchema;
  const response = { 200: orderSchema };

  async function planDetour(
    request: OrderRouteRequest,
    stopId: string,
    to?: LaterStop,
  ): Promise<{ order: OrderRecord; detour: Detour }> {
    const order = await readOrder(services.db.read, request.params.id);
    return {
      order,
      detour: await findDetour(services, order, heldStopOf(order, request.caller, stopId), to),
    };
  }

  api.post(
    '/orders/:id/problem',
    {
      config,
      schema: {
        summary: 'Report a problem, or a failed hand-over',
        params,
        body: problemRequestSchema,
        response,
      },
    },
    (request) =>
      actAndShow(services, request, (change, order) =>
        reportProblem(change, order, request.caller, request.body),
      ),
  );

  api.post(
    '/orders/:id/redirect-quote',
    {
      config,
      schema: {
        summary: 'What another address would cost, after a failed hand-over',
        params,
        body: redirectQuoteRequestSchema,
        response: { 200: redirectQuoteSchema },
      },
    },
    async (request) => {
      const { order, detour } = await planDetour(request, request.body.stopId, request.body.stop);
      return quoteRedirect(order, detour);
    },
  );

  api.post(
    '/orders/:id/decision',
    {
      config,
      schema: {
        summary: 'Say what follows a failed hand-over',
        params,
        body: decisionRequestSchema,
        response,
      },
    },
    async (request) => {
      const { caller, body } = request;
      const to = body.choice === 'redirect' ? body.stop : undefined;
      const planned =
        body.choice === 'return' ? undefined : await workAhead(planDetour(request, body.stopId, to));
      return actAndShow(services, request, (change, order) => decide(change, order, caller, body, planned));
    },
  );

  api.post(
    '/operator/orders/:id/resolve',
    {
      config: operator,
      schema: {
        summary: "Mark an order's reports as dealt with",
        params,
        body: resolveRequestSchema,
        response,
      },
    },
    (request) =>
      actAndShow(services, request, (change, order) => resolveReports(change, order, request.body)),
  );

  api.post(
    '/operator/orders/:id/way-back',
    {
      config: operator,
      schema: {
        summary: "Close a cancelled order's way back in its courier's place",
        params,
        body: wayBackClosingSchema,
        response,
      },
    },
    (request) =>
      actAndShow(services, request, (change, order) =>
        closeWayBack(change, order, request.body, request.caller.id),
      ),
  );

  api.post(
    '/operator/orders/:id/claims/:claimId',
    {
      config: operator,
      schema: {
        summary: "Book or reject a courier's claim",
        params: params.extend({ claimId: idField }),
        body: claimDecisionSchema,
        response,
      },
    },
    (request) =>
      actAndShow(services, request, (change, order) =>
        decideClaim(change, order, request.params.claimId, request.body, request.caller.id),
      ),
  );

  api.post(
    '/operator/orders/:id/uphold',
    {
      config: operator,
      schema: {
        summary: 'Book a claim of money by its id in `problems`',
        params,
        body: z.object({ problemId: idField }),
        response,
      },
    },
    (request) =>
      actAndShow(services, request, (change, order) =>
        decideClaim(change, order, request.body.problemId, { decision: 'book' }, request.caller.id),
      ),
  );
}
