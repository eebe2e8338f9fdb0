import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { useConfig } from '@/api/config';
import { locate, useOutsideArea } from '@/components/shared/location/location';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { useNow } from '@/lib/use-now';
import { standInCentre, useLocation } from '@/stores/location';

import { hasLocationStopped } from './position-pace';

const CHECK_EVERY_MS = 2000;

async function askAgain(): Promise<void> {
  if (await locate({ ask: true })) return;
  if (Platform.OS !== 'web') await Linking.openSettings();
}

/** Says why the courier's position is of no use, and how to mend it. `needed` is whether one is wanted now. */
export function LocationNotice({ needed }: { needed: boolean }): ReactElement | null {
  const { t } = useLingui();
  const demo = useConfig().data?.demo;
  const { fix, approximate, standsInCentre } = useLocation();
  const outside = useOutsideArea();
  const stopped = hasLocationStopped(useNow(CHECK_EVERY_MS));

  function trouble(): Parameters<typeof Banner>[0] | undefined {
    if (stopped && fix) {
      return {
        mood: 'danger',
        title: t`Your location has stopped`,
        message: t`Nobody can see where you are. Check that location is switched on.`,
        action: { label: t`Find me again`, onPress: () => void askAgain() },
      };
    }
    if (stopped || (needed && !fix)) {
      return {
        title: t`Errand needs your location`,
        message: t`Couriers cannot work without it. Allow location for Errand, and check that it is switched on.`,
        action: { label: t`Allow location`, onPress: () => void askAgain() },
      };
    }
    if (approximate) {
      return {
        title: t`Your location is only approximate`,
        message: t`Customers may see you kilometres off. Allow precise location for Errand.`,
        action: { label: t`Open Settings`, onPress: () => void Linking.openSettings() },
      };
    }
    if (!outside) return undefined;
    return {
      title: t`Delivery not yet available here`,
      message: t`Jobs appear only inside the served area.`,
    };
  }

  const banner = !standsInCentre && trouble();
  if (!banner) return null;
  return (
    <Column>
      <Banner mood="warning" icon="location-outline" {...banner} />
      {demo && (
        <Button
          variant="outline"
          icon="sparkles-outline"
          label={t`Demo: stand in the city centre`}
          onPress={() => standInCentre(true)}
        />
      )}
    </Column>
  );
}
