import { goodsTotal, SERVICES, type OrderType, type Quote } from '@errand/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useSlots } from '@/api/quotes';
import { cargoIn, receiverChooses, shopsOf } from '@/components/shared/draft/request';
import { useExits } from '@/components/shared/draft/steps';
import { goodsWords } from '@/components/shared/draft/unfinished';
import { useBasketCheck } from '@/components/shared/draft/use-basket-check';
import { WhenPicker } from '@/components/shared/when/WhenPicker';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { SERVICE_LOOKS } from '@/lib/services';
import { editDraft, useDraft } from '@/stores/draft';

import { stopsSchema } from '../step-schemas';
import { StepFooter } from '../StepFooter';
import { StepScreen } from '../StepScreen';
import { useDraftForm } from '../use-draft-form';
import { usePrice, type Price } from '../use-price';
import { useRememberedPickup } from '../use-remembered-pickup';
import { CardEditor } from './CardEditor';
import { TextReceiverSwitch, WhoChooses } from './GiftAddressing';
import { RideSummary } from './RideSummary';
import { ShortestOffer } from './ShortestOffer';
import { StopList } from './StopList';
import { StopSheets } from './StopSheets';
import { useStopEditing } from './use-stop-editing';

/** What is being sent, and its price so far. It leads to the items, which Gift this passes over. */
function RunningTotal({ type, quote }: { type: OrderType; quote: Quote | undefined }): ReactElement | null {
  const { t } = useLingui();
  const { money } = useFormat();
  const { backTo } = useExits();
  const basket = useDraft(type, (draft) => (cargoIn(type, draft) === 'products' ? draft.basket : undefined));
  const goods = useDraft(type, (draft) => (basket ? goodsWords(type, draft) : ''));
  // A resumed draft may not have passed the basket. This also brings its shops' hours up to date.
  const hasNews = useBasketCheck(type).some(({ news }) => news) && basket !== undefined;
  if (!quote && !basket) return null;

  const shops = shopsOf({ basket: basket ?? [] }).length;
  const count = basket?.reduce((sum, line) => sum + line.qty, 0) ?? 0;
  // A name would leave no room for the shops.
  const label =
    shops > 1 ? `${plural(count, { one: '# item', other: '# items' })} · ${t`${shops} shops`}` : goods;
  const total = money(quote?.total ?? goodsTotal(basket ?? []));
  return (
    <Tappable onPress={() => backTo('items')} style={styles.total}>
      <Text variant="small" tone={hasNews ? 'warning' : 'muted'} numberOfLines={1}>
        {hasNews ? t`Your basket has changed` : label || (quote?.goodsEstimate ? t`Total` : t`Fee`)}
      </Text>
      <Row gap="xs">
        <Text variant="strong">{quote?.upTo ? t`Up to ${total}` : total}</Text>
        {basket && <Icon name="create-outline" size={16} tone="muted" />}
      </Row>
    </Tappable>
  );
}

function When({ type, request }: { type: OrderType; request: Price['request'] }): ReactElement {
  const { t } = useLingui();
  const deliverAt = useDraft(type, (draft) => draft.deliverAt);
  const basket = useDraft(type, (draft) => (cargoIn(type, draft) === 'products' ? draft.basket : undefined));
  return (
    <Column gap="xs">
      <Heading>{t`When`}</Heading>
      <WhenPicker
        slots={useSlots(request)}
        value={deliverAt ?? undefined}
        onChange={(at) => editDraft(type, { deliverAt: at ?? null })}
        shops={basket && shopsOf({ basket })}
        waitingFor={request ? undefined : t`Choose the address to see later times.`}
      />
    </Column>
  );
}

function CollectSwitch({ type, onTurnOn }: { type: OrderType; onTurnOn: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <SwitchRow
      label={t`Collect cash from the receiver`}
      hint={t`Cash on delivery. It comes back to your wallet, or in person.`}
      value={useDraft(type, (draft) => draft.collects)}
      onChange={(collects) => {
        editDraft(type, { collects });
        if (collects) onTurnOn();
      }}
    />
  );
}

export function StopsStep({ type }: { type: OrderType }): ReactElement {
  const { t } = useLingui();
  const schema = useMemo(() => stopsSchema(type), [type]);
  const form = useDraftForm(type, schema);
  const scroller = useRef<ScrollView>(null);
  const editing = useStopEditing(type);
  // Asking for the price here also has it ready when Review opens.
  const price = usePrice(type, 'wallet');
  const fromShops = useDraft(type, (draft) => cargoIn(type, draft) === 'products');
  const asks = useDraft(type, (draft) => receiverChooses(type, draft));
  const { hasCard, cargo } = SERVICES[type];
  useRememberedPickup(type);

  return (
    <StepScreen
      step="stops"
      scrollRef={scroller}
      title={SERVICE_LOOKS[type].stopsStepTitle()}
      footer={
        <>
          {editing.unfolded === undefined && <ShortestOffer type={type} price={price} />}
          <StepFooter
            busy={editing.adding}
            form={form}
            schema={schema}
            label={t({ message: 'Review', context: 'order step' })}
            onReady={editing.finish}
            onFault={editing.showFault}
          >
            <RunningTotal type={type} quote={price.quote} />
          </StepFooter>
        </>
      }
    >
      {hasCard && fromShops && <WhoChooses form={form} type={type} />}
      {!asks && (
        <>
          <StopList form={form} type={type} editing={editing} scroller={scroller} />
          {cargo === 'package' && <CollectSwitch type={type} onTurnOn={editing.askForAmount} />}
          <RideSummary type={type} quote={price.quote} />
          <When type={type} request={price.request} />
        </>
      )}
      {hasCard && <CardEditor form={form} />}
      {hasCard && !asks && <TextReceiverSwitch type={type} />}
      <StopSheets type={type} editing={editing} />
    </StepScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  total: { flex: 1, minHeight: theme.size.touch, justifyContent: 'center' },
}));
