import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/lib/navigation';

import type { MapSheetProps } from './map-sheet';
import { MapSheet } from './MapSheet';

interface Props extends Pick<MapSheetProps, 'head' | 'children'> {
  map: (bottomInset: number) => ReactNode;
  footer: ReactNode;
  /** The share of the page that the sheet covers at first. */
  restingShare: number;
}

const SIDE_BY_SIDE_PX = 700;
const PANEL_PX = 400;
const PEEK_PX = 104;
/** Leaves the back button in sight above the open sheet. */
const CLEAR_TOP_PX = 68;

/** A full-bleed map under a sheet, or beside a panel where there is room. */
export function MapPage({ map, head, footer, restingShare, children }: Props): ReactElement {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  const [index, setIndex] = useState(1);
  const room = measured ?? window.height;
  const heights = useMemo(
    (): MapSheetProps['heights'] => [
      PEEK_PX,
      Math.round(room * restingShare),
      room - insets.top - CLEAR_TOP_PX,
    ],
    [room, restingShare, insets.top],
  );
  const body = <View style={styles.body}>{children}</View>;

  if (window.width >= SIDE_BY_SIDE_PX) {
    return (
      <View role="main" style={[styles.page, styles.sideBySide]}>
        <View style={styles.panel(insets.top, insets.bottom, insets.left)}>
          <IconButton icon="chevron-back" label={t`Back`} onPress={goBack} style={styles.panelBack} />
          <View style={styles.panelHead}>{head}</View>
          <ScrollView tabIndex={0}>{body}</ScrollView>
          {footer}
        </View>
        <View style={styles.fill}>{map(0)}</View>
      </View>
    );
  }

  return (
    <View role="main" style={[styles.page, styles.aboveHomeBar(insets.bottom)]}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.height || undefined)}
      >
        <IconButton
          floating
          icon="chevron-back"
          label={t`Back`}
          onPress={goBack}
          style={styles.back(insets.top)}
        />
        {map(heights[Math.min(index, 1)]!)}
        <MapSheet heights={heights} index={index} onIndexChange={setIndex} head={head}>
          {body}
        </MapSheet>
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: { flex: 1, backgroundColor: theme.colors.background },
  aboveHomeBar: (bottom: number) => ({ paddingBottom: bottom }),
  fill: { flex: 1, overflow: 'hidden' },
  back: (top: number) => ({
    position: 'absolute',
    zIndex: 1,
    top: top + theme.space.md,
    left: theme.space.lg,
  }),
  body: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.lg, gap: theme.space.lg },
  sideBySide: { flexDirection: 'row' },
  panel: (top: number, bottom: number, left: number) => ({
    width: PANEL_PX + left,
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    borderRightWidth: 1,
    borderRightColor: theme.colors.border,
  }),
  panelBack: { margin: theme.space.xs },
  panelHead: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.lg },
}));
