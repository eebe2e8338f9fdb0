import { StyleSheet } from 'react-native-unistyles';

import { followScheme } from './scheme';
import { themes, type Theme } from './theme';

const breakpoints = { xs: 0, sm: 360, md: 700, lg: 1000 };

declare module 'react-native-unistyles' {
  interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
  interface UnistylesBreakpoints {
    xs: number;
    sm: number;
    md: number;
    lg: number;
  }
}

StyleSheet.configure({ themes, breakpoints, settings: followScheme() });
