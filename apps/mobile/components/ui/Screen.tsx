import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { AboveKeyboard } from './AboveKeyboard';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Stays under the header while the content scrolls. */
  top?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Turn off when the content is a list or a map; it then has no padding. */
  scroll?: boolean;
  /** Lets a grid grow to 1200 px, where other content stops at 640. */
  wide?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  title,
  back,
  right,
  top,
  footer,
  scroll = true,
  wide = false,
  scrollRef,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const inTabs = tabBarHeight !== undefined;
  // Only the blurred iOS tab bar lies over the screen.
  const underTabBar = inTabs && Platform.OS === 'ios' ? tabBarHeight : 0;
  const scrollsUnderTabBar = scroll && !footer;
  const bottom = inTabs ? (scrollsUnderTabBar ? 0 : underTabBar) : insets.bottom;
  const foot = footer && (
    <View style={styles.footerRule}>
      <View style={[styles.column(wide), styles.footer]}>{footer}</View>
    </View>
  );

  return (
    <View role="main" style={styles.page(insets.top, insets.right, bottom, insets.left)}>
      <AboveKeyboard>
        <View style={styles.column(wide)}>
          {title !== undefined && <ScreenHeader title={title} back={back ?? !inTabs} right={right} />}
          {top && <View style={styles.top}>{top}</View>}
        </View>
        {scroll ? (
          <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" tabIndex={0} style={styles.fill}>
            <View style={[styles.column(wide), styles.content(scrollsUnderTabBar ? underTabBar : 0)]}>
              {children}
            </View>
          </ScrollView>
        ) : (
          // A list may have no end, so a keyboard or a screen reader meets the footer first.
          <View style={styles.footerFirst}>
            {foot}
            <View style={[styles.column(wide), styles.fill]}>{children}</View>
          </View>
        )}
        {scroll && foot}
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: (top: number, right: number, bottom: number, left: number) => ({
    flex: 1,
    backgroundColor: theme.colors.background,
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  }),
  fill: { flex: 1 },
  footerFirst: { flex: 1, flexDirection: 'column-reverse' },
  column: (wide: boolean) => ({
    width: '100%',
    maxWidth: wide ? theme.size.grid : theme.size.content,
    alignSelf: 'center',
  }),
  top: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm, gap: theme.space.sm },
  content: (extraBottom: number) => ({
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.sm,
    paddingBottom: theme.space.xl + extraBottom,
    gap: theme.space.lg,
  }),
  footerRule: { borderTopWidth: 1, borderTopColor: theme.colors.border },
  footer: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.md, gap: theme.space.sm },
}));
