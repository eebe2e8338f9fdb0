import { isCarrying } from '@errand/core';
import type { ShopAnswer } from '@errand/core';
import { sellOut } from '../catalogue/stock';
import type { Change } from '../db/commit';
import { isoTime } from '../db/values';
import { Refusal, found, invalidField } from '../http/refusal';
import { endOrder } from '../orders/ending';
import type { ItemRecord, OrderRecord, StopRecord } from '../orders/record';
import { addReport } from '../orders/reports';
import { tellBoth } from '../orders/telling';
import { comingStopOf } from '../orders/views/shop';

export function requireComing(order: OrderRecord, supplierId: string): StopRecord {
  const stop = comingStopOf(order, supplierId);
  if (!stop) throw new Refusal('wrong_status', { status: order.status });
  return stop;
}

function lineNamed(order: OrderRecord, supplierId: string, productId: string | undefined): ItemRecord {
  const lines = order.items.filter((item) => item.supplierId === supplierId);
  if (!productId && lines.length > 1) throw invalidField('productId', 'required');
  return found(lines.find((line) => !productId || line.productId === productId));
}

/** With another shop's goods on the bike, an operator has to say what becomes of them. */
async function markSoldOut(change: Change, order: OrderRecord, line: ItemRecord): Promise<void> {
  const supplierId = found(line.supplierId);
  const stop = requireComing(order, supplierId);
  stop.readyAt = undefined;
  if (isCarrying(order.status)) {
    await addReport(change, order, {
      kind: 'sold_out',
      byUserId: supplierId,
      stopId: stop.id,
      reason: line.name,
    });
    tellBoth(change, order, { kind: 'changed' });
  } else await endOrder(change, order, { cause: 'sold_out' });
  line.soldOut = true;
  await sellOut(change, found(line.productId));
}

/** A shop has no account to keep a key under, so the same answer again counts as a retry. */
export async function answerAsShop(
  change: Change,
  order: OrderRecord,
  supplierId: string,
  { answer, productId }: ShopAnswer,
): Promise<void> {
  if (answer === 'sold_out') {
    const line = lineNamed(order, supplierId, productId);
    if (!line.soldOut) await markSoldOut(change, order, line);
    return;
  }
  const stop = requireComing(order, supplierId);
  if (stop.readyAt) return;
  stop.readyAt = isoTime(change.now);
  tellBoth(change, order, { kind: 'ready', stopId: stop.id });
}
