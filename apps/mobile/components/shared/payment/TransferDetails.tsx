import { bankName, type Transfer } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useRef, type ReactElement } from 'react';
import type Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { countdown } from '@/components/shared/order/wording';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { QrCode } from '@/components/ui/QrCode';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/lib/clipboard';
import { useFormat } from '@/lib/format';
import { savePicture } from '@/lib/save-picture';
import { toast } from '@/lib/toast';
import { useServerNow } from '@/stores/live';

interface DetailProps {
  label: string;
  value: string;
  /** What a tap copies. */
  copy?: string;
  strong?: boolean;
}

function Detail({ label, value, copy, strong }: DetailProps): ReactElement {
  const { t } = useLingui();
  const line = (
    <Row style={styles.detail}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant={strong ? 'strong' : 'body'} style={styles.value}>
        {value}
      </Text>
      {copy !== undefined && <Text variant="label" tone="tint">{t`Copy`}</Text>}
    </Row>
  );
  return copy === undefined ? line : <Tappable onPress={() => void copyText(copy)}>{line}</Tappable>;
}

function TimeLeft({ until }: { until: string }): ReactElement {
  const { t } = useLingui();
  const left = countdown(Date.parse(until) - useServerNow());
  return (
    <Text variant="small" tone="muted" center>
      {`${t`Waiting for your bank · ${left} left`}\n${t`We carry on by ourselves when it arrives.`}`}
    </Text>
  );
}

export function TransferDetails({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const code = useRef<Svg>(null);
  const { amount, account, memo } = transfer;
  const [received, rest] = [money(transfer.received), money(amount)];

  function save(): void {
    code.current?.toDataURL((png) => {
      savePicture(`${memo}.png`, png).catch(() =>
        toast.error(t`The code could not be saved. Take a screenshot instead.`),
      );
    });
  }

  return (
    <Column gap="md">
      {transfer.received > 0 && (
        <Banner
          mood="warning"
          title={t`${received} has arrived`}
          message={t`Send the other ${rest} with the same message.`}
        />
      )}
      <Column center gap="xxs">
        <Text variant="display">{rest}</Text>
        <Text variant="small" tone="muted" center>{t`Scan with any bank or e-wallet app`}</Text>
      </Column>
      <Column center>
        <QrCode ref={code} side={232} text={transfer.qr} label={t`QR code of the transfer`} />
        <Button
          compact
          variant="outline"
          icon="download-outline"
          label={t`Save the code to scan from photos`}
          onPress={save}
        />
      </Column>
      <Box rows>
        <Detail label={t`Bank`} value={bankName(transfer.bankBin)} />
        <Detail label={t`Account name`} value={transfer.name} />
        <Detail label={t({ message: 'Account', context: 'at a bank' })} value={account} copy={account} />
        <Detail label={t`Amount`} value={rest} copy={String(amount)} />
        <Detail label={t({ message: 'Message', context: 'of a transfer' })} value={memo} copy={memo} strong />
      </Box>
      <TimeLeft until={transfer.expiresAt} />
    </Column>
  );
}

const styles = StyleSheet.create({
  detail: { minHeight: 44 },
  value: { flex: 1, textAlign: 'right' },
});
