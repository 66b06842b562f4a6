/**
 * Makes the next call of the asynchronous `target[methodName]` wait for `resume`
 * before it runs. `called` resolves when that call is made.
 */
export function pauseNextCall<Target extends object>(
  target: Target,
  methodName: keyof Target,
) {
  const originalMethod = target[methodName];
  let resume!: () => void;
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  const called = new Promise<void>((resolve) => {
    Object.assign(target, {
      async [methodName](...parameters: unknown[]) {
        target[methodName] = originalMethod;
        resolve();
        await resumed;
        return Reflect.apply(
          originalMethod as () => unknown,
          target,
          parameters,
        );
      },
    });
  });
  return { called, resume };
}
