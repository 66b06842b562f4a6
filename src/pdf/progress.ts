/** Yields to the UI, then reports the completed `fraction` (0 to 1) of one step. */
export type ProgressReporter = (fraction: number) => Promise<void>;

/** Resolves in a later macrotask, so that pending touches and renders run first. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, 0);
  });
}

/** Maps the progress of one step onto `start` to `end` of the whole operation. */
export function createProgressReporter(
  onProgress: (fraction: number) => void,
  start: number,
  end: number,
): ProgressReporter {
  return async (fraction) => {
    await yieldToUi();
    onProgress(start + (end - start) * fraction);
  };
}
