import {
  CenteredTextSymbolizer,
  CircleSymbolizer,
  exp,
  GroupSymbolizer,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  OffsetTextSymbolizer,
  Padding,
  PolygonSymbolizer,
  TextPlacements,
  type Filter,
  type LabelRule,
  type LabelSymbolizer,
  type PaintRule,
} from 'protomaps-leaflet';

import type { Theme } from '@/styles/theme';

import type { Trip } from '../route-lines';
import { clearOfTrip, namedBesideStop, STOP_RADIUS } from './label-clearance';

type MapColors = Theme['colors']['map'];

const FAMILY = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
const LABEL_GAP = 4;
const LABEL_SPACING = 6;
const SIDES = [TextPlacements.E, TextPlacements.W];

/** Narrowest first, so wider roads are drawn over them. Widths are [zoom, pixels]. */
// prettier-ignore
const ROADS = [
  { kind: 'path', namedFrom: 19, widths: [[16, 0.6], [19, 3]] },
  { kind: 'alley', namedFrom: 18, widths: [[15, 0.7], [17, 3], [19, 11]] },
  { kind: 'street', namedFrom: 16, widths: [[13, 0.6], [15, 2.2], [17, 8], [19, 24]] },
  { kind: 'main', namedFrom: 15, widths: [[11, 0.6], [13, 1.5], [15, 4.2], [17, 13], [19, 36]] },
  { kind: 'major', namedFrom: 14, widths: [[9, 0.6], [13, 2.2], [15, 5.5], [17, 16], [19, 44]] },
];

function ofKind(kind: string): Filter {
  return (_zoom, feature) => feature.props.kind === kind;
}

function line(color: string, widths: number[][]): LineSymbolizer {
  return new LineSymbolizer({ color, width: exp(1.5, widths), lineCap: 'round', lineJoin: 'round' });
}

export function paintRules(colors: MapColors): PaintRule[] {
  // prettier-ignore
  const streamWidths = [[11, 0.6], [15, 2], [19, 14]];
  return [
    { dataLayer: 'green', symbolizer: new PolygonSymbolizer({ fill: colors.park }) },
    { dataLayer: 'water', symbolizer: new PolygonSymbolizer({ fill: colors.water }) },
    { dataLayer: 'stream', symbolizer: line(colors.water, streamWidths) },
    { dataLayer: 'building', symbolizer: new PolygonSymbolizer({ fill: colors.label, opacity: 0.07 }) },
    { dataLayer: 'rail', symbolizer: new LineSymbolizer({ color: colors.label, opacity: 0.25, width: 1 }) },
    ...ROADS.map(({ kind, widths }) => ({
      dataLayer: 'road',
      filter: ofKind(kind),
      symbolizer: line(colors.road, widths),
    })),
  ];
}

/** Earlier rules claim space first. Names are drawn on a canvas, so none is ever read as HTML. */
export function labelRules(colors: MapColors, trip: Trip): LabelRule[] {
  const clear = clearOfTrip(trip);
  const text = { fill: colors.label, stroke: colors.land, width: 1.5, lineHeight: 1.2 };
  const dotted = (kind: string, radius: number, font: string): LabelRule => {
    const beside = (gap: number, side: TextPlacements): LabelSymbolizer =>
      new OffsetTextSymbolizer({
        ...text,
        font,
        offsetX: (gap + LABEL_GAP) * (side === TextPlacements.W ? -1 : 1),
        maxLineChars: 18,
        placements: [side],
      });
    const dot = new CircleSymbolizer({ radius, fill: colors.travelled, stroke: colors.land, width: 1 });
    const withDot = SIDES.map(
      (side) => new Padding(LABEL_SPACING, new GroupSymbolizer([dot, beside(radius, side)])),
    );
    const byMarker = SIDES.map((side) => beside(STOP_RADIUS, side));
    return {
      dataLayer: 'label',
      filter: ofKind(kind),
      symbolizer: namedBesideStop(trip.stops, clear(...withDot), clear(...byMarker)),
    };
  };
  const alongLine = (font: string, stroke: string): LineLabelSymbolizer =>
    new LineLabelSymbolizer({
      ...text,
      font,
      stroke,
      width: 3,
      position: LineLabelPlacement.Center,
      repeatDistance: 280,
    });
  const [major, main, ...minor] = [...ROADS].reverse().map(({ kind, namedFrom }) => ({
    dataLayer: 'road',
    filter: ofKind(kind),
    minzoom: namedFrom,
    symbolizer: clear(alongLine(`400 11px ${FAMILY}`, colors.road)),
  }));
  return [
    dotted('landmark', 3.5, `500 11px ${FAMILY}`),
    {
      dataLayer: 'label',
      filter: ofKind('district'),
      maxzoom: 13,
      symbolizer: clear(
        new CenteredTextSymbolizer({
          ...text,
          font: `500 10px ${FAMILY}`,
          textTransform: 'uppercase',
        }),
      ),
    },
    major!,
    main!,
    { ...dotted('spot', 2.5, `500 10.5px ${FAMILY}`), minzoom: 14 },
    ...minor,
    {
      dataLayer: 'stream',
      minzoom: 14,
      symbolizer: clear(alongLine(`italic 400 11px ${FAMILY}`, colors.water)),
    },
  ];
}
