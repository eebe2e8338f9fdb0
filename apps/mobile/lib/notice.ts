/** Something to tell the user, wherever they are looking. */
export interface Notice {
  /** A later notice on the same topic replaces the earlier one. */
  topic: string;
  title: string;
  body?: string;
  /** The page that a tap opens. */
  path: string;
}
