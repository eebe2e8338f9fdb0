import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useConfig } from '@/api/config';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Heading } from '@/components/ui/Text';
import { call } from '@/lib/call';
import { toast } from '@/lib/toast';

export function Help(): ReactElement | null {
  const { t } = useLingui();
  const { hotline, termsUrl, privacyUrl } = useConfig().data ?? {};
  if (!hotline && !termsUrl && !privacyUrl) return null;

  function open(url: string): void {
    Linking.openURL(url).catch(() => toast.error(t`This device has no app for that.`, { detail: url }));
  }

  return (
    <Column>
      <Heading>{t`Help`}</Heading>
      <Box rows>
        {hotline !== undefined && (
          <ListRow
            icon="headset-outline"
            title={t`Call the hotline`}
            subtitle={hotline}
            onPress={() => call(hotline.replace(/[^\d+]/g, ''))}
          />
        )}
        {termsUrl !== undefined && (
          <ListRow icon="document-text-outline" title={t`Terms of use`} onPress={() => open(termsUrl)} />
        )}
        {privacyUrl !== undefined && (
          <ListRow icon="lock-closed-outline" title={t`Privacy policy`} onPress={() => open(privacyUrl)} />
        )}
      </Box>
    </Column>
  );
}
