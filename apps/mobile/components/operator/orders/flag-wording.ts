import type { OrderFlag } from '@errand/core';
import { t } from '@lingui/core/macro';

/** Why an order needs an operator, and what to do next. */
export function flagWords(flag: OrderFlag): { title: string; message: string } {
  return {
    report: { title: t`A problem was reported`, message: t`Read the report, then resolve it.` },
    claim: { title: t`A courier's claim is open`, message: t`Check it, then book or reject it.` },
    silent: {
      title: t`The courier has gone silent`,
      message: t`Call them. Before pickup, you can find another courier.`,
    },
    no_courier_yet: {
      title: t`No courier yet for a scheduled order`,
      message: t`Ask a courier to go online. The search ends when the window closes.`,
    },
    purchase_held: {
      title: t`A purchase could not be handed over`,
      message: t`Have it tried again, or cancel and say who bears the goods.`,
    },
  }[flag];
}
