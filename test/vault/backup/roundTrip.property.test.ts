import fc from 'fast-check';
import {
  exportVault,
  readVaultContents,
  restoreIntoNewVault,
} from '../../support/vaultBackup';
import {
  addTestService,
  createEmptyVault,
  readVaultSettings,
} from '../../support/vaultFixture';

/** A unit is at most two UTF-16 code units, so `maxLength` holds. */
function createTextArbitrary(minLength: number, maxLength: number) {
  const unit = fc.oneof(
    fc.string({ unit: 'grapheme-ascii', minLength: 1, maxLength: 1 }),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom('\n', '\\', '"', '(', 'é', 'Ж', '鍵', '\ufeff'),
  );
  return fc.string({ unit, minLength, maxLength: maxLength / 2, size: 'max' });
}

const codeArbitrary = fc.record({
  value: createTextArbitrary(4, 64),
  listNumber: fc.option(fc.integer({ min: 0, max: 99 })),
  isUsed: fc.boolean(),
});

const serviceArbitrary = fc.record({
  details: fc.record({
    name: createTextArbitrary(1, 60),
    accountLabel: fc.option(createTextArbitrary(1, 80)),
    notes: fc.option(createTextArbitrary(1, 500)),
    lowThreshold: fc.option(fc.integer({ min: 0, max: 10 })),
  }),
  codes: fc.uniqueArray(codeArbitrary, {
    minLength: 1,
    maxLength: 12,
    selector: ({ value }) => value.replace(/[\s-]/g, ''),
  }),
  markedIndexes: fc.uniqueArray(fc.nat(11), { maxLength: 4 }),
  deletedIndex: fc.nat(11),
});

function sortContents(contents: object[]) {
  return contents.map((service) => JSON.stringify(service)).sort();
}

test('export then restore is the identity', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(serviceArbitrary, { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 1, max: 10 }),
      async (services, lowThreshold) => {
        const { vault, clock } = await createEmptyVault();
        await vault.updatePreferences({ lowThreshold });
        for (const service of services) {
          const { codes, details, markedIndexes, deletedIndex } = service;
          const { codeIds } = await addTestService(vault, codes, details);
          for (const [index, codeId] of codeIds.entries()) {
            clock.advanceTime(86_400_001);
            if (index === deletedIndex) {
              await vault.deleteCode(codeId);
            } else if (markedIndexes.includes(index)) {
              await vault.markCodeUsed(codeId);
            }
          }
        }

        const { bytes } = await exportVault(vault);
        const restored = await restoreIntoNewVault(bytes);

        expect(sortContents(await readVaultContents(restored.vault))).toEqual(
          sortContents(await readVaultContents(vault)),
        );
        expect(await readVaultSettings(restored.vault)).toMatchObject({
          lowThreshold,
        });
      },
    ),
    { seed: 20270109, numRuns: 15, endOnFailure: true },
  );
});
