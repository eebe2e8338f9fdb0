import { cardDesignSchema, countCharacters, LIMITS } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { DESIGNS } from '@/components/shared/card/designs';
import { GiftCard } from '@/components/shared/card/GiftCard';
import { WishSheet } from '@/components/shared/card/WishSheet';
import { receiverChooses, signatureOf } from '@/components/shared/draft/request';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { PhotoField } from '@/components/ui/PhotoField';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Heading } from '@/components/ui/Text';
import { discardPhoto } from '@/lib/photo-files';
import { useDraft } from '@/stores/draft';

import type { DraftForm } from '../use-draft-form';

function Preview(): ReactElement {
  const { t } = useLingui();
  const design = useDraft('gift', (draft) => draft.design);
  const note = useDraft('gift', (draft) => draft.note);
  const from = useDraft('gift', signatureOf);
  const photo = useDraft('gift', (draft) => draft.photo);
  return (
    <GiftCard
      design={design}
      note={note}
      from={from}
      photo={photo}
      placeholder={t`Your words will appear here`}
    />
  );
}

function Wishes({ form }: { form: DraftForm }): ReactElement {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const design = useDraft('gift', (draft) => draft.design);
  return (
    <>
      <Button
        compact
        variant="outline"
        icon="sparkles-outline"
        label={t`Suggest a wish`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <WishSheet
          design={design}
          onClose={() => setOpen(false)}
          onPick={(wish) => form.setFieldValue('note', (note) => (note.trim() ? `${note}\n${wish}` : wish))}
        />
      )}
    </>
  );
}

export function CardEditor({ form }: { form: DraftForm }): ReactElement {
  const { t } = useLingui();
  const canSurprise = useDraft('gift', (draft) => !receiverChooses('gift', draft));
  return (
    <>
      <Column>
        <Row between wrap>
          <Heading>{t`Your card`}</Heading>
          <Wishes form={form} />
        </Row>
        <form.AppField name="design">
          {(field) => (
            <ChipRow>
              {cardDesignSchema.options.map((design) => (
                <Chip
                  key={design}
                  label={t(DESIGNS[design].name)}
                  selected={field.state.value === design}
                  onPress={() => field.handleChange(design)}
                />
              ))}
            </ChipRow>
          )}
        </form.AppField>
        <Preview />
      </Column>
      <form.AppField name="note">
        {(field) => (
          <field.TextField
            multiline
            label={t`Note (optional)`}
            counter={{ count: countCharacters(field.state.value), limit: LIMITS.noteCharacters }}
          />
        )}
      </form.AppField>
      <AfterFirstPaint>
        <form.AppField name="photo">
          {(field) => (
            <PhotoField
              label={t`Photo on the card (optional)`}
              value={field.state.value}
              onChange={(uri) => {
                if (field.state.value) discardPhoto(field.state.value);
                field.handleChange(uri ?? null);
              }}
            />
          )}
        </form.AppField>
        <form.AppField name="anonymous">
          {(anonymous) => (
            <>
              {!anonymous.state.value && (
                <form.AppField name="from">
                  {(field) => (
                    <field.TextField
                      label={t({ message: 'From', context: 'signature on a card' })}
                      autoCapitalize="words"
                    />
                  )}
                </form.AppField>
              )}
              <SwitchRow
                label={t`Send anonymously`}
                hint={t`The card carries no name`}
                value={anonymous.state.value}
                onChange={anonymous.handleChange}
              />
            </>
          )}
        </form.AppField>
        {canSurprise && (
          <form.AppField name="surprise">
            {(field) => (
              <SwitchRow
                label={t`Keep it a surprise`}
                hint={t`The courier calls you, not the receiver`}
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </form.AppField>
        )}
      </AfterFirstPaint>
    </>
  );
}
