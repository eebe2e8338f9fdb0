import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Stack, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { useConfig } from '@/api/config';
import { useMe } from '@/api/me';
import { persistOptions, queryClient } from '@/api/query-client';
import { SignInGate } from '@/components/navigation/SignInGate';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { SheetHost } from '@/components/ui/Sheet';
import { TapGuard } from '@/components/ui/tap-guard';
import { Toasts } from '@/components/ui/Toasts';
import { keepAppOffline } from '@/lib/offline-app';
import { useSignedIn, useUser } from '@/stores/session';

import { GestureRoot } from './GestureRoot';
import { useSignedInApp } from './use-signed-in-app';

function SignedInServices(): ReactElement | undefined {
  const { app } = useSignedInApp();
  useMe();
  useEffect(keepAppOffline, []);
  return app && <app.LiveServices />;
}

function FetchSignedInApp(): null {
  useSignedInApp();
  return null;
}

/** While someone types their number, what comes after it is fetched. */
function WelcomePreload(): ReactElement | null {
  const formIsShown = useConfig().data !== undefined;
  return usePathname() === '/welcome' && formIsShown ? <FetchSignedInApp /> : null;
}

export function AppShell(): ReactElement {
  const { isDark, colors } = useUnistyles().theme;
  const signedIn = useSignedIn();
  const userId = useUser()?.id;
  const navigationTheme = useMemo(() => {
    const { tint, background, text, border, danger } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary: tint, background, card: background, text, border, notification: danger },
    };
  }, [isDark, colors]);

  return (
    <GestureRoot>
      <I18nProvider i18n={i18n}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <ThemeProvider value={navigationTheme}>
            <TapGuard>
              <SheetHost>
                <Stack
                  screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
                  screenLayout={({ route, children }) => (
                    <SignInGate route={route.name}>{children}</SignInGate>
                  )}
                />
                {signedIn ? <SignedInServices key={userId} /> : <WelcomePreload />}
                <OfflineNotice />
              </SheetHost>
              <Toasts />
            </TapGuard>
            <StatusBar style="auto" />
          </ThemeProvider>
        </PersistQueryClientProvider>
      </I18nProvider>
    </GestureRoot>
  );
}
