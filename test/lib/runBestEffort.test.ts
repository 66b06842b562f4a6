import { runBestEffort } from '../../src/lib/runBestEffort';

test("resolves the step's result", async () => {
  expect(await runBestEffort(async () => 7)).toBe(7);
});

test('resolves null if the step rejects', async () => {
  expect(await runBestEffort(() => Promise.reject(new Error()))).toBeNull();
});

test('resolves null if the step throws synchronously', async () => {
  const throwError = () => {
    throw new Error();
  };

  expect(await runBestEffort(throwError)).toBeNull();
});
