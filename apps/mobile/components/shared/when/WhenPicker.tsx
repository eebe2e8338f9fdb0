import { cityTime, windowHours, type Slots } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { isAwayFromCity } from '@/lib/format';
import { useNow } from '@/lib/use-now';

import { dayOf, daysOf, windowOn, windowsShown } from './calendar';
import { ChoiceStrip, type Choice } from './ChoiceStrip';
import { shopLimit, type NamedShop } from './shop-hours';
import { cityDay, windowWords } from './window-words';

interface Props {
  /** The query for the windows that can be chosen. */
  slots: { data: Slots | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  /** The window's opening, or undefined for now. */
  value: string | undefined;
  onChange: (deliverAt: string | undefined) => void;
  /** Their hours explain the windows that are struck out. */
  shops?: NamedShop[];
  /** For an order that is already scheduled. */
  laterOnly?: boolean;
  /** Said while the windows cannot be asked for yet. */
  waitingFor?: string;
}

/** Now, or a day and a window in the city's time. A choice that can no longer be met stays, struck out. */
export function WhenPicker({
  slots,
  value,
  onChange,
  shops = [],
  laterOnly,
  waitingFor,
}: Props): ReactElement {
  const { t } = useLingui();
  const now = useNow(60_000);
  const { data } = slots;
  const days = useMemo(() => (data ? daysOf(data, now) : []), [data, now]);
  const chosen = value === undefined ? undefined : Date.parse(value);
  const day = dayOf(days, chosen);
  const choosing = (at: number | undefined): Choice['choose'] =>
    at === undefined ? undefined : () => onChange(new Date(at).toISOString());

  const dayChoices: Choice[] = days.map((each) => ({
    label: cityDay(each.start, now),
    selected: each === day,
    choose: choosing(windowOn(each, chosen)),
  }));
  if (chosen !== undefined && !day)
    dayChoices.unshift({
      label: windowWords(chosen),
      selected: true,
      choose: data ? undefined : choosing(chosen),
    });
  if (!laterOnly) {
    const choose = data?.now === false ? undefined : () => onChange(undefined);
    dayChoices.unshift({ label: t`Now`, selected: chosen === undefined && Boolean(choose), choose });
  }

  const isLost = data && chosen !== undefined && !day?.windows.includes(chosen);
  const notes = [
    !data && (slots.isFetching ? t`Looking for days and times…` : waitingFor),
    ...shops.map((shop) => shopLimit(shop, chosen, now)),
    data && chosen === undefined && !data.now && days.length > 0 && t`Choose a day.`,
    data && days.length === 0 && t`No later time can be chosen in the next 30 days.`,
    data && isAwayFromCity(now) && t`Times are Vietnam's, where it is now ${cityTime(now)}.`,
  ].filter(Boolean);

  return (
    <Column gap="xs">
      <ChoiceStrip key={days.length > 0 ? 'days' : 'none'} label={t`Day`} choices={dayChoices} />
      {day && chosen !== undefined && (
        <ChoiceStrip
          key={day.start}
          label={t`Time`}
          choices={windowsShown(day, chosen).map((at) => ({
            label: at === chosen ? windowHours(at) : cityTime(at),
            selected: at === chosen,
            choose: day.windows.includes(at) ? choosing(at) : undefined,
          }))}
        />
      )}
      {isLost && <FieldError message={t`That time can no longer be met. Choose another.`} />}
      {notes.length > 0 && (
        <Text variant="small" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
      {!data && Boolean(slots.error) && !slots.isFetching && (
        <Banner
          mood="warning"
          title={t`Later times could not be loaded`}
          message={errorText(slots.error)}
          action={{ label: t`Try again`, onPress: () => void slots.refetch() }}
        />
      )}
    </Column>
  );
}
