import nodeCrypto from 'node:crypto';
import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { createOpenSslCrypto } from '../../src/platform/createOpenSslCrypto';

const crypto = createOpenSslCrypto(nodeCrypto);

describe('computeHash, with the "abc" examples of FIPS 180', () => {
  test.each([
    [
      'sha256',
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    ],
    [
      'sha384',
      'cb00753f45a35e8bb5a03d699ac65007272c32ab0eded1631a8b605a43ff5bed8086072ba1e7cc2358baeca134c825a7',
    ],
    [
      'sha512',
      'ddaf35a193617abacc417349ae20413112e6fa4e89a97ea20a9eeee64b55d39a2192992a274fc1a836ba3c23a3feebbd454d4423643ce80e2a9ac94fa54ca49f',
    ],
  ] as const)('computes %s', (algorithm, expectedDigest) => {
    const digest = crypto.computeHash(algorithm, utf8fromString('abc'));

    expect(toHex(digest)).toBe(expectedDigest);
  });
});

describe('key derivation', () => {
  test('derives the first block of the PBKDF2 vector in RFC 7914', async () => {
    const key = await crypto.derivePbkdf2Key(
      utf8fromString('Password'),
      utf8fromString('NaCl'),
      80_000,
    );

    expect(toHex(key)).toBe(
      '4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56',
    );
  });

  test('rejects an iteration count of zero', async () => {
    await expect(
      crypto.derivePbkdf2Key(fromHex('01'), fromHex('02'), 0),
    ).rejects.toThrow('iterations');
  });

  test('derives the first block of HKDF test case 3 in RFC 5869', () => {
    const key = crypto.deriveHkdfKey(fromHex('0b'.repeat(22)), fromHex(''));

    expect(toHex(key)).toBe(
      '8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d',
    );
  });

  test('derives different keys for different info strings', () => {
    const keyMaterial = fromHex('0b'.repeat(22));

    expect(crypto.deriveHkdfKey(keyMaterial, fromHex('01'))).not.toEqual(
      crypto.deriveHkdfKey(keyMaterial, fromHex('02')),
    );
  });
});

describe('AES-256-GCM, with test cases 13 and 16 of the GCM specification', () => {
  const parameters = {
    key: fromHex('feffe9928665731c6d6a8f9467308308'.repeat(2)),
    iv: fromHex('cafebabefacedbaddecaf888'),
    associatedData: fromHex('feedfacedeadbeeffeedfacedeadbeefabaddad2'),
  };
  const plaintext = fromHex(
    'd9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a721c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39',
  );
  const ciphertextHex =
    '522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662';
  const tagHex = '76fc6ece0f4e1768cddf8853bb2d551b';
  const data = fromHex(ciphertextHex + tagHex);

  const zeroParameters = {
    key: new Uint8Array(32),
    iv: new Uint8Array(12),
    associatedData: new Uint8Array(0),
  };
  const emptyPlaintextTag = fromHex('530f8afbc74536b9a963b4f1c4cb738b');

  test('appends the tag to the ciphertext', () => {
    expect(crypto.encryptGcm(plaintext, parameters)).toEqual(data);
  });

  test('decrypts to a plain Uint8Array', () => {
    expect(crypto.decryptGcm(data, parameters)).toStrictEqual(plaintext);
  });

  test('decrypts a view into a larger buffer', () => {
    const view = fromHex(`ff${ciphertextHex}${tagHex}ff`).subarray(1, -1);

    expect(crypto.decryptGcm(view, parameters)).toEqual(plaintext);
  });

  test('encrypts an empty plaintext to its tag', () => {
    expect(crypto.encryptGcm(new Uint8Array(0), zeroParameters)).toEqual(
      emptyPlaintextTag,
    );
  });

  test('decrypts a bare tag to an empty plaintext', () => {
    expect(crypto.decryptGcm(emptyPlaintextTag, zeroParameters)).toHaveLength(
      0,
    );
  });

  test('returns null for a modified ciphertext', () => {
    const modifiedData = fromHex(`00${ciphertextHex.slice(2)}${tagHex}`);

    expect(crypto.decryptGcm(modifiedData, parameters)).toBeNull();
  });

  test('returns null for other associated data', () => {
    expect(
      crypto.decryptGcm(data, { ...parameters, associatedData: fromHex('00') }),
    ).toBeNull();
  });

  test('returns null for a truncated tag', () => {
    expect(
      crypto.decryptGcm(emptyPlaintextTag.subarray(0, 12), zeroParameters),
    ).toBeNull();
  });
});

describe('AES-CBC, with the first block of NIST SP 800-38A F.2', () => {
  const iv = fromHex('000102030405060708090a0b0c0d0e0f');
  const plaintext = fromHex('6bc1bee22e409f96e93d7e117393172a');
  const key128 = fromHex('2b7e151628aed2a6abf7158809cf4f3c');
  const key256 = fromHex(
    '603deb1015ca71be2b73aef0857d77811f352c073b6108d72d9810a30914dff4',
  );
  const ciphertext256 = fromHex('f58c4c04d6e5f1ba779eabfb5f7bfbd6');
  const unpadded = { key: key256, iv, hasPadding: false };
  const padded = { key: key256, iv, hasPadding: true };

  test('selects AES-128 for a 16-byte key', () => {
    const data = crypto.encryptCbc(plaintext, { ...unpadded, key: key128 });

    expect(toHex(data)).toBe('7649abac8119b246cee98e9b12e9197d');
  });

  test('selects AES-256 for a 32-byte key', () => {
    expect(crypto.encryptCbc(plaintext, unpadded)).toEqual(ciphertext256);
  });

  test('decrypts without padding', () => {
    expect(crypto.decryptCbc(ciphertext256, unpadded)).toEqual(plaintext);
  });

  test('pads an empty plaintext to one block', () => {
    const data = crypto.encryptCbc(new Uint8Array(0), padded);

    expect(toHex(crypto.decryptCbc(data, unpadded))).toBe('10'.repeat(16));
  });

  test('removes the padding', () => {
    const data = crypto.encryptCbc(plaintext, padded);

    expect(crypto.decryptCbc(data, padded)).toEqual(plaintext);
  });

  test('throws for invalid padding', () => {
    expect(() => crypto.decryptCbc(ciphertext256, padded)).toThrow(
      'bad decrypt',
    );
  });
});

describe('getRandomBytes', () => {
  test('returns the requested byte count', () => {
    expect(crypto.getRandomBytes(12)).toHaveLength(12);
  });

  test('returns an array whose slice survives zeroing the original', () => {
    const key = crypto.getRandomBytes(32);
    const copy = key.slice();

    key.fill(0);

    expect(copy).not.toEqual(key);
  });
});
