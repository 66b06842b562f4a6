import { VaultStateError } from '../../../src/vault/errors';
import {
  damageColumn,
  readColumn,
  writeColumn,
} from '../../support/vaultDatabase';
import {
  addTestService,
  createCodes,
  createDetails,
  createVaultFixture,
  readCodeValues,
} from '../../support/vaultFixture';

async function damageFirstCode() {
  const fixture = await createVaultFixture({ unusedCount: 2 });
  await damageColumn(fixture.database, 'codes', fixture.codeIds[0], 'value');
  return fixture;
}

async function damageServiceName() {
  const fixture = await createVaultFixture({ unusedCount: 1, notes: 'Work' });
  await damageColumn(fixture.database, 'services', fixture.serviceId, 'name');
  return fixture;
}

describe('a damaged code', () => {
  test('is the only unreadable one', async () => {
    const { vault, serviceId } = await damageFirstCode();

    expect(await readCodeValues(vault, serviceId)).toEqual([null, 'code-0002']);
  });

  test.each(['', 'AAAA', 'not base64!'])(
    'is unreadable when stored as %j',
    async (envelope) => {
      const { vault, database, serviceId, codeIds } = await damageFirstCode();

      await writeColumn(database, 'codes', codeIds[0], 'value', envelope);

      expect((await vault.loadCodes(serviceId))[0].isReadable).toBe(false);
    },
  );

  test('is not copied', async () => {
    const { vault, clipboard, codeIds } = await damageFirstCode();

    await expect(vault.copyCode(codeIds[0])).rejects.toThrow(VaultStateError);

    expect(clipboard.getText()).toBe('');
  });

  test('is skipped as the next code', async () => {
    const { vault, serviceId, codeIds } = await damageFirstCode();

    expect((await vault.markNextCodeUsed(serviceId)).codeId).toBe(codeIds[1]);
  });

  test('can be deleted', async () => {
    const { vault, serviceId, codeIds } = await damageFirstCode();

    await vault.deleteCode(codeIds[0]);

    expect(await readCodeValues(vault, serviceId)).toEqual(['code-0002']);
  });

  test('can be added again', async () => {
    const { vault, serviceId } = await damageFirstCode();

    await vault.addCodes(serviceId, createCodes(1));

    expect((await readCodeValues(vault, serviceId))[2]).toBe('code-0001');
  });
});

describe('a damaged name', () => {
  test('affects no other field or service', async () => {
    const { vault } = await damageServiceName();
    await addTestService(vault, createCodes(1), { name: 'Git Host' });

    expect(await vault.loadServices()).toMatchObject([
      { name: null, notes: 'Work', hasUnreadableDetails: true },
      { name: 'Git Host', hasUnreadableDetails: false },
    ]);
  });

  test('leaves the codes usable', async () => {
    const { vault, serviceId } = await damageServiceName();

    const { codeId } = await vault.markNextCodeUsed(serviceId);

    expect(await vault.revealCode(codeId)).toBe('code-0001');
  });

  test('is repaired by an edit', async () => {
    const { vault, serviceId } = await damageServiceName();

    expect(await vault.updateService(serviceId, createDetails())).toMatchObject(
      { name: 'Example Mail', hasUnreadableDetails: false },
    );
  });
});

describe('a moved ciphertext', () => {
  test('is unreadable in the row of another code', async () => {
    const { vault, database, serviceId, codeIds } = await createVaultFixture({
      unusedCount: 3,
    });
    const first = await readColumn(database, 'codes', codeIds[0], 'value');
    const second = await readColumn(database, 'codes', codeIds[1], 'value');

    await writeColumn(database, 'codes', codeIds[0], 'value', second);
    await writeColumn(database, 'codes', codeIds[1], 'value', first);

    expect(await readCodeValues(vault, serviceId)).toEqual([
      null,
      null,
      'code-0003',
    ]);
  });

  test('is unreadable in the row of another service', async () => {
    const { vault, database, serviceId } = await createVaultFixture();
    const other = await addTestService(vault, createCodes(1));
    const name = await readColumn(database, 'services', serviceId, 'name');

    await writeColumn(database, 'services', other.serviceId, 'name', name);

    expect(await vault.loadServices()).toMatchObject([
      { name: 'Example Mail' },
      { name: null },
    ]);
  });

  test.each(['accountLabel', 'notes'])(
    'is unreadable in the %s column of the same row',
    async (column) => {
      const { vault, database, serviceId } = await createVaultFixture();
      const name = await readColumn(database, 'services', serviceId, 'name');

      await writeColumn(database, 'services', serviceId, column, name);

      expect(await vault.loadServices()).toMatchObject([
        { name: 'Example Mail', [column]: null, hasUnreadableDetails: true },
      ]);
    },
  );
});
