import { runBestEffort } from '../../lib/runBestEffort';
import type { DevicePlatform } from '../../platform/DevicePlatform';
import { computeKeyHash } from './computeKeyHash';

/** Resolves null if the key store fails, has no entry, or holds another secret. */
export async function readDeviceSecret(
  { keyStore, crypto }: DevicePlatform,
  expectedHash: string,
): Promise<Uint8Array | null> {
  const secret = await runBestEffort(() => keyStore.readDeviceSecret());
  return secret && computeKeyHash(crypto, secret) === expectedHash
    ? secret
    : null;
}
