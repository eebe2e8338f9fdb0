import { cargoOf, mayRedirect, mayRetry, type Order, type Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { decideForCustomer } from '@/api/operator';
import { useRedirectQuote } from '@/api/order-changes';
import { whoAndWhere } from '@/components/shared/order/wording';
import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { PlaceSheet } from '@/components/shared/places/PlaceSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

/** A failed hand-over that waits for a choice, which an operator can make for the customer. */
export function HeldStopBox({ order, stop }: { order: Order; stop: Stop }): ReactElement {
  const { t } = useLingui();
  const { money, time } = useFormat();
  const [step, setStep] = useState<'retry' | 'return' | 'place'>();
  const [place, setPlace] = useState<ChosenPlace | null>(null);
  const quote = useRedirectQuote(order.id, stop.id, place);
  const stopId = stop.id;
  const decideBy = time(stop.failure?.decideBy ?? order.updatedAt);
  const [returnFee, extra] = [money(order.returnFee), money(quote.data?.extra ?? 0)];
  const close = (): void => setStep(undefined);

  return (
    <Box>
      <Text variant="strong">{t`The courier can't deliver`}</Text>
      <Text variant="small">{whoAndWhere(stop)}</Text>
      <Text>{stop.failure?.reason}</Text>
      {!stop.failure?.choice && (
        <Text tone="muted">{t`The customer has until ${decideBy} to choose what follows. You can choose for them.`}</Text>
      )}
      <Row wrap>
        {mayRetry(order, stop) && <Button compact label={t`Try again`} onPress={() => setStep('retry')} />}
        {mayRedirect(order, stop) && (
          <Button compact variant="outline" label={t`Another address`} onPress={() => setStep('place')} />
        )}
        {cargoOf(order) !== 'list' && (
          <Button compact variant="outline" label={t`Bring it back`} onPress={() => setStep('return')} />
        )}
      </Row>
      {(step === 'retry' || step === 'return') && (
        <ActionSheet
          title={step === 'retry' ? t`Try this door again?` : t`Give up on this door?`}
          message={
            step === 'retry'
              ? t`One second try is free. The customer and the courier are both told.`
              : t`The way back costs the customer ${returnFee}. The customer and the courier are both told.`
          }
          confirmLabel={t`Tell them both`}
          action={() => decideForCustomer(order.id, { stopId, choice: step })}
          onDone={close}
          onClose={close}
        />
      )}
      <PlaceSheet open={step === 'place'} title={t`Another address`} onPick={setPlace} onClose={close} />
      <FieldError message={quote.error && errorText(quote.error)} />
      {place && quote.data && (
        <ActionSheet
          title={place.placeName}
          message={t`Going there costs the customer ${extra} more. The customer and the courier are both told.`}
          confirmLabel={t`Tell them both`}
          action={() =>
            decideForCustomer(order.id, {
              stopId,
              choice: 'redirect',
              stop: place,
              agreedTotal: quote.data.total,
            })
          }
          onDone={() => setPlace(null)}
          onClose={() => setPlace(null)}
        />
      )}
    </Box>
  );
}
