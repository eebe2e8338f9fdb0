import { Platform } from 'react-native';

const dayColors = {
  background: '#FFFFFF',
  surface: '#F4F4F5',
  text: '#11181C',
  // A shade under #687076, which falls short of 4.5 on the tinted grounds.
  muted: '#636B71',
  border: '#D4D4D8',
  tint: '#0A7EA4',
  /** The tint, deep enough to be read as text on a tinted or grey ground. */
  link: '#086A8A',
  tintSoft: '#E3F3F8',
  accent: '#FF7F50',
  accentSoft: '#FFF0E8',
  onAccent: '#11181C',
  danger: '#B42318',
  dangerSoft: '#FDECEA',
  success: '#176B3A',
  successSoft: '#E5F5EB',
  warning: '#7A4B00',
  warningSoft: '#FFF4D9',
  scrim: 'rgba(17, 24, 28, 0.5)',
  knob: '#FFFFFF',
  map: {
    land: '#ECEFF1',
    water: '#BBDDF0',
    park: '#D5EAD3',
    road: '#FFFFFF',
    label: '#565E64',
    route: '#0A7EA4',
    travelled: '#9BA1A6',
  },
  card: {
    peach: '#FFF0E8',
    mint: '#E8F6EE',
    rose: '#FDECF1',
    lemon: '#FFF7DB',
    red: '#FFE9E5',
    sky: '#E8F3FB',
  },
};

const nightColors: typeof dayColors = {
  background: '#151718',
  surface: '#232628',
  text: '#ECEDEE',
  muted: '#9BA1A6',
  border: '#52525C',
  tint: '#5BC0E4',
  link: '#5BC0E4',
  tintSoft: '#12303B',
  accent: '#FF7F50',
  accentSoft: '#38251D',
  onAccent: '#11181C',
  danger: '#FF9C92',
  dangerSoft: '#3B1D1A',
  success: '#6FD39A',
  successSoft: '#16301F',
  warning: '#F5C565',
  warningSoft: '#362A10',
  scrim: 'rgba(0, 0, 0, 0.65)',
  knob: '#FFFFFF',
  map: {
    land: '#1D2022',
    water: '#15394B',
    park: '#1D3022',
    road: '#383D41',
    label: '#9BA1A6',
    route: '#5BC0E4',
    travelled: '#687076',
  },
  card: {
    peach: '#38251D',
    mint: '#1A2E23',
    rose: '#381F28',
    lemon: '#322B14',
    red: '#3D1C1A',
    sky: '#182B38',
  },
};

const scale = {
  space: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 },
  radius: { box: 4, sheet: 16, pill: 999 },
  size: { touch: 44, control: 48, content: 640, grid: 1200 },
  opacity: { pressed: 0.6, disabled: 0.4 },
  type: {
    display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
    title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
    heading: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
    strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
    body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
    label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
    small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
    caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
    note: {
      fontSize: 20,
      lineHeight: 30,
      fontStyle: 'italic',
      // Georgia lacks Vietnamese's stacked accents.
      fontFamily: Platform.select({
        ios: 'Times New Roman',
        android: 'serif',
        default: '"Noto Serif", "Times New Roman", serif',
      }),
    },
  },
} as const;

export const themes = {
  light: { ...scale, isDark: false, colors: dayColors },
  dark: { ...scale, isDark: true, colors: nightColors },
};

export type Theme = typeof themes.light;
