import { yieldToEventLoop } from './task-queue';

/** Long work that yields its progress, from 0 to 1, between steps. */
export type Steps<Result> = Generator<number, Result, void>;

export function completeSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Lets the screen draw between steps. Resolves to `undefined` once `signal` is aborted. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  onProgress: (ratio: number) => void,
  signal: AbortSignal,
): Promise<Result | undefined> {
  for (;;) {
    await yieldToEventLoop();
    if (signal.aborted) return undefined;
    const step = steps.next();
    if (step.done) return step.value;
    onProgress(step.value);
  }
}
