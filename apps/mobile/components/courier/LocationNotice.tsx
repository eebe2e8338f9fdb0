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
  const { fix, standsInCentre } = useLocation();
  const outside = useOutsideArea();
  const missing = needed && !fix;
  const stopped = hasLocationStopped(useNow(CHECK_EVERY_MS));
  if (standsInCentre || !(outside || missing || stopped)) return null;

  return (
    <Column>
      {stopped && !missing ? (
        <Banner
          mood="danger"
          icon="location-outline"
          title={t`Your location has stopped`}
          message={t`Nobody can see where you are. Check that location is switched on.`}
          action={{ label: t`Find me again`, onPress: () => void askAgain() }}
        />
      ) : outside ? (
        <Banner
          mood="warning"
          title={t`Delivery not yet available here`}
          message={t`Jobs appear only inside the served area.`}
        />
      ) : (
        <Banner
          mood="warning"
          icon="location-outline"
          title={t`Errand needs your location`}
          message={t`Couriers cannot work without it. Allow location for Errand, and check that it is switched on.`}
          action={{ label: t`Allow location`, onPress: () => void askAgain() }}
        />
      )}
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
