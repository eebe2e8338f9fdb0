/** Empty on web by default, where the server that sent the page also serves the API. */
const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

export function absoluteUrl(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? SERVER_URL + pathOrUri : pathOrUri;
}
