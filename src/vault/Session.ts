import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import type { CryptoProvider } from '../platform/CryptoProvider';
import { VaultLockedError } from './errors';
import { decryptEnvelope, encryptEnvelope } from './keys/envelope';
import type { ValueLocation } from './keys/envelope';

/** Holds the data key from one unlock to the next lock. Once closed, every call throws. */
export class Session {
  readonly markedCodeIds = new Set<string>();
  private isOpen = true;

  constructor(
    private readonly crypto: CryptoProvider,
    private readonly dataKey: Uint8Array,
  ) {}

  assertOpen(): void {
    if (!this.isOpen) {
      throw new VaultLockedError();
    }
  }

  /** The result is zeroed by `close`, so it must not be held across an await. */
  getDataKey(): Uint8Array {
    this.assertOpen();
    return this.dataKey;
  }

  encryptText(location: ValueLocation, text: string): string {
    return encryptEnvelope(
      this.crypto,
      this.getDataKey(),
      location,
      utf8fromStringLoose(text),
    );
  }

  /** Returns null if `envelope` is unreadable. */
  decryptText(location: ValueLocation, envelope: string): string | null {
    const plaintext = this.decryptBytes(location, envelope);
    return plaintext && utf8toString(plaintext);
  }

  /** Authenticates `envelope` without creating a string, which could not be zeroed. */
  isReadable(location: ValueLocation, envelope: string): boolean {
    const plaintext = this.decryptBytes(location, envelope);
    plaintext?.fill(0);
    return plaintext !== null;
  }

  close(): void {
    this.isOpen = false;
    this.dataKey.fill(0);
  }

  private decryptBytes(
    location: ValueLocation,
    envelope: string,
  ): Uint8Array | null {
    return decryptEnvelope(this.crypto, this.getDataKey(), location, envelope);
  }
}
