import { pbkdf2Sync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { createNodePlatform } from '../../dev/fakes/createNodePlatform';

/**
 * A phone without a vault, on which every call resolves in microtasks.
 * PBKDF2 runs one iteration; test/vault/keys/ covers the real derivation.
 */
export async function createTestPlatform(): Promise<FakePlatform> {
  const platform = await createNodePlatform();
  platform.crypto.derivePbkdf2Key = async (password, salt) =>
    Uint8Array.from(pbkdf2Sync(password, salt, 1, 32, 'sha256'));
  platform.fontLoader.readFont = async (name) =>
    readFileSync(`assets/fonts/${name}.ttf`);
  return platform;
}
