import { refusalText } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { locate, useOutsideArea } from '@/components/shared/location/location';
import { Banner } from '@/components/ui/Banner';
import { useLang } from '@/lib/i18n';
import { standInCentre, useLocation } from '@/stores/location';

/** Prompts only someone who has never answered. */
async function findDevice(): Promise<void> {
  await locate({ ask: false });
  if (useLocation.getState().permission === 'undetermined') await locate({ ask: true });
}

export function AreaNotice(): ReactElement | null {
  const { t } = useLingui();
  const lang = useLang();
  const demo = useConfig().data?.demo;
  const outside = useOutsideArea();
  const standsInCentre = useLocation((state) => state.standsInCentre);
  useFocusEffect(
    useCallback(() => {
      if (!standsInCentre) void findDevice();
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
  if (!outside) return null;
  return (
    <Banner
      mood="warning"
      icon="location-outline"
      title={refusalText('outside_area', lang)}
      message={t`You can still browse. More cities are planned.`}
      action={
        demo ? { label: t`Demo: stand in the city centre`, onPress: () => standInCentre(true) } : undefined
      }
    />
  );
}
