import { encodePolyline } from '@errand/core';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { drawn } from 'react-native-maps';

import { renderPart } from '@/testing/kit';

import { RouteMap } from './RouteMap';

// react-native-maps 1.27.2 on Android (MapView.java): a child is `set` at its index, and removed by its index.
jest.mock('react-native-maps', () => {
  const { Component, createElement, useLayoutEffect, useRef } = require('react');
  const { View } = require('react-native');
  const drawn = { features: [], onMap: new Set(), view: undefined };
  let [children, seen] = [[], []];

  const feature = (type) =>
    function Feature(props) {
      const self = useRef({ type }).current;
      useLayoutEffect(() => void seen.push(Object.assign(self, { props })));
      return null;
    };

  class MapView extends Component {
    fitToCoordinates = jest.fn();
    componentDidMount() {
      Object.assign(drawn, { features: [], onMap: new Set(), view: this });
      children = [];
      this.componentDidUpdate();
    }
    // Fabric sends the removals from the last to the first, and then the insertions in order.
    componentDidUpdate() {
      for (let index = children.length - 1; index >= 0; index--)
        if (!seen.includes(children[index])) drawn.onMap.delete(drawn.features.splice(index, 1)[0]);
      seen.forEach((child, index) => {
        if (children.includes(child)) return;
        drawn.onMap.add(child);
        drawn.features[index] = child;
      });
      [children, seen] = [seen, []];
    }
    render() {
      return createElement(View, null, this.props.children);
    }
  }
  const [Marker, Polyline, Polygon] = ['marker', 'line', 'outline'].map(feature);
  return { __esModule: true, default: MapView, Marker, Polyline, Polygon, drawn };
});

const at = (east, north = 0) => ({ lat: 10.77 + north / 1000, lng: 106.7 + east / 1000 });
const stops = [0, 10].map((east) => ({ ...at(east), label: `Stop ${east}` }));
const road = (points, approximate = false) => ({ polyline: encodePolyline(points), approximate });
const legs = [road(stops)];
const shown = (type) => [...drawn.onMap].filter((feature) => feature.type === type).map(({ props }) => props);
const rest = (longitudeDelta, isGesture) =>
  act(() => drawn.view.props.onRegionChangeComplete({ latitude: 0, longitudeDelta }, { isGesture }));

test('a map moved by hand keeps a zoom limit, since the library reads none as 0', () => {
  renderPart(<RouteMap interactive stops={stops} legs={legs} />);
  const fitted = drawn.view.props.maxZoomLevel;
  rest(0.01, true);
  expect(drawn.view.props.maxZoomLevel ?? 0).toBeGreaterThan(fitted);
});

test('a courier who comes and goes leaves no ghost, and takes no stop along', () => {
  renderPart(<RouteMap stops={stops} legs={legs} />);
  screen.rerender(<RouteMap stops={stops} legs={legs} courier={{ ...at(5), heading: 0 }} />);
  expect([shown('line').length, shown('marker').length]).toEqual([2, 3]);
  screen.rerender(<RouteMap stops={stops} legs={legs} />);
  expect(shown('line')).toHaveLength(1);
  expect(shown('marker').map(({ title }) => title)).toEqual(['Stop 0', 'Stop 10']);
});

test('dashes keep their size on the screen, which iOS measures in metres', () => {
  renderPart(<RouteMap stops={stops} legs={[road(stops, true)]} />);
  rest(0.01, false);
  const [, nearGap] = shown('line')[0].lineDashPattern;
  rest(0.04, false);
  const [, farGap] = shown('line')[0].lineDashPattern;
  expect(nearGap).toBeCloseTo(Platform.OS === 'ios' ? 31 : 10, 0);
  expect(farGap / nearGap).toBeCloseTo(Platform.OS === 'ios' ? 4 : 1);
});

test('the way to the first stop follows its road, or is dashed and straight without one', () => {
  const map = { stops, legs, ridingLeg: -1, courier: { ...at(4, 4), heading: 0 } };
  renderPart(<RouteMap {...map} />);
  expect(shown('line').at(-1)).toMatchObject({ coordinates: [{}, {}], lineDashPattern: expect.any(Array) });
  screen.rerender(<RouteMap {...map} approach={road([at(8, 4), at(0, 4), at(0)])} />);
  expect(shown('line').at(-1)).toMatchObject({ coordinates: [{}, {}, {}], lineDashPattern: undefined });
});

test('an outline is drawn and brought into view, clear of a notch', () => {
  renderPart(<RouteMap stops={[]} legs={[]} topInset={100} outlines={[[at(0), at(9), at(9, 9)]]} />);
  act(() => drawn.view.props.onMapReady());
  const [corners, { edgePadding }] = drawn.view.fitToCoordinates.mock.lastCall;
  expect(corners).toEqual(shown('outline')[0].coordinates);
  expect(edgePadding.top).toBeGreaterThan(100);
});
