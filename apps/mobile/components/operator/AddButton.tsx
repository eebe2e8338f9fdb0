import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

/** Short enough for a header. `label` is its full name, for screen readers. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { t } = useLingui();
  return <Button compact icon="add" label={t`Add`} aria-label={label} onPress={onPress} />;
}
