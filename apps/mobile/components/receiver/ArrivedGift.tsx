import { nameIn, type ReceiverView } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { GiftCard } from '@/components/shared/card/GiftCard';
import { itemLabel } from '@/components/shared/order/wording';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Emoji } from '@/components/ui/Emoji';
import { ListRow } from '@/components/ui/ListRow';
import { Picture } from '@/components/ui/Picture';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { haptics } from '@/lib/haptics';
import { useLang } from '@/lib/i18n';
import { useReducedMotion } from '@/lib/use-reduced-motion';

import { Celebration } from './Celebration';
import { deliveredWords } from './delivered-words';
import { ReceiverPage } from './ReceiverPage';
import { ThanksSheet } from './ThanksSheet';
import { WrappedGift } from './WrappedGift';

interface Props {
  token: string;
  view: ReceiverView;
  gift: NonNullable<ReceiverView['gift']>;
}

export function ArrivedGift({ token, view, gift }: Props): ReactElement {
  const { t } = useLingui();
  const still = useReducedMotion();
  const [stage, setStage] = useState<'wrapped' | 'opening' | 'bursting' | 'open'>(
    view.thanked ? 'open' : 'wrapped',
  );
  const [thanking, setThanking] = useState(false);
  const burst = useCallback(() => setStage('bursting'), []);

  function unwrap(): void {
    haptics.success();
    setStage(still ? 'open' : 'opening');
  }

  if (stage === 'wrapped' || stage === 'opening') {
    return (
      <ReceiverPage
        view={view}
        footer={<Button icon="gift-outline" label={t`Open your gift`} onPress={unwrap} />}
      >
        <Column center gap="xs" style={styles.stage}>
          <Tappable aria-label={t`Unwrap the box`} onPress={unwrap} style={styles.box}>
            <WrappedGift opening={stage === 'opening'} still={still} onOpened={burst} />
          </Tappable>
          <Heading variant="title" center>{t`Your gift has arrived`}</Heading>
          <Text tone="muted" center>
            {gift.from ? t`Tap the box to see who is thinking of you.` : t`Tap the box to open it.`}
          </Text>
        </Column>
      </ReceiverPage>
    );
  }

  const contents = <GiftContents view={view} gift={gift} />;
  const footer = view.thanked ? (
    <Banner mood="success" icon="heart" title={t`Your thank-you has been sent`} />
  ) : (
    <Button label={t`Say thank you`} onPress={() => setThanking(true)} />
  );
  return (
    <ReceiverPage view={view} footer={!view.own && footer}>
      {stage === 'bursting' ? <Celebration>{contents}</Celebration> : contents}
      <ThanksSheet token={token} open={thanking} onClose={() => setThanking(false)} />
    </ReceiverPage>
  );
}

function GiftContents({ view, gift: { design, from, photo } }: Omit<Props, 'token'>): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { items = [] } = view;
  return (
    <Column gap="lg">
      <Column center gap="xs" role="status">
        <Emoji name="gift" size={96} />
        <Heading variant="title" center>
          {from ? t`A gift from ${from}` : t`A gift for you`}
        </Heading>
        <Text tone="muted">{deliveredWords(view)}</Text>
      </Column>
      <GiftCard design={design} note={view.note} from={from} photo={photo} />
      {items.length > 0 && (
        <Box rows>
          {items.map((item, index) => (
            <ListRow
              key={index}
              left={<Picture source={item.photo} size={56} />}
              title={item.qty > 1 ? itemLabel(item) : nameIn(lang, item)}
            />
          ))}
          <Text variant="small" tone="muted" style={styles.shops}>
            {view.supplierName}
          </Text>
        </Box>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: { paddingTop: 2 * theme.space.huge },
  shops: { paddingBottom: theme.space.sm },
  box: { marginBottom: theme.space.xl },
}));
