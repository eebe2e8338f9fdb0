import { describeIssue, isServed, parseAmount, refusalText, type OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useConfig } from '@/api/config';
import { collectsCash } from '@/components/shared/draft/request';
import { contactLine } from '@/components/shared/places/chosen-place';
import { Badge } from '@/components/ui/Badge';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';
import { stopAt, type Draft, type Slot } from '@/stores/draft';

import { mayBePaid, stopSchema } from '../step-schemas';
import { stopWording } from './stop-wording';
import { StopNumber } from './StopNumber';

interface Props {
  type: OrderType;
  draft: Draft;
  slot: Slot;
  /** Left out for a lone stop. */
  number?: number;
  unfolded: boolean;
  onPress: () => void;
}

function useAmountWords({ type, draft, slot }: Props): string | undefined {
  const { t } = useLingui();
  const { money } = useFormat();
  if (slot === 'start' || !collectsCash(type, draft)) return undefined;
  const { amount } = stopAt(draft, slot);
  if (amount.trim() === '' && mayBePaid(type, draft))
    return t({ message: 'Paid', context: 'nothing to collect' });
  const parsed = parseAmount(amount);
  return parsed === undefined ? undefined : money(parsed);
}

/** Who, where and how much, with whatever the stop still lacks. */
export function StopRow(props: Props): ReactElement {
  const { type, draft, slot, number, unfolded, onPress } = props;
  const { t } = useLingui();
  const lang = useLang();
  const areas = useConfig().data?.areas;
  const stop = stopAt(draft, slot);
  const { address, pin, directions } = stop;
  const { question } = stopWording(type, draft, slot);
  const amount = useAmountWords(props);
  const isOneOfSeveral = slot !== 'start' && draft.dropoffs.length > 1;
  const contact = unfolded ? '' : isOneOfSeveral ? stop.contactName.trim() : contactLine(stop);
  const [title = question, ...details] = [contact, address, !unfolded && directions.trim()].filter(
    (line): line is string => Boolean(line),
  );
  const isBlank = address === '' && !pin;
  const pinTask = pin ? pin.unchecked && t`Check the pin` : !isBlank && t`Find it on the map`;
  const issue =
    unfolded || pinTask || isBlank
      ? undefined
      : stopSchema(type, draft, slot).safeParse(stop).error?.issues[0];
  const isOutside = pin && areas && !isServed([pin], areas);
  // In the order in which they are shown, so that voice control finds the row by them.
  const shownWords = [title, ...details, pinTask, amount].filter(Boolean).join(', ');

  return (
    <>
      <Row gap="md">
        {number !== undefined && <StopNumber number={number} />}
        <Tappable
          aria-label={isBlank ? question : `${question} ${shownWords}`}
          aria-expanded={isBlank || pinTask ? undefined : unfolded}
          onPress={onPress}
          style={[styles.row, number !== undefined && styles.overNumber]}
        >
          <Column grow gap="xxs">
            <Text variant={isBlank ? 'strong' : 'body'} tone={isBlank ? 'tint' : 'text'}>
              {isBlank ? question : title}
            </Text>
            {!isBlank && details.length > 0 && (
              <Text variant="small" tone="muted">
                {details.join(' · ')}
              </Text>
            )}
            {pinTask && <Badge mood="warning" icon="map-outline" label={pinTask} />}
          </Column>
          {isBlank && <Icon name="search" size={20} tone="tint" />}
          {!isBlank &&
            (amount && !unfolded ? (
              <Text variant="label">{amount}</Text>
            ) : (
              <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
            ))}
        </Tappable>
      </Row>
      <FieldError
        message={isOutside ? refusalText('outside_area', lang) : issue && describeIssue(issue, lang)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flex: 1,
    minHeight: theme.size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingVertical: theme.space.sm,
  },
  // The number is no part of the button's name, yet a tap on it counts.
  overNumber: { marginLeft: -theme.space.xl - theme.space.md, paddingLeft: theme.space.xl + theme.space.md },
}));
