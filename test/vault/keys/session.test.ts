import * as nodeCrypto from 'node:crypto';
import { createOpenSslCrypto } from '../../../src/platform/createOpenSslCrypto';
import { VaultLockedError } from '../../../src/vault/errors';
import { Session } from '../../../src/vault/Session';

const crypto = createOpenSslCrypto(nodeCrypto);
const LOCATION = 'codes/1/value';

function createSession(dataKey = crypto.getRandomBytes(32)) {
  return new Session(crypto, dataKey);
}

test('uses a fresh IV for each value', () => {
  const session = createSession();

  const ivs = Array.from({ length: 20 }, () =>
    session.encryptText(LOCATION, 'same').slice(0, 16),
  );

  expect(new Set(ivs).size).toBe(20);
});

test.each(['', '\ufeffabc', 'a\u0000b', '日本語 🔑'])(
  'decrypts %j exactly',
  (text) => {
    const session = createSession();

    const envelope = session.encryptText(LOCATION, text);

    expect(session.decryptText(LOCATION, envelope)).toBe(text);
  },
);

test('cannot read a value of another key', () => {
  const envelope = createSession().encryptText(LOCATION, '4821 9034');

  expect(createSession().decryptText(LOCATION, envelope)).toBeNull();
});

test('zeroes the data key on close', () => {
  const dataKey = crypto.getRandomBytes(32);

  createSession(dataKey).close();

  expect([...dataKey]).toEqual(Array(32).fill(0));
});

test('does not encrypt with the zeroed key', () => {
  const session = createSession();

  session.close();

  expect(() => session.encryptText(LOCATION, 'text')).toThrow(VaultLockedError);
});
