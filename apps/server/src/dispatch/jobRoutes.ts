import {
  cashRequestSchema,
  idParamsSchema,
  lateReceiptSchema,
  okSchema,
  orderSchema,
  positionSchema,
  priceDecisionSchema,
  priceRequestSchema,
  releaseRequestSchema,
  statusRequestSchema,
} from '@errand/core';
import * as z from 'zod';
import { OK } from '../http/api';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { actAndShow, actOnOrder } from '../orders/acting';
import { partyOf } from '../orders/parties';
import { positionOf } from '../orders/positions';
import { showOrder } from '../orders/present';
import { hasPrivateAddress } from '../orders/standing';
import { readOrder } from '../orders/store';
import type { Services } from '../services';
import { acceptJob, reassignJob, releaseJob } from './assignment';
import { claimIn, fileReceipt, keepClaimIfRefused } from './claims';
import { decidePrice, requestPrice } from './priceApproval';
import { takeCash, takeStep } from './steps';

export function jobRoutes(api: Api, services: Services): void {
  const config = { access: 'courier' } as const;
  const params = idParamsSchema;
  const response = { 200: orderSchema };

  api.post(
    '/orders/:id/status',
    {
      config,
      schema: { summary: 'Accept a job, or take its next step', params, body: statusRequestSchema, response },
    },
    async (request) => {
      const { caller, body } = request;
      if (body.status === 'accepted') {
        const inTime = await actOnOrder(services, request, (change, order) =>
          acceptJob(change, order, caller.id),
        );
        if (!inTime) throw new Refusal('wrong_status', { status: 'failed' });
      } else {
        const step = actOnOrder(services, request, (change, order) => takeStep(change, order, caller, body));
        await keepClaimIfRefused(services, request, claimIn(body), step);
      }
      return showOrder(services, request, request.params.id);
    },
  );

  api.post(
    '/orders/:id/cash',
    {
      config,
      schema: {
        summary: "Record the order's total as taken in cash",
        params,
        body: cashRequestSchema,
        response,
      },
    },
    async (request) => {
      const { caller, body } = request;
      const step = actOnOrder(services, request, (change, order) => takeCash(change, order, caller, body));
      await keepClaimIfRefused(services, request, { kind: 'cash', amount: body.amount, times: body }, step);
      return showOrder(services, request, request.params.id);
    },
  );

  api.post(
    '/orders/:id/price-request',
    {
      config,
      schema: {
        summary: 'Ask the customer to approve a higher price',
        params,
        body: priceRequestSchema,
        response,
      },
    },
    (request) =>
      actAndShow(services, request, (change, order) =>
        requestPrice(change, order, request.caller, request.body.amount),
      ),
  );

  api.post(
    '/orders/:id/price-decision',
    {
      config: { access: 'user' },
      schema: { summary: 'Approve or decline a price request', params, body: priceDecisionSchema, response },
    },
    (request) =>
      actAndShow(services, request, (change, order) =>
        decidePrice(change, order, request.caller, request.body),
      ),
  );

  api.post(
    '/orders/:id/release',
    {
      config,
      schema: { summary: 'Give a job back', params, body: releaseRequestSchema, response: { 200: okSchema } },
    },
    async (request) => {
      await actOnOrder(services, request, (change, order) =>
        releaseJob(change, order, request.caller, request.body.reason),
      );
      return OK;
    },
  );

  api.post(
    '/orders/:id/reassign',
    {
      config: { access: 'user' },
      schema: { summary: 'Take a job from its courier, and search again', params, response },
    },
    (request) => actAndShow(services, request, (change, order) => reassignJob(change, order, request.caller)),
  );

  api.post(
    '/orders/:id/claims',
    {
      config,
      schema: {
        summary: 'File a receipt, up to a day after leaving a job',
        params,
        body: lateReceiptSchema,
        response,
      },
    },
    (request) =>
      actAndShow(services, request, (change, order) =>
        fileReceipt(change, order, request.caller, request.body),
      ),
  );

  api.get(
    '/orders/:id/location',
    {
      config: { access: 'user' },
      schema: {
        summary: "The courier's last position",
        params,
        response: { 200: positionSchema, 204: z.void() },
      },
    },
    async (request, reply) => {
      const order = await readOrder(services.db.read, request.params.id);
      const hidden = partyOf(order, request.caller) === 'customer' && hasPrivateAddress(order);
      return (hidden ? undefined : await positionOf(services, order)) ?? reply.code(204).send();
    },
  );
}
