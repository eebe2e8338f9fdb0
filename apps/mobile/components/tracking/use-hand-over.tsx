import type { DecisionRequest, Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { decideHandOver } from '@/api/order-changes';
import { heldStop } from '@/components/shared/order/attention';
import { Button } from '@/components/ui/Button';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { Contacts } from './Contacts';
import { handOverChoices } from './hand-over-choices';
import { courierName } from './names';
import { RedirectSheet } from './RedirectSheet';

interface HandOver {
  choices: ReactElement;
  footer: ReactElement;
  sheet: ReactElement | false;
}

/** The choice after a failed hand-over, in the parts that stand in different places on the page. */
export function useHandOver(order: Order): HandOver | undefined {
  const { t } = useLingui();
  const [picked, setPicked] = useState<Pick<DecisionRequest, 'stopId' | 'choice'>>();
  const [redirectedId, setRedirectedId] = useState<string>();
  const decision = useMutation({
    mutationFn: (request: DecisionRequest) => decideHandOver(order.id, request),
  });
  const stop = heldStop(order);
  if (!stop?.failure || stop.failure.choice) return undefined;

  const stopId = stop.id;
  const offered = handOverChoices(order, stop);
  const chosen =
    offered.find(({ value }) => picked?.stopId === stopId && value === picked.choice) ?? offered[0]!;
  const [courier, { reason }, fallback] = [courierName(order), stop.failure, offered.at(-1)!.label];
  const error = decision.variables?.stopId === stopId ? decision.error : null;

  return {
    choices: (
      <Column>
        {reason !== '' && <Text>{`${courier}: “${reason}”`}</Text>}
        <Contacts order={order} />
        <ChoiceList
          label={t`What happens next`}
          choices={offered}
          value={chosen.value}
          onChange={(choice) => setPicked({ stopId, choice })}
        />
        <Text variant="small" tone="muted">{t`With no answer, we choose “${fallback}”.`}</Text>
      </Column>
    ),
    footer: (
      <>
        <FieldError message={error && errorText(error)} />
        <Button
          label={chosen.action}
          busy={decision.isPending}
          onPress={() =>
            chosen.value === 'redirect'
              ? setRedirectedId(stopId)
              : decision.mutate({ stopId, choice: chosen.value })
          }
        />
      </>
    ),
    sheet: redirectedId === stopId && (
      <RedirectSheet order={order} stop={stop} onClose={() => setRedirectedId(undefined)} />
    ),
  };
}
