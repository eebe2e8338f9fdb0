import { Fragment, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { googleView, regionAround, toCoordinate } from './google';
import { MapFrame } from './MapFrame';
import { CourierMarker, OUTLINE, ROUTE_STROKE, StopMarker } from './Markers';
import type { RouteMapProps } from './types';
import { useRouteScene } from './use-route-scene';
import { WholeRouteButton } from './WholeRouteButton';

const CENTRED = { x: 0.5, y: 0.5 };
/** The library reads a missing limit as zoom 0, the whole world. */
const CLOSEST_ZOOM = { fitted: 17, byHand: 20 };
const METRES_PER_DEGREE = 111_320;

/** Android measures dashes on the screen and rounds them. iOS measures them on the ground, with square ends. */
function dashPattern(metresPerPoint: number): number[] {
  if (Platform.OS !== 'ios') return ROUTE_STROKE.dashes;
  return ROUTE_STROKE.dashes.map((points) => Math.max(points, ROUTE_STROKE.width) * metresPerPoint);
}

export function RouteMap(props: RouteMapProps): ReactElement {
  const { courier, interactive = false, bottomInset = 0, style } = props;
  const { theme } = useUnistyles();
  const { lines, outlines, markers, rider, extent, padding, description } = useRouteScene(props);
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [movedByHand, setMovedByHand] = useState(false);
  const [width, setWidth] = useState(360);
  const [metresAcross, setMetresAcross] = useState(3000);

  useEffect(() => {
    if (!ready || movedByHand) return;
    // The map's own padding, which keeps Google's logo in sight, already clears the sheet.
    const edgePadding = { ...padding, bottom: padding.bottom - bottomInset };
    map.current?.fitToCoordinates(extent.map(toCoordinate), { edgePadding, animated: interactive });
  }, [ready, movedByHand, extent, padding, bottomInset, interactive]);

  // On Android a child added before others overwrites one, and neither platform takes dashes off a line.
  // So when the list changes, all are added afresh, in order. The courier is last, and can come and go.
  const children = [outlines.length, markers.length, ...lines.map(({ dashed }) => dashed)].join();

  return (
    <MapFrame bottomInset={bottomInset} style={style}>
      <View
        accessible
        role="img"
        aria-label={description}
        style={styles.view(interactive)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <MapView
          {...googleView(theme)}
          ref={map}
          initialRegion={regionAround(extent[0]!)}
          maxZoomLevel={movedByHand ? CLOSEST_ZOOM.byHand : CLOSEST_ZOOM.fitted}
          mapPadding={ready ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
          onMapReady={() => setReady(true)}
          onRegionChangeComplete={({ latitude, longitudeDelta }, { isGesture }) => {
            setMetresAcross(longitudeDelta * METRES_PER_DEGREE * Math.cos((latitude * Math.PI) / 180));
            if (isGesture) setMovedByHand(true);
          }}
        >
          <Fragment key={children}>
            {outlines.map((corners, index) => (
              <Polygon
                key={index}
                coordinates={corners.map(toCoordinate)}
                strokeColor={theme.colors.map.route}
                strokeWidth={OUTLINE.width}
                fillColor={theme.colors.map.route + Math.round(OUTLINE.fillOpacity * 255).toString(16)}
              />
            ))}
            {lines.map(({ points, dashed, ridden }, index) => (
              <Polyline
                key={index}
                coordinates={points.map(toCoordinate)}
                strokeColor={ridden ? theme.colors.map.travelled : theme.colors.map.route}
                strokeWidth={ROUTE_STROKE.width}
                lineDashPattern={dashed ? dashPattern(metresAcross / width) : undefined}
                zIndex={index}
              />
            ))}
            {markers.map((stop, index) => (
              <Marker
                key={index}
                coordinate={toCoordinate(stop)}
                anchor={CENTRED}
                title={stop.label}
                zIndex={stop.layer}
              >
                <StopMarker {...stop} />
              </Marker>
            ))}
            {courier && rider && (
              <Marker coordinate={toCoordinate(rider)} anchor={CENTRED} zIndex={markers.length + 1}>
                <CourierMarker heading={courier.heading} />
              </Marker>
            )}
          </Fragment>
        </MapView>
      </View>
      {movedByHand && <WholeRouteButton bottomInset={bottomInset} onPress={() => setMovedByHand(false)} />}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  view: (interactive: boolean) => ({ flex: 1, pointerEvents: interactive ? 'auto' : 'none' }),
});
