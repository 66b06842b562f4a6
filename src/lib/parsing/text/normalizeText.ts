const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Terminal colours, controls, soft hyphens, zero-width and bidirectional marks, variation selectors and byte order marks. */
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /\x1b\[[\d;]{0,12}m|[\x00-\x08\x0e-\x1f\x7f\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]|[\ufe00-\ufe0f]/g;
const BLANK_LINES = /\n{3,}/g;
const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
/** The low four bits of an Arabic-Indic or Persian digit are its value. */
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const CIRCLED_NUMBER = /[①-⑳]/g;
const CIRCLED_NUMBER_OFFSET = 0x245f;
const STRUCK_CHARACTERS = /(?:[^\n][\u0335\u0336])+/g;
const COMBINING_STROKE = /[\u0335\u0336]/g;

const ASCII_REPLACEMENTS: [RegExp, string][] = [
  [/[\u00a0\u2000\u2002\u2004-\u200a\u202f\u205f]/g, ' '],
  [/[\u2001\u2003\u3000]/g, '  '],
  [/[\u2010-\u2015\u2212\ufe58\ufe63]/g, '-'],
  // A Japanese keyboard types the prolonged sound mark for a hyphen.
  [/([A-Za-z\d])ー(?=[A-Za-z\d])/g, '$1-'],
  [/[‘’‚‛‹›]/g, "'"],
  [/[“”„‟«»「」『』]/g, '"'],
  [/[、،؛]/g, ','],
  // The second character turns a digit into a keycap emoji.
  [/。|\u20e3/g, '. '],
  [/【/g, '['],
  [/】/g, ']'],
];

/** Removes invisible characters and repeated blank lines, and makes every line break a line feed. */
export function removeInvisibleCharacters(text: string): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(BLANK_LINES, '\n\n');
}

/** Replaces typographic and full-width characters by ASCII. Keeps the line count. */
export function normalizeCharacters(text: string): string {
  const narrowText = text
    .replace(FULL_WIDTH_CHARACTER, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(
      CIRCLED_NUMBER,
      (number) => ` ${number.charCodeAt(0) - CIRCLED_NUMBER_OFFSET}. `,
    )
    .replace(
      STRUCK_CHARACTERS,
      (struckText) => `~~${struckText.replace(COMBINING_STROKE, '')}~~`,
    );
  return ASCII_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    narrowText,
  );
}
