import { useCallback, useEffect, useRef, useState } from 'react';

import { runSteps, type Steps } from '@/lib/steps';

/** Runs one piece of long work at a time. `progress` is undefined while there is none. */
export function useSteps() {
  const [progress, setProgress] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);
  const cancelSteps = useCallback(() => {
    controllerRef.current?.abort();
    setProgress(undefined);
  }, []);
  useEffect(() => cancelSteps, [cancelSteps]);

  /** Cancels the running work. Resolves to `undefined` when it is cancelled itself. */
  const startSteps = useCallback(async <Result>(steps: Steps<Result>) => {
    controllerRef.current?.abort();
    const { signal } = (controllerRef.current = new AbortController());
    setProgress(0);
    try {
      return await runSteps(steps, setProgress, signal);
    } finally {
      if (!signal.aborted) setProgress(undefined);
    }
  }, []);

  return { progress, startSteps, cancelSteps };
}
