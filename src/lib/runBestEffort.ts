/**
 * Runs a step whose failure must not fail the operation around it.
 * Resolves null on failure.
 */
export async function runBestEffort<Result>(
  step: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await step();
  } catch {
    return null;
  }
}
