// Asking the gateway how a charge stands. Nothing here ever charges again.
import { commit } from '../db/commit';
import type { TimerHandler } from '../db/timers';
import { found } from '../http/refusal';
import { GATEWAY_TIMEOUT_MS } from '../ports/gateway';
import type { CardGateway } from '../ports/gateway';
import type { Services } from '../services';
import { recordLostCharge } from './arrivals';
import { IN_FLIGHT_MS } from './cards';
import { findCharge, lockCharge } from './charges';
import type { ChargeRow } from './charges';
import { expireTransfer } from './transfers';
import { applyVerdict, giveUpOn, isFinal, orUnknown, recordVerdict } from './verdicts';

const BANK_CONFIRMATION_MS = 15 * 60_000;
const LANE = { atOnce: 100, leaseMs: IN_FLIGHT_MS + GATEWAY_TIMEOUT_MS };

function gatewayOf({ gateway }: Services): CardGateway {
  if (!gateway) throw new Error('A charge is pending, and no gateway is set.');
  return gateway;
}

/** A look-up that fails or is refused throws, and its timer then backs off. */
async function followCardCharge(services: Services, { id, status, createdAt }: ChargeRow): Promise<void> {
  const gateway = gatewayOf(services);
  const overdue = services.clock.now() - createdAt > BANK_CONFIRMATION_MS;
  // Voiding comes first where nobody waits, so that the bank's page is dead at once.
  let verdict = await (status === 'pending' ? gateway.lookUp(id) : orUnknown(services, gateway.void(id)));
  if (!isFinal(verdict)) {
    if (status !== 'pending') verdict = await gateway.lookUp(id);
    // A charge that the gateway has not seen may still be on its way there; only a void rules that out.
    else if (overdue || verdict.status === 'not_found') verdict = await orUnknown(services, gateway.void(id));
  }
  await commit(services, async (change) => {
    const charge = await lockCharge(change, id);
    if (overdue && charge.status === 'pending' && !isFinal(verdict)) await giveUpOn(change, charge);
    await applyVerdict(change, charge, verdict);
  });
}

/** Follows each charge to its end. */
export function chargeTimer(services: Services): TimerHandler {
  return {
    kind: 'charge',
    ...LANE,
    async run(id): Promise<void> {
      const charge = found(await findCharge(services.db.read, id));
      if (charge.method === 'transfer') await commit(services, (change) => expireTransfer(change, id));
      else if (charge.status !== 'done') await followCardCharge(services, charge);
    },
  };
}

/** Heeds only a final answer, since it may be asked for before the gateway has the charge. */
export async function lookUpOnce(services: Services, id: string): Promise<void> {
  const verdict = await gatewayOf(services).lookUp(id);
  if (isFinal(verdict)) await recordVerdict(services, id, verdict);
}

/** Many callbacks for one charge share one look-up. */
export async function promptLookUp(services: Services, id: string): Promise<void> {
  const charge = await findCharge(services.db.read, id);
  if (charge?.method !== 'card' || charge.status === 'done') return;
  await commit(services, async (change) => change.setTimer('look_up', id, change.now));
}

/** For a charge that we made and no longer know, as after restoring a backup. */
export function promptRecovery(
  services: Services,
  id: string,
  userId: string,
  amount: number,
): Promise<void> {
  return commit(services, async (change) =>
    change.setTimer('look_up', `${id} ${userId} ${amount}`, change.now),
  );
}

export function lookUpTimer(services: Services): TimerHandler {
  return {
    kind: 'look_up',
    ...LANE,
    async run(key): Promise<void> {
      const [id = '', userId, amount] = key.split(' ');
      if (!userId) return lookUpOnce(services, id);
      if ((await gatewayOf(services).lookUp(id)).status !== 'done') return;
      await commit(services, (change) => recordLostCharge(change, { id, userId, amount: Number(amount) }));
    },
  };
}
