import type { PreviewApp } from '../automation/PreviewApp';
import type { FakePlatform } from '../fakes/createFakePlatform';

export interface CaptureOptions {
  /** Shortens the window by the height of a keyboard. */
  hasKeyboard?: boolean;
}

export type Capture = (
  stateName: string,
  options?: CaptureOptions,
) => Promise<void>;

/** Drives a new device from the welcome screen through the states that it captures. */
export type Flow = (app: PreviewApp, capture: Capture) => Promise<void>;

/** Makes a platform method wait. Returns the function that lets its calls proceed. */
export async function suspendMethod<Name extends keyof FakePlatform>(
  app: PreviewApp,
  interfaceName: Name,
  methodName: keyof FakePlatform[Name] & string,
): Promise<() => Promise<void>> {
  await app.page.evaluate(
    ([interfaceKey, methodKey]) => {
      const target: object = window.fakePlatform[interfaceKey];
      const original = Reflect.get(target, methodKey) as (
        ...parameters: unknown[]
      ) => unknown;
      const resumed = new Promise((resolve) =>
        window.addEventListener('resume', resolve, { once: true }),
      );
      Reflect.set(target, methodKey, (...parameters: unknown[]) =>
        resumed.then(() => original.apply(target, parameters)),
      );
    },
    [interfaceName, methodName] as const,
  );
  return async () => {
    await app.page.evaluate(() => window.dispatchEvent(new Event('resume')));
  };
}

export async function configureFake<Name extends keyof FakePlatform>(
  app: PreviewApp,
  interfaceName: Name,
  changes: Partial<FakePlatform[Name]>,
): Promise<void> {
  await app.page.evaluate(
    ([interfaceKey, values]) =>
      void Object.assign(window.fakePlatform[interfaceKey], values),
    [interfaceName, changes as object] as const,
  );
}

export async function executeSql(app: PreviewApp, sql: string): Promise<void> {
  await app.page.evaluate(
    (statement) =>
      window.fakePlatform.database.executeBatch([{ sql: statement }]),
    sql,
  );
}
