import { createPdf, createService, createVaultExport } from './exportFixtures';

const vaultExport = createVaultExport(
  Array.from({ length: 30 }, () => createService()),
);

test('reports progress in ascending order from 0 to 1', async () => {
  const fractions: number[] = [];

  await createPdf({
    vaultExport,
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test('lets pending timers run between progress reports', async () => {
  const pendingTimerCounts: number[] = [];
  let pendingTimerCount = 0;

  await createPdf({
    vaultExport,
    onProgress: () => {
      pendingTimerCounts.push(pendingTimerCount++);
      setTimeout(() => pendingTimerCount--, 0);
    },
  });

  expect(new Set(pendingTimerCounts)).toEqual(new Set([0]));
});

test.each([0, 0.5, 0.85, 1])(
  'rejects with the error that onProgress throws at %d',
  async (abortFraction) => {
    const error = new Error('The vault is locked');

    const result = createPdf({
      vaultExport,
      onProgress: (fraction) => {
        if (fraction >= abortFraction) {
          throw error;
        }
      },
    });

    await expect(result).rejects.toBe(error);
  },
);
