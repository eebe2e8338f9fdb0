import {
  codeRequestSchema,
  courierApplicationSchema,
  okSchema,
  profilePatchSchema,
  sessionSchema,
  userSchema,
  verifyRequestSchema,
} from '@errand/core';
import { goOffline } from '../people/couriers';
import { commit } from '../db/commit';
import { optionalFlag } from '../db/values';
import { OK, langOf } from '../http/api';
import type { Api } from '../http/api';
import { networkOf } from '../http/network';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { issueCode, spendCode } from './codes';
import { deleteAccount } from './deletion';
import { endSession, startSession } from '../people/sessions';
import { accountOf, findOrAddUser, presentUser, readUser, updateUser } from '../people/users';

export function accountRoutes(api: Api, services: Services): void {
  api.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: { summary: 'Send a sign-in code', body: codeRequestSchema, response: { 200: okSchema } },
    },
    async (request) => {
      await issueCode(services, accountOf(request.body), langOf(request), networkOf(request));
      return OK;
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Trade a code for a session',
        body: verifyRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const account = accountOf(request.body);
      const retryKey = request.headers['idempotency-key']?.toString();
      const outcome = await commit(services, async (change) => {
        const refusal = await spendCode(services, change, account, request.body.code, retryKey);
        if (refusal) return refusal;
        const user = await findOrAddUser(change, account, langOf(request));
        return { token: await startSession(change, user.id), user: presentUser(user) };
      });
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    },
  );

  api.post(
    '/auth/sign-out',
    { config: { access: 'user' }, schema: { summary: 'Revoke this session', response: { 200: okSchema } } },
    ({ caller, headers }) =>
      commit(services, async (change) => {
        await goOffline(change, caller.id);
        await endSession(change, headers.authorization);
        return OK;
      }),
  );

  api.get(
    '/me',
    { config: { access: 'user' }, schema: { summary: 'The caller', response: { 200: userSchema } } },
    async ({ caller }) => presentUser(await readUser(services.db.read, caller.id)),
  );

  api.patch(
    '/me',
    {
      config: { access: 'user' },
      schema: {
        summary: "Change the caller's profile",
        body: profilePatchSchema,
        response: { 200: userSchema },
      },
    },
    ({ caller, body }) =>
      commit(services, async (change) =>
        presentUser(await updateUser(change, caller.id, { ...body, notices: optionalFlag(body.notices) })),
      ),
  );

  api.delete(
    '/me',
    {
      config: { access: 'user' },
      schema: { summary: "Delete the caller's account", response: { 200: okSchema } },
    },
    async ({ caller }) => {
      await commit(services, (change) => deleteAccount(change, caller.id));
      return OK;
    },
  );

  api.post(
    '/me/courier-application',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Apply as a courier',
        body: courierApplicationSchema,
        response: { 200: userSchema },
      },
    },
    ({ caller, body: { vehicle } }) =>
      commit(services, async (change) =>
        presentUser(
          await updateUser(change, caller.id, {
            vehicle,
            courierAppliedAt: change.now,
            courierDeclinedAt: null,
          }),
        ),
      ),
  );
}
