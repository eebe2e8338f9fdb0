import { themes } from './theme';
import { moods, toneColor } from './tones';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(['light', 'dark'])('text keeps a contrast of 4.5 in the %s theme', (name) => {
  const theme = themes[name];
  const { colors } = theme;
  const pairs = [
    ...['text', 'muted', 'tint', 'danger', 'success', 'warning'].flatMap((tone) =>
      [colors.background, colors.surface].map((ground) => [toneColor(theme, tone), ground]),
    ),
    ...Object.values(moods).map(({ tone, ground }) => [toneColor(theme, tone), colors[ground]]),
    ...Object.values(colors.card).flatMap((ground) => [
      [colors.text, ground],
      [colors.muted, ground],
    ]),
    [colors.onAccent, colors.accent],
    [colors.tint, colors.background],
    [colors.map.label, colors.map.land],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
