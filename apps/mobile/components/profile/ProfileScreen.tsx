import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { SavedCards } from '@/components/shared/payment/SavedCards';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/session';

import { AccountActions } from './AccountActions';
import { Help } from './Help';
import { PersonalDetails } from './PersonalDetails';
import { Preferences } from './Preferences';
import { SavedAddresses } from './SavedAddresses';

export function ProfileScreen(): ReactElement | null {
  const { t } = useLingui();
  const user = useUser();
  if (!user) return null;
  return (
    <Screen title={t`Profile`}>
      <PersonalDetails user={user} />
      <SavedAddresses />
      <SavedCards />
      <Preferences user={user} />
      <Help />
      <AccountActions user={user} />
    </Screen>
  );
}
