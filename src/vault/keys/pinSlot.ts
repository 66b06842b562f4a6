import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { areBytesEqual, concatBytes } from '../../lib/bytes';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../lib/limits';
import type { CryptoProvider } from '../../platform/CryptoProvider';
import type { PinRecord } from '../../storage/settingsRepository';
import { InvalidInputError } from '../errors';
import { decryptEnvelope, encryptEnvelope } from './envelope';

export const PBKDF2_ITERATION_COUNT = 200_000;
const SALT_BYTES = 16;
const PIN_SLOT_LOCATION = 'settings/1/pinSlot';
const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

export interface PinCredentials {
  pin: string;
  deviceSecret: Uint8Array;
}

export type PinSlotResult =
  | { status: 'success'; dataKey: Uint8Array }
  | { status: 'wrongPin' | 'damaged' };

async function derivePinKeys(
  crypto: CryptoProvider,
  { pin, deviceSecret }: PinCredentials,
  salt: Uint8Array,
): Promise<{ pinKey: Uint8Array; pinHash: Uint8Array }> {
  const stretchedPin = await crypto.derivePbkdf2Key(
    utf8fromString(pin),
    salt,
    PBKDF2_ITERATION_COUNT,
  );
  const keyMaterial = concatBytes(stretchedPin, deviceSecret);
  const deriveKey = (info: string): Uint8Array =>
    crypto.deriveHkdfKey(keyMaterial, utf8fromString(info));
  const keys = {
    pinKey: deriveKey('sparekey/v1/pinKey'),
    pinHash: deriveKey('sparekey/v1/pinHash'),
  };
  stretchedPin.fill(0);
  keyMaterial.fill(0);
  return keys;
}

export function assertValidPin(pin: string): void {
  if (!PIN_PATTERN.test(pin)) {
    throw new InvalidInputError(
      `pin must be ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`,
    );
  }
}

/**
 * `getDataKey` is called after the key derivation, because a lock can zero
 * the key while the derivation runs.
 */
export async function createPinSlot(
  crypto: CryptoProvider,
  credentials: PinCredentials,
  getDataKey: () => Uint8Array,
): Promise<PinRecord> {
  const salt = crypto.getRandomBytes(SALT_BYTES);
  const { pinKey, pinHash } = await derivePinKeys(crypto, credentials, salt);
  try {
    return {
      pinSalt: toBase64(salt),
      pinHash: toBase64(pinHash),
      pinSlot: encryptEnvelope(crypto, pinKey, PIN_SLOT_LOCATION, getDataKey()),
    };
  } finally {
    pinKey.fill(0);
  }
}

export async function openPinSlot(
  crypto: CryptoProvider,
  credentials: PinCredentials,
  record: PinRecord,
): Promise<PinSlotResult> {
  const { pinKey, pinHash } = await derivePinKeys(
    crypto,
    credentials,
    fromBase64(record.pinSalt),
  );
  const dataKey = decryptEnvelope(
    crypto,
    pinKey,
    PIN_SLOT_LOCATION,
    record.pinSlot,
  );
  pinKey.fill(0);
  if (dataKey) {
    return { status: 'success', dataKey };
  }
  const isPinCorrect = areBytesEqual(pinHash, fromBase64(record.pinHash));
  return { status: isPinCorrect ? 'damaged' : 'wrongPin' };
}
