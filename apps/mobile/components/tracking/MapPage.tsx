import { useLingui } from '@lingui/react/macro';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/lib/navigation';

import type { MapSheetProps, Scroller } from './map-sheet';
import { MapSheet } from './MapSheet';

interface Props extends Pick<MapSheetProps, 'head' | 'children'> {
  map: (covered: { topInset: number; bottomInset: number }) => ReactNode;
  /** Lies over the map, beside the back button. */
  title: string;
  /** Names what stands at the top of the content. When it changes, that is brought into sight. */
  news: string;
  footer: ReactNode;
  /** The share of the page that the sheet covers at first. */
  restingShare: number;
}

const SIDE_BY_SIDE_PX = 700;
const PANEL_PX = 400;
const PEEK_PX = 104;
const TITLE_BAR_PX = 56;
/** Leaves the back button in sight above the open sheet. */
const CLEAR_TOP_PX = 68;

/** A full-bleed map under a sheet, or beside a panel where there is room. */
export function MapPage({ map, title, news, head, footer, restingShare, children }: Props): ReactElement {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  const [index, setIndex] = useState(1);
  const [scroller, setScroller] = useState<Scroller | null>(null);
  useEffect(() => {
    if (!news) return;
    scroller?.scrollTo({ y: 0, animated: false });
    setIndex((resting) => Math.max(resting, 1));
  }, [news, scroller]);

  const room = measured ?? window.height;
  const heights = useMemo(
    (): MapSheetProps['heights'] => [PEEK_PX, room * restingShare, room - insets.top - CLEAR_TOP_PX],
    [room, restingShare, insets.top],
  );
  const name = (
    <Text variant="label" numberOfLines={1} style={styles.title}>
      {title}
    </Text>
  );
  const foot = footer && <View style={styles.footer}>{footer}</View>;
  const body = <View style={styles.body}>{children}</View>;

  if (window.width >= SIDE_BY_SIDE_PX) {
    return (
      <View role="main" style={[styles.page, styles.sideBySide]}>
        <View style={styles.panel(insets.top, insets.bottom, insets.left)}>
          <Row gap="xs" style={styles.panelBar}>
            <IconButton icon="chevron-back" label={t`Back`} onPress={goBack} />
            {name}
          </Row>
          <View style={styles.panelHead}>{head}</View>
          <ScrollView ref={setScroller} tabIndex={0}>
            {body}
          </ScrollView>
          {foot}
        </View>
        <View style={styles.fill}>{map({ topInset: insets.top, bottomInset: 0 })}</View>
      </View>
    );
  }

  return (
    <View role="main" style={[styles.page, styles.aboveHomeBar(insets.bottom)]}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.height || undefined)}
      >
        <Row pointerEvents="box-none" style={styles.bar(insets.top)}>
          <IconButton floating icon="chevron-back" label={t`Back`} onPress={goBack} />
          <View style={styles.titlePill}>{name}</View>
        </Row>
        {map({ topInset: insets.top + TITLE_BAR_PX, bottomInset: Math.round(heights[Math.min(index, 1)]!) })}
        <MapSheet
          heights={heights}
          room={room}
          index={index}
          onIndexChange={setIndex}
          head={head}
          scrollRef={setScroller}
        >
          {body}
        </MapSheet>
      </View>
      {foot}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: { flex: 1, backgroundColor: theme.colors.background },
  aboveHomeBar: (bottom: number) => ({ paddingBottom: bottom }),
  fill: { flex: 1, overflow: 'hidden' },
  bar: (top: number) => ({
    position: 'absolute',
    zIndex: 1,
    top: top + theme.space.md,
    left: theme.space.lg,
    right: theme.space.lg,
  }),
  body: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.lg, gap: theme.space.lg },
  footer: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  sideBySide: { flexDirection: 'row' },
  panel: (top: number, bottom: number, left: number) => ({
    width: PANEL_PX + left,
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    borderRightWidth: 1,
    borderRightColor: theme.colors.border,
  }),
  panelBar: { padding: theme.space.xs, paddingRight: theme.space.lg },
  title: { flexShrink: 1 },
  titlePill: {
    flexShrink: 1,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  },
  panelHead: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.lg },
}));
