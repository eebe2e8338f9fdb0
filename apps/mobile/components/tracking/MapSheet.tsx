import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { MapSheetProps } from './map-sheet';
import { SheetGrip } from './SheetGrip';

export function MapSheet({
  heights,
  index,
  onIndexChange,
  head,
  children,
  scrollRef,
}: MapSheetProps): ReactElement {
  const { colors, radius } = useUnistyles().theme;
  const expanded = index === 2;
  return (
    <BottomSheet
      index={index}
      snapPoints={heights}
      onChange={onIndexChange}
      enableDynamicSizing={false}
      // Otherwise a screen reader takes the whole sheet for one control.
      accessible={false}
      handleComponent={null}
      backgroundStyle={{ backgroundColor: colors.background, borderRadius: radius.sheet }}
    >
      <SheetGrip expanded={expanded} onToggle={() => onIndexChange(expanded ? 1 : 2)}>
        {head}
      </SheetGrip>
      <BottomSheetScrollView ref={scrollRef}>{children}</BottomSheetScrollView>
    </BottomSheet>
  );
}
