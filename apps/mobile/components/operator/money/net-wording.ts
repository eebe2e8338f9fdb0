import { t } from '@lingui/core/macro';

export function whoOwes(net: number): string {
  if (net === 0) return t`Nothing to settle`;
  return net > 0 ? t`The courier owes Errand` : t`Errand owes the courier`;
}
