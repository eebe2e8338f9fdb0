import { isInsidePolygon, type ServiceArea } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useConfig } from '@/api/config';
import { RouteMap } from '@/components/shared/map/RouteMap';
import { Banner } from '@/components/ui/Banner';

export function AreaPreview({ polygon }: { polygon: ServiceArea['polygon'] }): ReactElement {
  const { t } = useLingui();
  const reach = useConfig().data?.mapReach;
  const corners = polygon.map(([lat, lng]) => ({ lat, lng }));
  return (
    <>
      <View role="group" aria-label={t`The area on the map`}>
        <RouteMap stops={[]} legs={[]} outlines={[corners]} style={styles.map} />
      </View>
      {reach && !corners.every((corner) => isInsidePolygon(corner, reach)) && (
        <Banner
          mood="warning"
          title={t`It reaches beyond the street map`}
          message={t`Out there, fees are priced by straight lines and addresses are not found. Load a larger map with the “errand city” command.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ map: { height: 220, borderRadius: theme.radius.box } }));
