import type { Clipboard } from '../../src/platform/Clipboard';
import type { Clock } from '../../src/platform/Clock';

interface ClipboardEntry {
  text: string;
  /** Monotonic time. Null for an entry of another app. */
  expiryMs: number | null;
}

/** Expires entries by the clock, because the phone's timer runs outside JavaScript. */
export class FakeClipboard implements Clipboard {
  private entry: ClipboardEntry | null = null;
  private pastedEntry: ClipboardEntry | null = null;

  constructor(private readonly clock: Clock) {}

  /** What another app would paste. */
  getText(): string {
    const expiryMs = this.entry?.expiryMs ?? Infinity;
    return this.entry && this.clock.getMonotonicMs() < expiryMs
      ? this.entry.text
      : '';
  }

  /** Copies `text` in another app. */
  setText(text: string): void {
    this.entry = { text, expiryMs: null };
  }

  async copySensitiveText(text: string, clearDelayMs: number): Promise<void> {
    this.entry = { text, expiryMs: this.clock.getMonotonicMs() + clearDelayMs };
  }

  async clearCopiedText(): Promise<void> {
    if (this.entry?.expiryMs !== null) {
      this.entry = null;
    }
  }

  async readText(): Promise<string> {
    this.pastedEntry = this.entry;
    return this.getText();
  }

  async clearPastedText(): Promise<void> {
    if (this.entry === this.pastedEntry) {
      this.entry = null;
    }
  }
}
