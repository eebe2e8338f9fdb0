import type { ReceiverView } from '@errand/core';
import { t } from '@lingui/core/macro';

import { formatsFor } from '@/lib/format';
import { currentLang } from '@/lib/i18n';

export function deliveredWords({ deliveredAt }: ReceiverView): string {
  if (!deliveredAt) return '';
  const format = formatsFor(currentLang());
  const today = format.date(deliveredAt) === format.date(Date.now());
  const time = today ? format.time(deliveredAt) : format.dateTime(deliveredAt);
  return today ? t`Delivered at ${time}` : t`Delivered on ${time}`;
}
