import { readSettings, writeSettings } from '../../storage/settingsRepository';
import { runUnlocked } from '../context';
import type { VaultContext } from '../context';
import { KeyStoreError } from '../errors';
import { assertValidPin, createPinSlot } from '../keys/pinSlot';
import { readDeviceSecret } from '../keys/readDeviceSecret';
import { checkPin } from './checkPin';
import type { PinFailure } from './checkPin';

export type PinVerification = { status: 'success' } | PinFailure;

/** Confirms the PIN before a sensitive change to the unlocked vault. */
export function verifyPin(
  context: VaultContext,
  pin: string,
): Promise<PinVerification> {
  const { platform } = context;
  return runUnlocked(context, async () => {
    const record = await readSettings(platform.database);
    const result = await checkPin(platform, record, pin);
    if (result.status !== 'success') {
      return result;
    }
    result.dataKey.fill(0);
    return { status: 'success' };
  });
}

/** The caller has just verified the current PIN. */
export function changePin(context: VaultContext, pin: string): Promise<void> {
  const { platform } = context;
  return runUnlocked(context, async (session) => {
    assertValidPin(pin);
    const { deviceSecretHash } = await readSettings(platform.database);
    const deviceSecret = await readDeviceSecret(platform, deviceSecretHash);
    if (!deviceSecret) {
      throw new KeyStoreError('deviceSecret is unavailable');
    }
    const pinRecord = await createPinSlot(
      platform.crypto,
      { pin, deviceSecret },
      () => session.getDataKey(),
    );
    await writeSettings(platform.database, pinRecord);
  });
}
