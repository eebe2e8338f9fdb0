import { LIMITS, type OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { collectsCash } from '@/components/shared/draft/request';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { useFormat } from '@/lib/format';
import { setDropoffs, type Draft, type Slot } from '@/stores/draft';

import { mayBePaid } from '../step-schemas';
import { AMOUNT_INPUT, amountUnderstood } from '../understood';
import type { DraftForm } from '../use-draft-form';
import { stopWording } from './stop-wording';

interface Props {
  form: DraftForm;
  type: OrderType;
  draft: Draft;
  slot: Slot;
  onChoosePlace: () => void;
  onMovePin: () => void;
  /** The stop now has another place in the list, or none. */
  onMoved: (slot: Slot | undefined) => void;
}

function Arranging({
  type,
  draft,
  index,
  onMoved,
}: Pick<Props, 'type' | 'draft' | 'onMoved'> & { index: number }): ReactElement {
  const { t } = useLingui();
  const { dropoffs } = draft;

  function moveTo(to: number | undefined): void {
    const stops = [...dropoffs];
    const taken = stops.splice(index, 1);
    if (to !== undefined) stops.splice(to, 0, ...taken);
    setDropoffs(type, stops);
    onMoved(to);
  }

  return (
    <>
      {index > 0 && <Chip icon="arrow-up" label={t`Move up`} onPress={() => moveTo(index - 1)} />}
      {index < dropoffs.length - 1 && (
        <Chip icon="arrow-down" label={t`Move down`} onPress={() => moveTo(index + 1)} />
      )}
      <Chip icon="trash-outline" label={t`Remove`} onPress={() => moveTo(undefined)} />
    </>
  );
}

export function StopFields({
  form,
  type,
  draft,
  slot,
  onChoosePlace,
  onMovePin,
  onMoved,
}: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const words = stopWording(type, draft, slot);
  const path = slot === 'start' ? slot : (`dropoffs[${slot}]` as const);
  const id = slot === 'start' ? 'pickup' : 'dropoff';
  const [min, max] = [money(LIMITS.collect.min), money(LIMITS.collect.max)];
  const amountHint = mayBePaid(type, draft)
    ? t`Leave it empty if this one is paid.`
    : t`From ${min} to ${max}.`;

  return (
    <Column gap="md" style={styles.fields}>
      <form.AppField name={`${path}.contactName`}>
        {(field) => (
          <field.TextField
            label={words.name}
            testID={`${id}-name`}
            autoCapitalize="words"
            autoComplete="off"
          />
        )}
      </form.AppField>
      <form.AppField name={`${path}.contactPhone`}>
        {(field) => (
          <field.TextField label={words.phone} testID={`${id}-phone`} inputMode="tel" autoComplete="off" />
        )}
      </form.AppField>
      {slot !== 'start' && collectsCash(type, draft) && (
        <form.AppField name={`${path}.amount`}>
          {(field) => (
            <field.TextField
              {...AMOUNT_INPUT}
              label={t`Amount to collect`}
              suffix="₫"
              hint={amountUnderstood(field.state.value) ?? amountHint}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name={`${path}.directions`}>
        {(field) => <field.TextField label={words.directions} placeholder={t`Alley, floor, landmark`} />}
      </form.AppField>
      <Row wrap style={styles.actions}>
        <Chip icon="map-outline" label={t`Address and pin`} onPress={onMovePin} />
        <Chip icon="search" label={t`Another place`} onPress={onChoosePlace} />
        {slot !== 'start' && draft.dropoffs.length > 1 && (
          <Arranging type={type} draft={draft} index={slot} onMoved={onMoved} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  fields: { paddingBottom: theme.space.sm },
  actions: { rowGap: 0 },
}));
