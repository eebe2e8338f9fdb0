import { UnistylesRuntime } from 'react-native-unistyles';

/**
 * Chromium drops a media query's change event if the query is read first, and adaptive themes read theirs on
 * every render. A screen that ticks would be left half light and half dark, so this query is read only once.
 */
export function followScheme(): { initialTheme: 'light' | 'dark' } {
  const dark = window.matchMedia('(prefers-color-scheme: dark)');
  dark.addEventListener('change', ({ matches }) => UnistylesRuntime.setTheme(matches ? 'dark' : 'light'));
  return { initialTheme: dark.matches ? 'dark' : 'light' };
}
