import { runBestEffort } from '../../lib/runBestEffort';
import { DEFAULT_SETTINGS } from '../../lib/settings';
import { createSchema, hasSchema } from '../../storage/schema';
import { runExclusive } from '../context';
import type { VaultContext } from '../context';
import { KeyStoreError, VaultStateError } from '../errors';
import { computeKeyHash } from '../keys/computeKeyHash';
import { assertValidPin, createPinSlot } from '../keys/pinSlot';
import { readDeviceSecret } from '../keys/readDeviceSecret';
import { NO_FAILED_ATTEMPTS } from './attempts';
import { openSession } from './lock';

const KEY_BYTES = 32;

/** Creates an empty vault under `pin` and leaves it unlocked. */
export function setUpVault(context: VaultContext, pin: string): Promise<void> {
  const { platform } = context;
  const { biometrics, crypto, database, keyStore } = platform;
  return runExclusive(context, async () => {
    assertValidPin(pin);
    await database.open();
    if (await hasSchema(database)) {
      throw new VaultStateError('A vault exists, so no key may be generated');
    }

    const deviceSecret = crypto.getRandomBytes(KEY_BYTES);
    const deviceSecretHash = computeKeyHash(crypto, deviceSecret);
    await runBestEffort(() => biometrics.deleteKey());
    await keyStore.writeDeviceSecret(deviceSecret);
    if (!(await readDeviceSecret(platform, deviceSecretHash))) {
      throw new KeyStoreError('deviceSecret did not read back as written');
    }

    const dataKey = crypto.getRandomBytes(KEY_BYTES);
    await createSchema(database, {
      ...DEFAULT_SETTINGS,
      ...NO_FAILED_ATTEMPTS,
      ...(await createPinSlot(crypto, { pin, deviceSecret }, () => dataKey)),
      deviceSecretHash,
      dataKeyHash: computeKeyHash(crypto, dataKey),
    });
    openSession(context, dataKey);
  });
}
