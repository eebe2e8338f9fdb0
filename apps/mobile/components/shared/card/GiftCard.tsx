import type { CardDesign } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Emoji } from '@/components/ui/Emoji';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';

import { DESIGNS } from './designs';
import { CornerOrnament } from './ornaments';

interface Props {
  design: CardDesign;
  /** Shown exactly as typed. */
  note?: string;
  /** Left out for an anonymous gift. */
  from?: string;
  /** A path on the server, or a file on this device. */
  photo?: string | null;
  /** Stands in for the note while it is being written. */
  placeholder?: string;
}

const CORNER = 112;

/** The rule and the corners, over a card of any size. */
export const CardFrame = memo(function CardFrame({ design }: Pick<Props, 'design'>): ReactElement {
  const { inks } = DESIGNS[design];
  return (
    <>
      <View style={styles.rule(inks[0])} />
      {(['top', 'bottom'] as const).flatMap((edge) =>
        [styles.left, styles.right].map((side, index) => (
          <View key={`${edge}${index}`} aria-hidden style={[styles.corner, styles[edge], side]}>
            <Svg width={CORNER} height={CORNER} viewBox="0 0 120 120">
              <CornerOrnament design={design} edge={edge} inks={inks} />
            </Svg>
          </View>
        )),
      )}
    </>
  );
});

/** In a white border and a little askew, like a print. It is never cropped. */
export function CardPhoto({ source, width }: { source: string; width: number }): ReactElement {
  const { t } = useLingui();
  const [shape, setShape] = useState(4 / 3);
  return (
    <View style={styles.print(width * Math.min(1, shape))}>
      <Picture
        source={source}
        label={t`Photo on the card`}
        aspectRatio={shape}
        fit="contain"
        onShape={setShape}
      />
    </View>
  );
}

export function GiftCard({ design, note, from, photo, placeholder }: Props): ReactElement {
  const { t } = useLingui();
  const words = note?.trim() ? note : undefined;
  return (
    <View role="group" aria-label={t`Gift card`} style={styles.card(design)}>
      <AfterFirstPaint>
        <CardFrame design={design} />
      </AfterFirstPaint>
      {photo ? <CardPhoto source={photo} width={220} /> : <Emoji name={DESIGNS[design].art} size={64} />}
      <Text variant="note" center tone={words ? 'text' : 'muted'} testID="gift-note" style={styles.note}>
        {words ?? placeholder ?? t`A gift for you`}
      </Text>
      <Text variant="small" tone="muted" center style={styles.from}>
        {from ? t`From ${from}` : t`From someone who thinks of you`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (design: CardDesign) => ({
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: theme.space.md,
    paddingTop: theme.space.xl,
    paddingBottom: theme.space.xxl,
    paddingHorizontal: theme.space.xxl,
    borderRadius: theme.radius.box,
    overflow: 'hidden',
    backgroundColor: theme.colors.card[DESIGNS[design].paper],
  }),
  rule: (ink: string) => ({
    position: 'absolute',
    top: theme.space.sm,
    right: theme.space.sm,
    bottom: theme.space.sm,
    left: theme.space.sm,
    borderWidth: 1,
    borderColor: ink,
    borderRadius: theme.radius.box,
    opacity: 0.35,
  }),
  print: (width: number) => ({
    width,
    maxWidth: '100%',
    marginTop: theme.space.lg,
    padding: theme.space.xs,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.knob,
    transform: [{ rotate: '-2deg' }],
  }),
  corner: { position: 'absolute', pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
  left: { left: 0 },
  right: { right: 0, transform: [{ scaleX: -1 }] },
  note: { alignSelf: 'stretch' },
  from: { alignSelf: 'stretch', paddingHorizontal: theme.space.sm },
}));
