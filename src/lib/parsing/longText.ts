import type { LocatedCode, SplitMode } from '../parseCodes';

/**
 * Bounds the time of the full analysis, which runs on every keystroke.
 * A numbered list of 50 codes has about 250 tokens, and a table of 50 rows about 600.
 */
const MAX_TOKEN_COUNT = 1000;
/** A word, a line break, a gap or one punctuation mark. */
const APPROXIMATE_TOKEN =
  /[\w\u00c0-\u0dff][\w\u00c0-\u0dff.@/-]*|[\u3040-\ud7af]+|\n|[ \t]{2,}|[^ ]/g;
/** A line with a sentence, a caption or several words and no digit. */
const PROSE_LINE =
  /^(?:(?=.* (?:a|an|and|are|in|is|of|the|to|your?) |.*[a-z] [a-z]{2,}[.,!?]).*|[A-Z][a-z]+|(?=.*[a-z] [A-Za-z])[^\d\n]+)$/gm;
const LIST_MARKER = /^ *(?:\d+[.:)]|[-*•]) /gm;
const PLAIN_CODE: Record<SplitMode, RegExp> = {
  auto: /\n|[^\s,;]{6,}|[^\s,;]{1,5}(?: [^\s,;]{1,5}(?![^\s,;]))*/g,
  line: /\n|\S(?:.*\S)?/g,
  space: /\n|[^\s,;]+/g,
};

export function isLongText(text: string): boolean {
  return (
    text.length > MAX_TOKEN_COUNT &&
    (text.match(APPROXIMATE_TOKEN)?.length ?? 0) > MAX_TOKEN_COUNT
  );
}

/** Empties the prose lines of a long `text`, such as the web page around a list. Keeps the line count. */
export function removeProseFromLongText(text: string): string {
  return isLongText(text) ? text.replace(PROSE_LINE, '') : text;
}

/** Splits at separators alone. `text` holds far more entries than a service can, so the form rejects it. */
export function splitLongText(
  text: string,
  splitMode: SplitMode,
): LocatedCode[] {
  const values = text.replace(LIST_MARKER, '').match(PLAIN_CODE[splitMode]);
  const codes: LocatedCode[] = [];
  let lineIndex = 0;
  values?.forEach((value) => {
    if (value === '\n') {
      lineIndex += 1;
    } else {
      codes.push({ value, listNumber: null, isUsed: false, lineIndex });
    }
  });
  return codes;
}
