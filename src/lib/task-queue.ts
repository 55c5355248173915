/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createTaskQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = tail.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Lets the screen draw and handle touches between the steps of long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
