import type { FirstWords } from './first-words';

/** What the server wrote into the page, to keep on screen until the app has asked for itself. */
export function takeFirstWords(): FirstWords | undefined {
  const words = document.getElementById('first-words');
  words?.remove();
  const read = (tag: string): string => words?.querySelector(tag)?.textContent ?? '';
  return words ? { title: read('h1'), outlook: read('p') } : undefined;
}
