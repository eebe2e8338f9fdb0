// Where the gateway, and the customer's browser after it, come back to. Neither is believed: they only prompt a look-up.
import { idParamsSchema, okSchema } from '@errand/core';
import * as z from 'zod';
import { OK } from '../http/api';
import type { Api } from '../http/api';
import type { ChargeRequest } from '../ports/gateway';
import { hasSignature, sign } from '../secrets';
import type { Services } from '../services';
import { findCharge } from './charges';
import type { ChargeRow } from './charges';
import { promptLookUp, promptRecovery } from './lookUps';
import { GO_BACK, inBoth, sendPlainPage } from './plainPage';

function signedText(id: string, userId: string, amount: number | string): string {
  return `charge ${id} ${userId} ${amount}`;
}

/** The callback's address carries payer and amount under our signature, so it outlives the database's own record. */
export function addressesFor(
  secret: string,
  origin: string,
  { id, userId, amount }: ChargeRow,
): Pick<ChargeRequest, 'returnUrl' | 'callbackUrl'> {
  const stub = [userId, amount, sign(secret, signedText(id, userId, amount))].join('.');
  return {
    returnUrl: `${origin}/api/gateway/return/${id}`,
    callbackUrl: `${origin}/api/gateway/callback/${id}?stub=${stub}`,
  };
}

export function gatewayRoutes(api: Api, services: Services): void {
  const config = { access: 'public' } as const;
  const params = idParamsSchema;

  api.get(
    '/gateway/return/:id',
    { config, schema: { summary: "Where the gateway's page sends the customer", params } },
    async (request, reply) => {
      await promptLookUp(services, request.params.id);
      const heading = inBoth('Errand sẽ báo kết quả thanh toán', 'Errand will show how your payment went');
      return sendPlainPage(reply, 'Errand', `<h1>${heading}</h1>\n<p>${GO_BACK}</p>`);
    },
  );

  void api.register(async (scope: Api) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
    scope.post(
      '/gateway/callback/:id',
      {
        config,
        schema: {
          summary: 'Ask Errand to look a charge up. The body is not read',
          params,
          querystring: z.object({ stub: z.string().max(200).optional() }),
          response: { 200: okSchema },
        },
      },
      async ({ params: { id }, query }) => {
        const [userId = '', amount = '', signature = ''] = query.stub?.split('.') ?? [];
        if (await findCharge(services.db.read, id)) await promptLookUp(services, id);
        else if (hasSignature(services.secret, signedText(id, userId, amount), signature))
          await promptRecovery(services, id, userId, Number(amount));
        return OK;
      },
    );
  });
}
