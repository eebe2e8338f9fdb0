import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { GiftCard } from '@/components/shared/card/GiftCard';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';

import { QrCode } from '@/components/ui/QrCode';

function Card({ job: { gift, note } }: { job: Order }): ReactElement | undefined {
  return gift && <GiftCard design={gift.design} note={note} from={gift.from} photo={gift.photo} />;
}

/** `onShow` is given at the door. */
export function JobGift({ job, onShow }: { job: Order; onShow?: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <Column>
      <Heading>{t`Gift card`}</Heading>
      <Card job={job} />
      {onShow && (
        <Button variant="outline" icon="expand-outline" label={t`Show the card again`} onPress={onShow} />
      )}
    </Column>
  );
}

interface DoorCardProps {
  job: Order;
  open: boolean;
  onClose: () => void;
}

/** The card as the receiver is shown it: no price, and no name but the one that it is signed with. */
export function DoorCard({ job, open, onClose }: DoorCardProps): ReactElement {
  const { t } = useLingui();
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t`A gift for you`}
      footer={<Button variant="outline" label={t`Done`} onPress={onClose} />}
    >
      <Card job={job} />
      {job.linkUrl ? (
        <Column center>
          <QrCode text={job.linkUrl} label={t`QR code of the card`} />
          <Text tone="muted" center>{t`Scan to keep this card and say thank you.`}</Text>
        </Column>
      ) : null}
    </Sheet>
  );
}
