import { useLingui } from '@lingui/react/macro';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';

import { Icon, type IconName } from '@/components/ui/Icon';
import { haptics } from '@/lib/haptics';

import { HiddenWhenAway } from './HiddenWhenAway';
import { tabBarGround, tabBarPosition } from './tab-bar';

const BAR_HEIGHT = 56;

function tab(title: string, filled: IconName, outlined: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color, focused }) => <Icon name={focused ? filled : outlined} size={24} color={color} />,
  };
}

export function TabsLayout(): ReactElement {
  const { t } = useLingui();
  const { theme } = useUnistyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: haptics.tap }}
      screenLayout={({ children }) => <HiddenWhenAway>{children}</HiddenWhenAway>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.colors.tint,
        tabBarInactiveTintColor: theme.colors.muted,
        tabBarLabelStyle: theme.type.caption,
        tabBarStyle: { height: BAR_HEIGHT + bottom, position: tabBarPosition },
        tabBarBackground: tabBarGround,
      }}
    >
      <Tabs.Screen name="index" options={tab(t`Home`, 'home', 'home-outline')} />
      <Tabs.Screen name="orders" options={tab(t`Orders`, 'receipt', 'receipt-outline')} />
      <Tabs.Screen name="wallet" options={tab(t`Wallet`, 'wallet', 'wallet-outline')} />
      <Tabs.Screen name="profile" options={tab(t`Profile`, 'person', 'person-outline')} />
    </Tabs>
  );
}
