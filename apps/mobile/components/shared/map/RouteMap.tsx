import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { googleView, regionAround, toCoordinate } from './google';
import { MapFrame } from './MapFrame';
import { CourierMarker, ROUTE_STROKE, StopMarker } from './Markers';
import type { RouteMapProps } from './types';
import { useRouteScene } from './use-route-scene';
import { WholeRouteButton } from './WholeRouteButton';

const CENTRED = { x: 0.5, y: 0.5 };
const CLOSEST_FIT_ZOOM = 17;

export function RouteMap(props: RouteMapProps): ReactElement {
  const { stops, courier, interactive = false, bottomInset = 0, style } = props;
  const { theme } = useUnistyles();
  const { lines, rider, extent, padding, description } = useRouteScene(props);
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [movedByHand, setMovedByHand] = useState(false);

  useEffect(() => {
    if (!ready || movedByHand) return;
    // The map's own padding, which keeps Google's logo in sight, already clears the sheet.
    const edgePadding = { ...padding, bottom: padding.bottom - bottomInset };
    map.current?.fitToCoordinates(extent.map(toCoordinate), { edgePadding, animated: interactive });
  }, [ready, movedByHand, extent, padding, bottomInset, interactive]);

  return (
    <MapFrame bottomInset={bottomInset} style={style}>
      <View accessible role="img" aria-label={description} style={styles.view(interactive)}>
        <MapView
          {...googleView(theme)}
          ref={map}
          initialRegion={regionAround(extent[0]!)}
          maxZoomLevel={movedByHand ? undefined : CLOSEST_FIT_ZOOM}
          mapPadding={ready ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
          onMapReady={() => setReady(true)}
          onRegionChangeComplete={(_region, { isGesture }) => isGesture && setMovedByHand(true)}
        >
          {lines.map(({ points, dashed, ridden }, index) => (
            <Polyline
              key={index}
              coordinates={points.map(toCoordinate)}
              strokeColor={ridden ? theme.colors.map.travelled : theme.colors.map.route}
              strokeWidth={ROUTE_STROKE.width}
              lineDashPattern={dashed ? ROUTE_STROKE.dashes : undefined}
              zIndex={index}
            />
          ))}
          {stops.map((stop, index) => (
            <Marker key={index} coordinate={toCoordinate(stop)} anchor={CENTRED} title={stop.label}>
              <StopMarker number={stops.length > 1 ? index + 1 : undefined} />
            </Marker>
          ))}
          {courier && rider && (
            <Marker coordinate={toCoordinate(rider)} anchor={CENTRED} zIndex={1}>
              <CourierMarker heading={courier.heading} />
            </Marker>
          )}
        </MapView>
      </View>
      {movedByHand && <WholeRouteButton bottomInset={bottomInset} onPress={() => setMovedByHand(false)} />}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  view: (interactive: boolean) => ({ flex: 1, pointerEvents: interactive ? 'auto' : 'none' }),
});
