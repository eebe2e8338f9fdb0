import { TIMINGS, type OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { editDraft, useDraft } from '@/stores/draft';

import type { DraftForm } from '../use-draft-form';

/** Whether the sender gives the address of a gift from the shops, or its receiver does. */
export function WhoChooses({ form, type }: { form: DraftForm; type: OrderType }): ReactElement {
  const { t } = useLingui();
  const asks = useDraft(type, (draft) => draft.askAddress);
  const days = TIMINGS.addressMs / TIMINGS.dayMs;
  return (
    <>
      <Row wrap style={styles.choices}>
        <Chip
          label={t`I know the address`}
          selected={!asks}
          onPress={() => editDraft(type, { askAddress: false })}
        />
        <Chip
          label={t`Let them choose`}
          selected={asks}
          onPress={() => editDraft(type, { askAddress: true })}
        />
      </Row>
      {asks && (
        <>
          <form.AppField name="to">
            {(field) => (
              <field.TextField
                label={t`Who is it for? (optional)`}
                autoCapitalize="words"
                autoComplete="off"
              />
            )}
          </form.AppField>
          <Banner
            icon="link-outline"
            title={t`You get a link to send them`}
            message={t`They choose the place and the time, and you never see the address. With no answer in ${days} days, you are refunded in full.`}
          />
        </>
      )}
    </>
  );
}

export function TextReceiverSwitch({ type }: { type: OrderType }): ReactElement {
  const { t } = useLingui();
  const wanted = useDraft(type, (draft) => draft.textReceiver);
  const surprise = useDraft(type, (draft) => draft.surprise);
  return (
    <SwitchRow
      label={t`Text them the link`}
      hint={surprise ? t`Not for a surprise` : t`An SMS at pickup, to follow the gift and read your card`}
      value={wanted && !surprise}
      disabled={surprise}
      onChange={(textReceiver) => editDraft(type, { textReceiver })}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ choices: { rowGap: 0, marginBottom: -theme.space.sm } }));
