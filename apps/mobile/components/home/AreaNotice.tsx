import { refusalText } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useConfig } from '@/api/config';
import { sendFromAfar, useSendsFromAfar } from '@/components/shared/location/afar';
import { locateAskingOnce, useOutsideArea } from '@/components/shared/location/location';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useLang } from '@/lib/i18n';
import { standInCentre, useLocation } from '@/stores/location';

const AREA_CHECK_MS = 30_000;

function NotServedHere(): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { data: config, refetch } = useConfig();
  // No event tells of a new area.
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
      const timer = setInterval(() => void refetch(), AREA_CHECK_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );
  const servesCity = Boolean(config?.areas.length);
  return (
    <>
      <Banner
        mood="warning"
        icon="location-outline"
        title={refusalText('outside_area', lang)}
        message={
          servesCity
            ? t`You can still browse, or send something to someone in Ho Chi Minh City.`
            : t`You can still browse. More cities are planned.`
        }
        action={
          servesCity ? { label: t`Send to Ho Chi Minh City`, onPress: () => sendFromAfar() } : undefined
        }
      />
      {config?.demo && (
        <Button
          compact
          variant="quiet"
          label={t`Demo: stand in the city centre`}
          onPress={() => standInCentre(true)}
          style={styles.demo}
        />
      )}
    </>
  );
}

export function AreaNotice(): ReactElement | null {
  const { t } = useLingui();
  const outside = useOutsideArea();
  const afar = useSendsFromAfar();
  const standsInCentre = useLocation((state) => state.standsInCentre);
  useFocusEffect(
    useCallback(() => {
      if (!standsInCentre) void locateAskingOnce();
    }, [standsInCentre]),
  );

  if (standsInCentre)
    return (
      <Banner
        mood="neutral"
        icon="location-outline"
        title={t`Demo: you are standing in the city centre`}
        action={{ label: t`Use my real location`, onPress: () => standInCentre(false) }}
      />
    );
  if (afar)
    return (
      <Banner
        icon="location-outline"
        title={t`Ordering in Ho Chi Minh City`}
        message={t`You pay ahead, and delivery times are Vietnam's.`}
      />
    );
  return outside ? <NotServedHere /> : null;
}

const styles = StyleSheet.create((theme) => ({ demo: { marginVertical: -theme.space.sm } }));
