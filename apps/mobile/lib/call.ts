import { formatPhone } from '@errand/core';
import { t } from '@lingui/core/macro';
import { Linking } from 'react-native';

import { toast } from './toast';

/** Opens the dialler, or shows the number where there is none. */
export function call(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() =>
    toast.error(t`This device cannot make calls.`, { detail: formatPhone(phone) }),
  );
}
