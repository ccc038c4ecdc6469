import { useState } from "react";

interface Attempt {
  hasFailed: boolean;
  attempt: (work: () => Promise<unknown>) => Promise<void>;
}

// Runs work that may fail, and remembers only that it did: errors can hold journal text.
export function useAttempt(): Attempt {
  const [hasFailed, setHasFailed] = useState(false);

  function attempt(work: () => Promise<unknown>): Promise<void> {
    setHasFailed(false);
    return work().then(
      () => {},
      () => setHasFailed(true),
    );
  }

  return { hasFailed, attempt };
}
