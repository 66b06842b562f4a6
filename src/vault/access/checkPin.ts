import type { DevicePlatform } from '../../platform/DevicePlatform';
import { isStorageFullError } from '../../storage/errors';
import type { SettingsRecord } from '../../storage/settingsRepository';
import { openPinSlot } from '../keys/pinSlot';
import { readDeviceSecret } from '../keys/readDeviceSecret';
import { recordAttempt, refreshAttemptStatus, resetAttempts } from './attempts';
import type { AttemptStatus } from './attempts';

export type PinFailure =
  | { status: 'wrongPin' | 'lockedOut'; attempts: AttemptStatus }
  | { status: 'keyUnavailable' | 'storageFull' | 'storageFailed' };

/** The one PIN check, so that every screen shares the attempt counter. */
export async function checkPin(
  platform: DevicePlatform,
  settings: SettingsRecord,
  pin: string,
): Promise<{ status: 'success'; dataKey: Uint8Array } | PinFailure> {
  let attempts = await refreshAttemptStatus(platform, settings);
  if (attempts.lockoutEndMs !== null) {
    return { status: 'lockedOut', attempts };
  }

  const deviceSecret = await readDeviceSecret(
    platform,
    settings.deviceSecretHash,
  );
  if (!deviceSecret) {
    return { status: 'keyUnavailable' };
  }

  try {
    attempts = await recordAttempt(platform, settings);
  } catch (error) {
    return {
      status: isStorageFullError(error) ? 'storageFull' : 'storageFailed',
    };
  }

  const slot = await openPinSlot(
    platform.crypto,
    { pin, deviceSecret },
    settings,
  );
  if (slot.status === 'wrongPin') {
    return { status: 'wrongPin', attempts };
  }
  await resetAttempts(platform);
  return slot.status === 'success' ? slot : { status: 'keyUnavailable' };
}
