import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useConfig } from '@/api/config';
import { Text } from '@/components/ui/Text';

/** The licence's own wording, so it is not translated. */
const CREDIT = '© OpenStreetMap contributors';

interface Props {
  children?: ReactNode;
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

/** The ground under a map and the credit over it. Routes and addresses owe it even where Google draws the view. */
export function MapFrame({ children, bottomInset = 0, style }: Props): ReactElement {
  const hasStreets = useConfig().data?.hasStreets;
  return (
    <View style={[styles.frame, style]}>
      {children}
      {hasStreets && (
        <View style={[styles.credit, { bottom: bottomInset }]}>
          <Text style={styles.creditText} allowFontScaling={false}>
            {CREDIT}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Round buttons in the map's lower corner, clear of the credit. */
export function MapButtons({ children, bottomInset = 0 }: Omit<Props, 'style'>): ReactElement {
  return <View style={[styles.buttons, { bottom: bottomInset }]}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  frame: { overflow: 'hidden', backgroundColor: theme.colors.map.land },
  credit: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: theme.space.xs,
    borderTopLeftRadius: theme.radius.box,
    backgroundColor: theme.colors.map.land,
    pointerEvents: 'none',
  },
  creditText: { fontSize: 10, lineHeight: 16, color: theme.colors.map.label },
  buttons: { position: 'absolute', right: theme.space.md, marginBottom: theme.space.xl, gap: theme.space.sm },
}));
