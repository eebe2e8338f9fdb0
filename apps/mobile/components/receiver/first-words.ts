export interface FirstWords {
  title: string;
  outlook: string;
}

/** Only a page that the server sent has any. */
export function takeFirstWords(): FirstWords | undefined {
  return undefined;
}
