import { setTimeout as sleep } from 'node:timers/promises';
import { expireOverdueOrders } from '../orders/ending';
import { checkPendingCharges } from '../paying/verdicts';
import type { Services } from '../services';
import { prune } from './prune';

interface Duty {
  name: string;
  everyMs: number;
  run(services: Services): Promise<void>;
}

// Each has its own loop, so a stalled gateway delays no deadline.
const DUTIES: Duty[] = [
  { name: 'ending overdue orders', everyMs: 500, run: expireOverdueOrders },
  { name: 'checking pending charges', everyMs: 500, run: checkPendingCharges },
  { name: 'pruning', everyMs: 10 * 60_000, run: prune },
];

export async function runDueWork(services: Services): Promise<void> {
  for (const duty of DUTIES) await duty.run(services);
}

async function repeat(services: Services, { name, everyMs, run }: Duty): Promise<void> {
  while (!services.closing.aborted) {
    await run(services).catch((error: unknown) => services.reportError(error, name));
    await sleep(everyMs, undefined, { signal: services.closing }).catch(() => undefined);
  }
}

/** Resolves once the server is closing and the work in hand is finished. */
export async function keepUp(services: Services): Promise<void> {
  await Promise.all(DUTIES.map((duty) => repeat(services, duty)));
}
