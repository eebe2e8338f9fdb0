import { isServed, refusalText, type LatLng } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useConfig } from '@/api/config';
import { usePlaceAt } from '@/api/places';
import { PinMap } from '@/components/shared/map/PinMap';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { TextField } from '@/components/ui/TextField';
import { useOnline } from '@/lib/connectivity';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';

import { ADDRESS_CHARACTERS, contactLine, isGuess, pinnedPlace, type ChosenPlace } from './chosen-place';

interface Props {
  title: string;
  /** With an empty `placeName` the address follows the pin, until one is typed. Otherwise the pin never changes it. */
  place: ChosenPlace;
  onConfirm: (place: ChosenPlace) => void;
  onClose: () => void;
  linkToken?: string;
}

const ONE_LINE_CHARACTERS = 40;

function Advice({ place, moved }: { place: ChosenPlace; moved: LatLng | undefined }): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const areas = useConfig().data?.areas;
  const online = useOnline();
  const number = /^\S*\d[^\s,]*/.exec(place.placeName)?.[0];

  if (areas && !isServed([moved ?? place], areas))
    return <Banner mood="danger" title={refusalText('outside_area', lang)} />;
  if (!online)
    return (
      <Banner
        mood="warning"
        title={t`The map needs a connection. A saved address or your current location is safer.`}
      />
    );
  if (moved && place.placeName) return <Banner mood="success" title={t`The courier will ride to this pin`} />;
  if (!isGuess(place)) return <Banner title={t`Move the map to put the pin on the door.`} />;
  const lack = number ? t`Our map does not have number ${number}.` : t`Our map does not have this door.`;
  return (
    <Banner
      mood="warning"
      title={t`Check the pin`}
      message={`${lack} ${t`Move the pin to the door; the address stays as you wrote it.`}`}
    />
  );
}

/** What came with the address, so that a misread message is seen before it is used. */
function Details({ place }: { place: ChosenPlace }): ReactElement | null {
  const { t } = useLingui();
  const { money } = useFormat();
  const lines = [
    { label: t({ message: 'Directions', context: 'to a door' }), value: place.directions ?? '' },
    { label: t`Contact`, value: contactLine(place) },
    { label: t`Collect`, value: place.amount ? money(place.amount) : '' },
  ].filter(({ value }) => value !== '');
  return lines.length > 0 ? <SummaryBox lines={lines} /> : null;
}

/** Shows a pin on the map, to be confirmed or moved. It is open while it is mounted. */
export function PinSheet({ title, place, onConfirm, onClose, linkToken }: Props): ReactElement {
  const { t } = useLingui();
  const [moved, setMoved] = useState<LatLng>();
  const [typed, setTyped] = useState(place.placeName || undefined);
  const at = moved ?? place;
  const nearest = usePlaceAt(at, { enabled: typed === undefined, linkToken });
  const naming = typed === undefined && nearest.isPending;
  const address = typed ?? (naming ? '' : pinnedPlace(at, nearest.data).placeName);
  const isBlank = address.trim() === '';

  function confirm(): void {
    onConfirm({
      ...place,
      ...(moved && { ...moved, precision: undefined }),
      placeName: address.replace(/\s+/g, ' ').trim(),
    });
  }

  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      footer={<Button label={t`Use this place`} disabled={isBlank} onPress={confirm} />}
    >
      <PinMap initial={place} onMove={setMoved} style={styles.map} />
      <Advice place={place} moved={moved} />
      <TextField
        label={t`Address`}
        multiline={place.placeName.length > ONE_LINE_CHARACTERS}
        value={address}
        onChangeText={setTyped}
        maxLength={ADDRESS_CHARACTERS}
        placeholder={naming ? t`Finding the address…` : undefined}
        error={isBlank && !naming ? t`Write the address for the courier.` : undefined}
      />
      <Details place={place} />
    </Sheet>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  map: { height: Math.min(360, runtime.screen.height * 0.34), borderRadius: theme.radius.box },
}));
