import {
  LONG_TEST_PIN,
  OTHER_TEST_PIN,
  TEST_PIN,
} from '../../../dev/credentials';
import { KeyStoreError } from '../../../src/vault/errors';
import { readTables } from '../../support/vaultDatabase';
import {
  createLockedVault,
  PROMPT,
  relaunchVault,
} from '../../support/vaultFixture';

describe.each<[string, () => Promise<Uint8Array | null>]>([
  ['returns nothing', async () => null],
  ['throws', () => Promise.reject(new Error('The key store did not respond'))],
  ['returns another secret', async () => new Uint8Array(32).fill(7)],
])('the key store %s', (_, readDeviceSecret) => {
  async function breakKeyStore() {
    const fixture = await createLockedVault({ hasBiometrics: true });
    const read = jest
      .spyOn(fixture.keyStore, 'readDeviceSecret')
      .mockImplementation(readDeviceSecret);
    return { ...fixture, repairKeyStore: () => read.mockRestore() };
  }

  test('the lock status reports the key as unavailable', async () => {
    const { vault } = await breakKeyStore();

    expect((await vault.getLockStatus()).isKeyAvailable).toBe(false);
  });

  test('no PIN is verified and no attempt is counted', async () => {
    const { vault, database } = await breakKeyStore();
    const tables = await readTables(database);

    const results = [
      await vault.unlockWithPin(TEST_PIN),
      await vault.unlockWithPin(OTHER_TEST_PIN),
    ];

    expect(results).toEqual(Array(2).fill({ status: 'keyUnavailable' }));
    expect(await readTables(database)).toEqual(tables);
  });

  test('no key is generated or deleted', async () => {
    const { platform, keyStore } = await breakKeyStore();
    const { deviceSecret } = keyStore;

    const vault = await relaunchVault(platform);
    await vault.getLockStatus();
    await vault.unlockWithPin(TEST_PIN);

    expect(keyStore.deviceSecret).toBe(deviceSecret);
  });

  test('a retry opens the codes once it responds', async () => {
    const { vault, repairKeyStore, codeIds } = await breakKeyStore();
    await vault.unlockWithPin(TEST_PIN);

    repairKeyStore();
    await vault.unlockWithPin(TEST_PIN);

    expect(await vault.revealCode(codeIds[0])).toBe('code-0001');
  });

  test('biometrics still open the codes', async () => {
    const { vault, codeIds } = await breakKeyStore();

    await vault.unlockWithBiometrics(PROMPT);

    expect(await vault.revealCode(codeIds[0])).toBe('code-0001');
  });

  test('a PIN change fails and keeps the PIN', async () => {
    const { vault, repairKeyStore } = await breakKeyStore();
    await vault.unlockWithBiometrics(PROMPT);

    await expect(vault.changePin(LONG_TEST_PIN)).rejects.toThrow(KeyStoreError);

    repairKeyStore();
    expect((await vault.verifyPin(TEST_PIN)).status).toBe('success');
  });
});
