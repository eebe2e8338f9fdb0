import {
  addressRequestSchema,
  cityDate,
  cityTime,
  parsePhone,
  windowHours,
  type ReceiverView,
} from '@errand/core';
import { isRealPhone } from '@errand/core/reading';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { isRefusal } from '@/api/errors';
import { declineGift, giveAddress, useReceiverSlots } from '@/api/receiver';
import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { PlaceField } from '@/components/shared/places/PlaceField';
import { WhenPicker } from '@/components/shared/when/WhenPicker';
import { cityDay } from '@/components/shared/when/window-words';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { haptics } from '@/lib/haptics';
import { useLang } from '@/lib/i18n';

import { GiftOffer } from './GiftOffer';
import { ReceiverPage } from './ReceiverPage';

const contactSchema = addressRequestSchema.shape.stop.pick({
  contactName: true,
  contactPhone: true,
  directions: true,
});

function looksWrong(typed: string): boolean {
  const phone = parsePhone(typed);
  return phone ? !isRealPhone(phone) : false;
}

export function AddressForm({ token, view }: { token: string; view: ReceiverView }): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const [place, setPlace] = useState<ChosenPlace | null>(null);
  const [deliverAt, setDeliverAt] = useState<string>();
  const [declining, setDeclining] = useState(false);
  const slots = useReceiverSlots(token, place);
  const outside = isRefusal(slots.error, 'outside_area');
  const needsDay = slots.data?.now === false && !deliverAt;

  const { form, error } = useSchemaForm({
    schema: contactSchema,
    defaultValues: { contactName: '', contactPhone: '', directions: '' },
    onSubmit: async (contact) => {
      if (!place) return;
      await giveAddress(token, { stop: { ...place, ...contact }, deliverAt });
      haptics.success();
    },
  });

  function choosePlace(chosen: ChosenPlace): void {
    // Directions lead to one door only.
    if (place || chosen.directions) form.setFieldValue('directions', chosen.directions ?? '');
    if (chosen.contactName) form.setFieldValue('contactName', chosen.contactName);
    if (chosen.contactPhone) form.setFieldValue('contactPhone', chosen.contactPhone);
    setPlace(chosen);
  }

  const when = deliverAt && `${cityDay(deliverAt)}, ${windowHours(deliverAt)}`;
  const deadline = view.addressBy && `${cityDate(view.addressBy, lang)}, ${cityTime(view.addressBy)}`;
  const footer = (
    <form.AppForm>
      <FieldError message={error} />
      <form.SubmitButton
        disabled={outside || needsDay}
        label={needsDay ? t`Choose a day` : when ? t`Bring it: ${when}` : t`Bring it now`}
      />
    </form.AppForm>
  );

  return (
    <ReceiverPage view={view} footer={footer}>
      <GiftOffer view={view} />
      <Column gap="xs">
        <form.Subscribe selector={(state) => state.submissionAttempts > 0}>
          {(tried) => (
            <PlaceField
              label={t`Where`}
              linkToken={token}
              value={place}
              onChange={choosePlace}
              missing={tried && !place}
            />
          )}
        </form.Subscribe>
        {outside && (
          <FieldError message={t`We do not deliver there yet. Choose a place in Ho Chi Minh City.`} />
        )}
      </Column>
      <form.AppField name="directions">
        {(field) => <field.TextField label={t`Floor, room or landmark (optional)`} />}
      </form.AppField>
      <form.AppField name="contactName">
        {(field) => <field.TextField label={t`Your name`} autoComplete="name" autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name="contactPhone">
        {(field) => (
          <field.TextField
            label={t`Your phone, for the courier`}
            inputMode="tel"
            autoComplete="tel"
            hint={
              looksWrong(field.state.value)
                ? t`Is this right? It does not look like a number in use.`
                : undefined
            }
          />
        )}
      </form.AppField>
      {!outside && (
        <Column gap="xs">
          <Text variant="label">{t`When`}</Text>
          <WhenPicker
            slots={slots}
            value={deliverAt}
            onChange={setDeliverAt}
            waitingFor={t`Choose the place to see later days and times.`}
          />
        </Column>
      )}
      <Column gap="xxs">
        <Button variant="quiet" label={t`No, thank you`} onPress={() => setDeclining(true)} />
        <Text
          variant="small"
          tone="muted"
          center
        >{t`The gift waits for your answer until ${deadline}.`}</Text>
      </Column>
      {declining && (
        <ActionSheet
          danger
          title={t`Decline this gift?`}
          message={t`The sender is told, and gets the money back. This cannot be undone.`}
          confirmLabel={t`Decline the gift`}
          action={() => declineGift(token)}
          onDone={() => setDeclining(false)}
          onClose={() => setDeclining(false)}
        />
      )}
    </ReceiverPage>
  );
}
