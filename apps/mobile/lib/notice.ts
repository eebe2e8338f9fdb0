/** Something to tell the user, wherever they are looking. */
export interface Notice {
  /** A later notice on the same topic replaces the earlier one. */
  topic: string;
  title: string;
  body?: string;
  /** The page that a tap opens. */
  path: string;
  /** The outcome of the user's own Find courier or Cancel, which the wizard and the order's page show themselves. */
  echo?: boolean;
}
