import { act } from '@testing-library/react-native';

/**
 * Keeps the next call of the asynchronous `target[methodName]` pending.
 * Returns a function that lets it run, and renders the outcome.
 */
export function blockNextCall<Target>(
  target: Target,
  methodName: keyof Target,
) {
  const originalMethod = target[methodName];
  let unblockCall: (() => void) | undefined;

  Object.assign(target as object, {
    async [methodName](...parameters: unknown[]) {
      target[methodName] = originalMethod;
      await new Promise<void>((resolve) => {
        unblockCall = resolve;
      });
      return Reflect.apply(originalMethod as () => unknown, target, parameters);
    },
  });

  return async function resumeCall() {
    await act(async () => {
      if (!unblockCall) {
        throw new Error(`${String(methodName)} was not called`);
      }
      unblockCall();
    });
  };
}
