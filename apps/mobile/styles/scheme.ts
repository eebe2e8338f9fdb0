/** Makes the theme follow the device's light or dark setting. */
export function followScheme(): { adaptiveThemes: true } | { initialTheme: 'light' | 'dark' } {
  return { adaptiveThemes: true };
}
