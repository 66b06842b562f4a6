import { createDecipheriv, hkdfSync, pbkdf2Sync } from 'node:crypto';
import { TEST_PIN } from '../../../dev/credentials';
import { createNodePlatform } from '../../../dev/fakes/createNodePlatform';
import { launchTestVault } from '../../../dev/launchTestVault';
import { readTables } from '../../support/vaultDatabase';
import { addTestService, createCode, PROMPT } from '../../support/vaultFixture';

// These tests follow docs/security.md with node:crypto and none of the app's key code.

function decodeBase64(value: unknown) {
  return Buffer.from(String(value), 'base64');
}

function deriveKey(keyMaterial: Uint8Array, info: string) {
  return Buffer.from(hkdfSync('sha256', keyMaterial, '', info, 32));
}

function decryptEnvelope(key: Uint8Array, location: string, envelope: unknown) {
  const bytes = decodeBase64(envelope);
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12));
  decipher.setAAD(Buffer.from(location));
  decipher.setAuthTag(bytes.subarray(-16));
  const plaintext = decipher.update(bytes.subarray(12, -16));
  return Buffer.concat([plaintext, decipher.final()]);
}

async function createStoredVault() {
  const platform = await createNodePlatform();
  const vault = await launchTestVault(platform);
  await vault.setUpVault(TEST_PIN);
  await vault.enableBiometrics(PROMPT);
  await addTestService(vault, [createCode('4821 9034')], {
    accountLabel: 'admin',
    notes: 'Büro',
  });

  const tables = await readTables(platform.database);
  const [settings] = tables.settings;
  const deviceSecret = platform.keyStore.deviceSecret!;
  const keyMaterial = Buffer.concat([
    pbkdf2Sync(TEST_PIN, decodeBase64(settings.pinSalt), 200_000, 32, 'sha256'),
    deviceSecret,
  ]);
  return {
    settings,
    service: tables.services[0],
    code: tables.codes[0],
    deviceSecret,
    keyMaterial,
    dataKey: Buffer.from(platform.biometrics.key!),
  };
}

let stored: Awaited<ReturnType<typeof createStoredVault>>;
beforeAll(async () => {
  stored = await createStoredVault();
});

test('generates 32-byte keys and a 16-byte salt', () => {
  expect(stored.deviceSecret).toHaveLength(32);
  expect(stored.dataKey).toHaveLength(32);
  expect(decodeBase64(stored.settings.pinSalt)).toHaveLength(16);
});

test('derives pinHash from the stretched PIN and the device secret', () => {
  expect(decodeBase64(stored.settings.pinHash)).toEqual(
    deriveKey(stored.keyMaterial, 'sparekey/v1/pinHash'),
  );
});

test('wraps the same data key in the PIN slot and the biometric slot', () => {
  const pinKey = deriveKey(stored.keyMaterial, 'sparekey/v1/pinKey');

  expect(
    decryptEnvelope(pinKey, 'settings/1/pinSlot', stored.settings.pinSlot),
  ).toEqual(stored.dataKey);
});

test.each(['deviceSecret', 'dataKey'] as const)(
  'identifies %s by its HKDF hash',
  (keyName) => {
    expect(decodeBase64(stored.settings[`${keyName}Hash`])).toEqual(
      deriveKey(stored[keyName], 'sparekey/v1/keyHash'),
    );
  },
);

test.each([
  ['name', 'Example Mail'],
  ['accountLabel', 'admin'],
  ['notes', 'Büro'],
])('encrypts %s under the data key and its location', (column, expected) => {
  const { dataKey, service } = stored;
  const location = `services/${service.id}/${column}`;

  expect(decryptEnvelope(dataKey, location, service[column]).toString()).toBe(
    expected,
  );
});

test('encrypts a code under the data key and its location', () => {
  const { dataKey, code } = stored;

  expect(
    decryptEnvelope(dataKey, `codes/${code.id}/value`, code.value).toString(),
  ).toBe('4821 9034');
});
