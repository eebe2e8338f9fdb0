import { isServed, refusalText, type OrderType, type StopKind } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useConfig } from '@/api/config';
import { pickStop } from '@/components/shared/draft/pick-stop';
import { placeOf } from '@/components/shared/draft/request';
import { contactLine, type ChosenPlace } from '@/components/shared/places/chosen-place';
import { CurrentLocationRow, useLocationDenied } from '@/components/shared/places/CurrentLocationRow';
import { KnownPlaces } from '@/components/shared/places/KnownPlaces';
import { PlaceSheet } from '@/components/shared/places/PlaceSheet';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { useLang } from '@/lib/i18n';
import { readDraft, stopAt, useDraft } from '@/stores/draft';

import { stopSchema } from '../step-schemas';
import type { DraftForm } from '../use-draft-form';
import { stopWording } from './stop-wording';
import { StopNumber } from './StopNumber';

interface Props {
  form: DraftForm;
  type: OrderType;
  kind: StopKind;
}

const SUGGESTIONS = 3;

function ContactFields({ form, type, kind }: Props): ReactElement {
  const { t } = useLingui();
  const words = stopWording(type, kind);
  return (
    <Column gap="md" style={styles.fields}>
      <form.AppField name={`${kind === 'dropoff' ? 'dropoffs[0]' : 'start'}.contactName`}>
        {(field) => (
          <field.TextField
            label={words.name}
            testID={`${kind}-name`}
            autoCapitalize="words"
            autoComplete="off"
          />
        )}
      </form.AppField>
      <form.AppField name={`${kind === 'dropoff' ? 'dropoffs[0]' : 'start'}.contactPhone`}>
        {(field) => (
          <field.TextField label={words.phone} testID={`${kind}-phone`} inputMode="tel" autoComplete="off" />
        )}
      </form.AppField>
      <form.AppField name={`${kind === 'dropoff' ? 'dropoffs[0]' : 'start'}.directions`}>
        {(field) => <field.TextField label={words.directions} placeholder={t`Alley, floor, landmark`} />}
      </form.AppField>
    </Column>
  );
}

function lacksDetails(type: OrderType, kind: StopKind): boolean {
  const stop = stopAt(readDraft(type), kind === 'dropoff' ? 0 : 'start');
  return stop.pin !== null && !stopSchema(kind).safeParse(stop).success;
}

/** One stop: its place, and under it the contact, which stays folded away while it needs no attention. */
export function StopEditor({ number, ...props }: Props & { number: number }): ReactElement {
  const { form, type, kind } = props;
  const { t } = useLingui();
  const lang = useLang();
  const areas = useConfig().data?.areas;
  const [searching, setSearching] = useState(false);
  const [unfolded, setUnfolded] = useState(() => lacksDetails(type, kind));
  const slot = kind === 'dropoff' ? 0 : 'start';
  const stop = useDraft(type, (draft) => stopAt(draft, slot));
  const place = placeOf(stop);
  const details = unfolded ? '' : [contactLine(stop), stop.directions].filter(Boolean).join('\n');
  const denied = useLocationDenied();
  const likelyHere = kind === 'pickup' || (kind === 'dropoff' && (type === 'shop' || type === 'purchase'));
  const { question } = stopWording(type, kind);

  function pick(chosen: ChosenPlace): void {
    pickStop(type, slot, chosen);
    if (lacksDetails(type, kind)) setUnfolded(true);
  }

  return (
    <Column gap="xxs">
      <Row gap="xxs">
        <Column grow>
          <ListRow
            left={<StopNumber number={number} />}
            strong={!place}
            tone={place ? 'text' : 'tint'}
            title={place?.placeName ?? question}
            subtitle={place ? details : undefined}
            aria-label={place ? `${question} ${place.placeName}` : question}
            right={place ? null : <Icon name="search" size={20} tone="tint" />}
            onPress={() => setSearching(true)}
          />
        </Column>
        {place && !unfolded && (
          <IconButton
            icon="create-outline"
            label={t`Contact and directions for stop ${number}`}
            onPress={() => setUnfolded(true)}
          />
        )}
      </Row>
      {place && areas && !isServed([place], areas) && (
        <FieldError message={refusalText('outside_area', lang)} />
      )}
      {!place && (
        <>
          <form.Subscribe selector={(state) => state.submissionAttempts > 0}>
            {(tried) => tried && <FieldError message={t`Choose this place to go on.`} />}
          </form.Subscribe>
          {likelyHere && !denied && <CurrentLocationRow onPick={pick} />}
          <KnownPlaces kind={kind} limit={SUGGESTIONS} onPick={pick} />
        </>
      )}
      {place && unfolded && <ContactFields {...props} />}
      <PlaceSheet
        open={searching}
        onClose={() => setSearching(false)}
        title={question}
        kind={kind}
        near={place}
        onPick={pick}
      />
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({ fields: { paddingBottom: theme.space.md } }));
