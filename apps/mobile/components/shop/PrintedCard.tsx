import type { ShopOrder } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DESIGNS } from '@/components/shared/card/designs';
import { CardFrame, CardPhoto } from '@/components/shared/card/GiftCard';
import { Emoji } from '@/components/ui/Emoji';
import { QrCode } from '@/components/ui/QrCode';
import { themes, type Theme } from '@/styles/theme';

/** 105 by 148 mm, at a browser's 96 pixels to the inch. */
export const A6 = { width: 397, height: 559 };

const NOTE_SIZE = { largest: 22, smallest: 7 };
const LONG_NOTE = 140;
/** Paper has no dark mode. */
const { colors } = themes.light;

interface Props {
  card: NonNullable<ShopOrder['card']>;
  note: string | undefined;
  url: string | undefined;
}

/** The note is set smaller and smaller until all of it fits. */
function FittedNote({ note, from }: { note: string; from: string }): ReactElement {
  const [size, setSize] = useState(NOTE_SIZE.largest);
  const [room, setRoom] = useState<number>();
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      {room !== undefined && (
        <View
          key={`${size} ${room}`}
          style={styles.words}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.height > room && size > NOTE_SIZE.smallest) setSize(size - 1);
          }}
        >
          <Text testID="gift-note" allowFontScaling={false} style={styles.note(size)}>
            {/* More lines than fit at any size run on as one paragraph. */}
            {size > NOTE_SIZE.smallest ? note : note.replace(/\s+/g, ' ')}
          </Text>
          <Text allowFontScaling={false} style={styles.from}>
            {from}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PrintedCard({ card: { design, from, photo }, note, url }: Props): ReactElement {
  const { t } = useLingui();
  const words = note ?? t`A gift for you`;
  return (
    <View
      id="printed-card"
      role="group"
      aria-label={t`Gift card`}
      style={styles.paper(DESIGNS[design].paper)}
    >
      <CardFrame design={design} />
      {photo ? (
        <CardPhoto source={photo} width={words.length > LONG_NOTE ? 170 : 230} />
      ) : (
        <View style={styles.art}>
          <Emoji name={DESIGNS[design].art} size={96} />
        </View>
      )}
      <FittedNote
        key={words}
        note={words}
        from={from ? t`From ${from}` : t`From someone who thinks of you`}
      />
      {url && (
        <View style={styles.code}>
          <QrCode text={url} label={t`QR code for the card's page`} side={92} />
          <Text
            allowFontScaling={false}
            style={styles.caption}
          >{t`Scan to open your card and say thank you`}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  paper: (paper: keyof Theme['colors']['card']) => ({
    ...A6,
    alignItems: 'center',
    gap: theme.space.sm,
    paddingTop: theme.space.xl,
    paddingBottom: theme.space.xl,
    paddingHorizontal: theme.space.xxl,
    overflow: 'hidden',
    backgroundColor: colors.card[paper],
  }),
  art: { marginTop: theme.space.xxl },
  room: { flex: 1, minHeight: 0, alignSelf: 'stretch', justifyContent: 'center' },
  words: { gap: theme.space.sm },
  note: (fontSize: number) => ({
    ...theme.type.note,
    fontSize,
    lineHeight: fontSize * 1.4,
    textAlign: 'center',
    color: colors.text,
  }),
  from: { ...theme.type.small, textAlign: 'center', color: colors.muted },
  code: { alignItems: 'center', gap: theme.space.xs },
  caption: { ...theme.type.caption, color: colors.muted },
}));
