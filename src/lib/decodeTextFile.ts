import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

export type DecodeTextFileResult =
  | { status: 'success'; text: string }
  | { status: 'binary' | 'undecodable' | 'empty' };

/** PDF, PostScript, RTF and SVG files can consist of printable characters only. */
const DOCUMENT_SIGNATURE =
  /^(?:%PDF-|%!PS|\{\\rtf|(?:<[?!][^>]*>\s*)*<svg[\s>])/;
/** C0 controls, except tab, line breaks, the DOS end-of-file mark and escape. */
// eslint-disable-next-line no-control-regex
const BINARY_CHARACTER = /[\x00-\x08\x0e-\x19\x1c-\x1f]/;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Decodes UTF-8, or UTF-16 with a byte order mark, and classifies the result. */
export function decodeTextFile(bytes: Uint8Array): DecodeTextFileResult {
  const text = legacyHookDecode(bytes);
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { status: 'empty' };
  }
  if (DOCUMENT_SIGNATURE.test(trimmedText) || BINARY_CHARACTER.test(text)) {
    return { status: 'binary' };
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return { status: 'undecodable' };
  }
  return { status: 'success', text };
}
