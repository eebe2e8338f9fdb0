import type { Gift, Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { GiftCard } from '@/components/shared/card/GiftCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';

import { QrCode } from './QrCode';

/** The gift's card, and the same card full-screen for the receiver, with no price in sight. */
export function JobGift({ job, gift }: { job: Order; gift: Gift }): ReactElement {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const [showing, setShowing] = useState(false);
  const card = <GiftCard design={gift.design} note={job.note} from={gift.from} />;
  const close = (): void => setShowing(false);

  return (
    <Column>
      <Heading>{t`Gift card`}</Heading>
      {card}
      <Button
        variant="outline"
        icon="expand-outline"
        label={t`Show the card at the door`}
        onPress={() => setShowing(true)}
      />
      {showing && (
        <Modal statusBarTranslucent navigationBarTranslucent aria-label={t`Gift card`} onRequestClose={close}>
          <View style={styles.page(insets.top, insets.bottom)}>
            <IconButton icon="close" label={t`Close`} style={styles.close} onPress={close} />
            <ScrollView tabIndex={0}>
              <Column gap="xl" style={styles.content}>
                <Heading variant="title" center>{t`A gift for you`}</Heading>
                {card}
                {job.linkUrl ? (
                  <Column center>
                    <QrCode text={job.linkUrl} label={t`QR code of the receiver's link`} />
                    <Text tone="muted" center>{t`Scan to keep this card and say thank you.`}</Text>
                  </Column>
                ) : null}
              </Column>
            </ScrollView>
          </View>
        </Modal>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: (top: number, bottom: number) => ({
    flex: 1,
    paddingTop: top,
    paddingBottom: bottom,
    backgroundColor: theme.colors.background,
  }),
  close: { alignSelf: 'flex-end', margin: theme.space.sm },
  content: { width: '100%', maxWidth: theme.size.content, alignSelf: 'center', padding: theme.space.lg },
}));
