export type Listener = () => void;

/** Tells this process's waiters that something they read may have changed. A false alarm is harmless. */
export class Signals {
  private readonly listeners = new Map<string, Set<Listener>>();

  /** Returns the function that stops listening. */
  listen(topic: string, listener: Listener): () => void {
    const listeners = this.listeners.get(topic) ?? new Set();
    this.listeners.set(topic, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(topic);
    };
  }

  wake(topics: Iterable<string>): void {
    for (const topic of topics) this.listeners.get(topic)?.forEach((listener) => listener());
  }

  wakeAll(): void {
    this.wake([...this.listeners.keys()]);
  }
}
