import {
  addTestService,
  createCode,
  createCodes,
  createDetails,
  createEmptyVault,
  createVaultFixture,
} from '../../support/vaultFixture';

describe('a copied code', () => {
  test('keeps its spaces and dashes', async () => {
    const { vault, clipboard } = await createEmptyVault();
    const { codeIds } = await addTestService(vault, [createCode('12 34-56')]);

    await vault.copyCode(codeIds[0]);

    expect(clipboard.getText()).toBe('12 34-56');
  });

  test('stays unused', async () => {
    const { vault, codeIds } = await createVaultFixture();

    await vault.copyCode(codeIds[0]);

    expect(await vault.loadServices()).toMatchObject([{ remainingCount: 4 }]);
  });

  test.each([
    [9999, 'code-0001'],
    [10_000, ''],
  ])('after %i ms of a 10 s delay reads %j', async (elapsedMs, expected) => {
    const { vault, clipboard, clock, codeIds } = await createVaultFixture();
    await vault.updatePreferences({ clipboardClearSeconds: 10 });
    await vault.copyCode(codeIds[0]);

    clock.advanceTime(elapsedMs);

    expect(clipboard.getText()).toBe(expected);
  });

  test('is cleared by a lock', async () => {
    const { vault, clipboard, codeIds } = await createVaultFixture();
    await vault.copyCode(codeIds[0]);

    vault.lockVault();

    expect(clipboard.getText()).toBe('');
  });
});

describe('a pasted list', () => {
  async function pasteList() {
    const fixture = await createVaultFixture();
    fixture.clipboard.setText('new-0001');
    return { ...fixture, pastedText: await fixture.vault.pasteCodesText() };
  }

  test('is read from the clipboard', async () => {
    expect((await pasteList()).pastedText).toBe('new-0001');
  });

  test('is cleared after a service is saved', async () => {
    const { vault, clipboard } = await pasteList();

    await vault.addService(createDetails(), createCodes(1, 'new'));

    expect(clipboard.getText()).toBe('');
  });

  test('is cleared after codes are added', async () => {
    const { vault, clipboard, serviceId } = await pasteList();

    await vault.addCodes(serviceId, createCodes(1, 'new'));

    expect(clipboard.getText()).toBe('');
  });

  test('stays after a failed save', async () => {
    const { vault, clipboard, database } = await pasteList();
    database.failWrite();

    await expect(
      vault.addService(createDetails(), createCodes(1, 'new')),
    ).rejects.toThrow('disk I/O');

    expect(clipboard.getText()).toBe('new-0001');
  });

  test('stays if its form was discarded and another one is saved', async () => {
    const { vault, clipboard } = await pasteList();
    vault.discardDraft();

    await vault.addService(createDetails(), createCodes(1));

    expect(clipboard.getText()).toBe('new-0001');
  });

  test('stays after an edit that saves no codes', async () => {
    const { vault, clipboard, serviceId } = await pasteList();

    await vault.updateService(serviceId, createDetails());

    expect(clipboard.getText()).toBe('new-0001');
  });
});
