import { useRef, useState } from 'react';

interface SingleFlight<Input> {
  run: (input: Input) => void;
  busy: boolean;
  error: unknown;
  reset: () => void;
}

/** Runs work one at a time: a second tap is ignored even before the screen has shown the first. */
export function useSingleFlight<Input = void>(work: (input: Input) => Promise<void>): SingleFlight<Input> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  function run(input: Input): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(undefined);
    void work(input)
      .catch(setError)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy, error, reset: () => setError(undefined) };
}
