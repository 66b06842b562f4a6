import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../Clipboard';
import NativeSensitiveClipboard from './specs/NativeSensitiveClipboard';

export function createNativeClipboard(): Clipboard {
  return {
    copySensitiveText: (text, clearDelayMs) =>
      NativeSensitiveClipboard.copyText(text, clearDelayMs),

    clearCopiedText: () => NativeSensitiveClipboard.clearCopiedText(),

    async readText() {
      const text = await SystemClipboard.getString();
      await NativeSensitiveClipboard.trackPastedText();
      return text;
    },

    clearPastedText: () => NativeSensitiveClipboard.clearPastedText(),
  };
}
