import { LIMITS, sellsCatalogueGoods, stopsToAskFor, type OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactElement } from 'react';

import { Box, Divider } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { SERVICE_LOOKS } from '@/lib/services';
import { useDraft } from '@/stores/draft';

import { stopsSchema } from '../step-schemas';
import { StepFooter } from '../StepFooter';
import { StepScreen } from '../StepScreen';
import { useDraftForm } from '../use-draft-form';
import { usePrice } from '../use-price';
import { CardEditor } from './CardEditor';
import { StopEditor } from './StopEditor';
import { StopNumber } from './StopNumber';

/** Asking for the price here also has it ready when Review opens. */
function RunningTotal({ type }: { type: OrderType }): ReactElement | null {
  const { t } = useLingui();
  const { money } = useFormat();
  const { quote } = usePrice(type, 'wallet');
  if (!quote) return null;
  return (
    <Column grow gap="xxs">
      <Text variant="small" tone="muted">{t`Total`}</Text>
      <Text variant="strong">{money(quote.total)}</Text>
    </Column>
  );
}

export function StopsStep({ type }: { type: OrderType }): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const schema = stopsSchema(type);
  const form = useDraftForm(type, schema);
  const supplier = useDraft(type, (draft) => (sellsCatalogueGoods(type) ? draft.basket[0]?.shop : null));
  const [min, max] = [money(LIMITS.collect.min), money(LIMITS.collect.max)];
  const firstNumber = supplier ? 2 : 1;

  return (
    <StepScreen
      step="stops"
      title={SERVICE_LOOKS[type].stopsStepTitle()}
      footer={
        <StepFooter
          form={form}
          schema={schema}
          next="review"
          label={t({ message: 'Review', context: 'order step' })}
        >
          <RunningTotal type={type} />
        </StepFooter>
      }
    >
      <Box rows>
        {supplier && (
          <ListRow left={<StopNumber number={1} />} title={supplier.name} subtitle={supplier.placeName} />
        )}
        {stopsToAskFor(type, 'wallet').map((kind, index) => (
          <Fragment key={kind}>
            {firstNumber + index > 1 && <Divider />}
            <StopEditor form={form} type={type} kind={kind} number={firstNumber + index} />
          </Fragment>
        ))}
      </Box>
      {type === 'collect' && (
        <form.AppField name="dropoffs[0].amount">
          {(field) => (
            <field.TextField
              label={t`Amount to collect`}
              suffix="₫"
              inputMode="numeric"
              hint={t`From ${min} to ${max}.`}
            />
          )}
        </form.AppField>
      )}
      {type === 'gift' && <CardEditor form={form} />}
    </StepScreen>
  );
}
