import * as nodeCrypto from 'node:crypto';
import initSqlJs from 'sql.js';
import { createOpenSslCrypto } from '../../src/platform/createOpenSslCrypto';
import { createFakePlatform } from './createFakePlatform';
import type { FakePlatform } from './createFakePlatform';
import { createFileFontLoader } from './createFileFontLoader';

/** The fakes with the phone's crypto adapter on Node's OpenSSL, for tests and benchmarks. */
export async function createNodePlatform(): Promise<FakePlatform> {
  return createFakePlatform(
    await initSqlJs(),
    createOpenSslCrypto(nodeCrypto),
    createFileFontLoader(),
  );
}
