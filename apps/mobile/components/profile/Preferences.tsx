import type { Lang, User } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { errorText } from '@/api/errors';
import { changeLanguage, updateProfile } from '@/api/me';
import { Box } from '@/components/ui/Box';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Heading, Text } from '@/components/ui/Text';
import { useLang } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { setNotifications, usePreferences } from '@/stores/preferences';

/** Each in its own language, so that whoever needs it can read it. */
const LANGUAGES: [Lang, string][] = [
  ['vi', 'Tiếng Việt'],
  ['en', 'English'],
];

export function Preferences({ user }: { user: User }): ReactElement {
  const { t } = useLingui();
  const current = useLang();
  const notifications = usePreferences((state) => state.notifications);
  const notices = useMutation({
    mutationFn: (on: boolean) => updateProfile({ notices: on }),
    onError: (error) => toast.error(errorText(error)),
  });

  async function switchNotifications(on: boolean): Promise<void> {
    if (await setNotifications(on)) return;
    toast.error(t`This device blocks Errand's notifications`, {
      detail: t`Open Settings`,
      onPress: () => void Linking.openSettings(),
    });
  }

  return (
    <Column>
      <Heading>{t`Settings`}</Heading>
      <Box>
        <Row between wrap>
          <Text>{t`Language`}</Text>
          <Row role="group" aria-label={t`Language`}>
            {LANGUAGES.map(([lang, label]) => (
              <Chip
                key={lang}
                label={label}
                selected={lang === current}
                onPress={() => changeLanguage(lang)}
              />
            ))}
          </Row>
        </Row>
        <SwitchRow
          label={t`Notifications`}
          hint={t`Order status and wallet activity`}
          value={notifications}
          onChange={(on) => void switchNotifications(on)}
        />
        <SwitchRow
          label={t`Notices by SMS or mail`}
          hint={t`When an order needs you and the app is closed`}
          value={notices.isPending ? notices.variables : user.notices}
          disabled={notices.isPending}
          onChange={notices.mutate}
        />
      </Box>
    </Column>
  );
}
