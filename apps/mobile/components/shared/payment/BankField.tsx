import { bankName, BANKS, foldText } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { Box } from '@/components/ui/Box';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

interface Props {
  /** The bank's six-digit number, or empty. */
  value: string;
  onChange: (bin: string) => void;
  missing: boolean;
}

function banksLike(typed: string): string[] {
  const plain = (text: string): string => foldText(text).replace(/\s/g, '');
  const wanted = plain(typed);
  if (/^\d{6}$/.test(wanted)) return [wanted];
  return BANKS.filter(({ name }) => plain(name).includes(wanted)).map(({ bin }) => bin);
}

export function BankField({ value, onChange, missing }: Props): ReactElement {
  const { t } = useLingui();
  const [typed, setTyped] = useState<string>();
  const close = (): void => setTyped(undefined);

  return (
    <Column gap="xs">
      <Text variant="label">{t`Bank`}</Text>
      <Box rows>
        <ListRow title={value ? bankName(value) : t`Choose your bank`} onPress={() => setTyped('')} />
      </Box>
      <FieldError message={missing ? t`Choose your bank` : undefined} />
      <Sheet open={typed !== undefined} title={t`Choose your bank`} onClose={close}>
        <TextField
          label={t`Search`}
          hint={t`For a bank that is not listed, type its six-digit BIN.`}
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
        <Column gap="xxs">
          {banksLike(typed ?? '').map((bin) => (
            <ListRow
              key={bin}
              title={bankName(bin)}
              onPress={() => {
                onChange(bin);
                close();
              }}
            />
          ))}
        </Column>
      </Sheet>
    </Column>
  );
}
