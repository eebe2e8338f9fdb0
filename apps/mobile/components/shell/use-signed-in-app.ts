import * as app from './signed-in-app';

export type SignedInApp = typeof app;

/** A phone has it at hand. */
export function useSignedInApp(): { app?: SignedInApp; failed?: boolean } {
  return { app };
}
