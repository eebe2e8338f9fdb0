const listeners = new Set<() => void>();

/** Timers sleep on a locked phone. Whatever still runs there calls this, to give other work a turn. */
export function wake(): void {
  for (const listener of listeners) listener();
}

export function onWake(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
