export const FIX_TIMEOUT_MS = 10_000;

export interface Wish {
  /** Without it, only a permission already given is used, and no prompt or dialog is shown. */
  ask: boolean;
  precise?: boolean;
}

export interface Reading {
  permission: 'undetermined' | 'granted' | 'denied';
  /** Only an approximate location is allowed, which can be kilometres off. */
  approximate?: boolean;
  /** Left out when the device is not allowed to say, has location switched off, or is too slow. */
  coords?: { latitude: number; longitude: number; accuracy: number | null };
}
