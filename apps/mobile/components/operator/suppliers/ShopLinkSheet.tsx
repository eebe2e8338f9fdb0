import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { replaceShopLink, useShopLink } from '@/api/operator';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/lib/clipboard';

export function ShopLinkSheet({
  supplierId,
  onClose,
}: {
  supplierId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useLingui();
  const [replacing, setReplacing] = useState(false);
  const back = (): void => setReplacing(false);
  return (
    <Sheet open title={t`The shop's link`} onClose={onClose}>
      <Text tone="muted">{t`Give it only to the shop. Whoever holds it sees the shop's orders, and can mark them ready or sold out.`}</Text>
      <QueryView query={useShopLink(supplierId)}>
        {({ url }) => (
          <Column>
            <Text selectable>{url}</Text>
            <Button icon="copy-outline" label={t`Copy the link`} onPress={() => void copyText(url)} />
            <Button variant="danger" label={t`Replace the link`} onPress={() => setReplacing(true)} />
          </Column>
        )}
      </QueryView>
      {replacing && (
        <ActionSheet
          danger
          title={t`Replace the link?`}
          message={t`The old one stops working at once, so give the shop the new one.`}
          confirmLabel={t`Replace it`}
          action={() => replaceShopLink(supplierId)}
          onDone={back}
          onClose={back}
        />
      )}
    </Sheet>
  );
}
