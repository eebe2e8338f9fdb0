import type { Config, Role } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { requestCode, verifyCode } from '@/api/auth';
import { errorText } from '@/api/errors';
import { Box } from '@/components/ui/Box';
import { Emoji, type EmojiName } from '@/components/ui/Emoji';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { Column } from '@/components/ui/Stack';
import { Heading } from '@/components/ui/Text';

interface Props {
  accounts: NonNullable<Config['sampleAccounts']>;
  code: string;
}

export function SampleAccounts({ accounts, code }: Props): ReactElement {
  const { t } = useLingui();
  const signIn = useMutation({
    mutationFn: async (phone: string) => {
      await requestCode({ phone });
      await verifyCode({ phone, code });
    },
  });
  const roles: { role: Role; art: EmojiName; title: string }[] = [
    { role: 'customer', art: 'gift', title: t`Customer` },
    { role: 'courier', art: 'scooter', title: t`Courier` },
    { role: 'operator', art: 'store', title: t`Operator` },
  ];

  return (
    <Column>
      <Heading variant="label">{t`Or try a sample account`}</Heading>
      <FieldError message={signIn.error && errorText(signIn.error)} />
      <Box rows>
        {roles.flatMap(({ role, art, title }) =>
          accounts
            .filter((account) => account.role === role)
            .map(({ name, phone }) => (
              <ListRow
                key={phone}
                left={<Emoji name={art} size={32} />}
                title={title}
                subtitle={name}
                disabled={signIn.isPending}
                right={signIn.isPending && signIn.variables === phone ? <Spinner /> : undefined}
                onPress={() => signIn.mutate(phone)}
              />
            )),
        )}
      </Box>
    </Column>
  );
}
