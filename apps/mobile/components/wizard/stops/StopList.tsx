import { LIMITS, SERVICES, type OrderType } from '@errand/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { View, type ScrollView } from 'react-native';

import { startKind } from '@/components/shared/draft/request';
import { CurrentLocationRow, useLocationDenied } from '@/components/shared/places/CurrentLocationRow';
import { KnownPlaces } from '@/components/shared/places/KnownPlaces';
import { Banner } from '@/components/ui/Banner';
import { Box, Divider } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Stack';
import { setDropoffs, stopAt, useDraft, type Draft, type Slot } from '@/stores/draft';

import { slotsOf } from '../step-schemas';
import type { DraftForm } from '../use-draft-form';
import type { LeftOut } from './pasted-stops';
import { StopFields } from './StopFields';
import { StopRow } from './StopRow';
import type { StopEditing } from './use-stop-editing';

interface Props {
  form: DraftForm;
  type: OrderType;
  editing: StopEditing;
}

const SUGGESTIONS = 3;

/** The likeliest places for an empty stop, each one tap away. */
function Suggestions({
  form,
  type,
  editing,
  draft,
  slot,
}: Props & { draft: Draft; slot: Slot }): ReactElement {
  const { t } = useLingui();
  const denied = useLocationDenied();
  const kind = slot === 'start' ? startKind(type, draft) : 'dropoff';
  // The customer is where she would pay.
  const likelyHere = kind === SERVICES[type].cashAt;
  return (
    <>
      <form.Subscribe selector={(state) => state.submissionAttempts > 0}>
        {(tried) => tried && <FieldError message={t`Choose this place to go on.`} />}
      </form.Subscribe>
      {likelyHere && !denied && !editing.asking && (
        <CurrentLocationRow onPick={(place) => editing.pick(slot, place)} />
      )}
      <KnownPlaces kind={kind} limit={SUGGESTIONS} onPick={(place) => editing.pick(slot, place)} />
    </>
  );
}

function LeftOutNotice({ repeats, overLimit }: LeftOut): ReactElement {
  const { t } = useLingui();
  const limit = LIMITS.dropoffs;
  const names = overLimit.map(({ contactName, address }) => contactName || address).join('; ');
  return (
    <>
      {overLimit.length > 0 && (
        <Banner
          mood="warning"
          title={t`An order has at most ${limit} drop-offs`}
          message={t`Left for another order: ${names}`}
        />
      )}
      {repeats > 0 && (
        <Banner
          title={plural(repeats, {
            one: '# message was already in the list',
            other: '# messages were already in the list',
          })}
        />
      )}
    </>
  );
}

export function StopList({
  scroller,
  ...props
}: Props & { scroller: RefObject<ScrollView | null> }): ReactElement {
  const { form, type, editing } = props;
  const { t } = useLingui();
  const draft = useDraft(type, (whole) => whole);
  const slots = slotsOf(type, draft);
  const { mostDropoffs } = SERVICES[type];
  const hasDoor = draft.dropoffs[0].address !== '';
  const { sought } = editing;
  const list = useRef<View>(null);
  const soughtRow = useRef<View>(null);

  // The list is at the top of its page.
  useEffect(() => {
    if (list.current)
      soughtRow.current?.measureLayout(list.current, (_x, y) => scroller.current?.scrollTo({ y }));
  }, [sought, scroller]);

  return (
    <>
      <View ref={list} collapsable={false}>
        <Box rows>
          {slots.map((slot, index) => {
            const { pin, address } = stopAt(draft, slot);
            const unfolded = editing.unfolded === slot && pin !== null;
            return (
              <View key={slot} ref={slot === sought?.slot ? soughtRow : undefined} collapsable={false}>
                {index > 0 && <Divider />}
                <StopRow
                  type={type}
                  draft={draft}
                  slot={slot}
                  number={slots.length > 1 ? index + 1 : undefined}
                  unfolded={unfolded}
                  onPress={() => editing.open(slot)}
                />
                {!pin && address === '' && <Suggestions {...props} draft={draft} slot={slot} />}
                {!pin && address !== '' && slot !== 'start' && (
                  <Button
                    compact
                    variant="quiet"
                    label={t`Remove`}
                    onPress={() =>
                      setDropoffs(
                        type,
                        draft.dropoffs.filter((_, other) => other !== slot),
                      )
                    }
                  />
                )}
                {unfolded && (
                  <StopFields
                    form={form}
                    type={type}
                    draft={draft}
                    slot={slot}
                    onChoosePlace={() => editing.ask({ about: 'place', slot })}
                    onMovePin={() => editing.ask({ about: 'pin', slot })}
                    onMoved={editing.unfold}
                  />
                )}
              </View>
            );
          })}
        </Box>
      </View>
      {mostDropoffs > 1 && draft.dropoffs.length < mostDropoffs && (
        <Row wrap>
          {hasDoor && (
            <Button
              compact
              variant="outline"
              icon="add"
              label={t`Add a drop-off`}
              onPress={() => editing.ask({ about: 'place', slot: editing.freeSlot() })}
            />
          )}
          <Button
            compact
            variant="outline"
            icon="clipboard-outline"
            label={t`Paste messages`}
            busy={editing.adding}
            onPress={editing.paste}
          />
        </Row>
      )}
      {editing.leftOut && <LeftOutNotice {...editing.leftOut} />}
    </>
  );
}
