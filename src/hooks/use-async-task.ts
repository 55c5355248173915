import { useRef, useState } from 'react';

import { useRuntime } from '@/context/runtime';
import { logFailure } from '@/lib/logging';

/** Runs one asynchronous task at a time, ignores calls meanwhile, and shows a failure in a toast. */
export function useAsyncTask() {
  const { overlays } = useRuntime();
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);

  async function runTask(failureMessage: string, task: () => unknown): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } catch (error) {
      logFailure('runTask', error);
      overlays.showToast({ message: failureMessage, isError: true });
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
