import { isKnownWord } from './vocabulary';

export type TextKind =
  /** Has a digit or random letters: `4821`, `xPYeC-wfaKe`. */
  | 'code'
  /** A word or a random code that happens to be pronounceable: `bakelite`. */
  | 'word'
  /** A name, heading or known word: `GitHub`, `2-step`, `copy`. */
  | 'caption'
  /** An email address, host name or file name. */
  | 'address';

const DIGIT = /\d/;
const ADDRESS =
  /.@.[^@]*\.[a-z]{2,}$|^[a-z]*@[a-z][a-z\d_]*$|\.(?:com|org|net|edu|gov|io|dev|app|me|co|uk|de|fr|txt|pdf|csv|json)(?:\/|$)/i;
const NAME_WITH_NUMBER =
  /^(?:2FA|2SV|U2F|FIDO2|\d{1,2}(?:st|nd|rd|th))(?:$|[-!?][^\d]*$)|^\d{1,2}(?:-[^\d-][^\dA-Z-]{3,})+$|^\d?[A-Z][a-z]{3,}\d{0,3}$/;
const ASCII_LETTERS = /^[A-Za-z]+(?:[-_.'/][A-Za-z]+)*[!?-]?$/;
const ASCII_TEXT = /^[ -~]+$/;
const NAME_CASE = /^[a-z]*(?:[A-Z][a-z]{2,}|[-_.'/][A-Za-z][a-z]*)*[!?]?$/;
const CAPITALIZED = /^[A-Z][a-z]+$/;
const KEY_GROUPS = /^(?:[a-z]{4}(?:-[a-z]{4}){3,}|[A-Z]+(?:-[A-Z]+){2,})$/;
const CONSONANT_CLUSTER = /sch|[cgpstw]h|ck|ng|s[ptz]|[crt]z|ll|ss|tt/gi;
const UNPRONOUNCEABLE = /[b-df-hj-np-tv-xz]{4}|q[a-tv-z]|^[^aeiouy]+$/i;
const MAX_ACRONYM_LENGTH = 5;

export function hasDigit(text: string): boolean {
  return DIGIT.test(text);
}

/** Returns whether `text` could be a word: it has vowels, and no long run of consonants. */
export function isPronounceable(text: string): boolean {
  return (
    !UNPRONOUNCEABLE.test(text) ||
    !UNPRONOUNCEABLE.test(text.replace(CONSONANT_CLUSTER, 's'))
  );
}

export function isCapitalized(text: string): boolean {
  return CAPITALIZED.test(text);
}

export function isSingleCase(text: string): boolean {
  return text === text.toLowerCase() || text === text.toUpperCase();
}

function classifyLetters(text: string): TextKind {
  if (!isSingleCase(text)) {
    const isName =
      isCapitalized(text) ||
      (NAME_CASE.test(text) && isPronounceable(text)) ||
      text.split('-').some((part) => part.length > 2 && isKnownWord(part));
    return isName ? 'caption' : 'code';
  }
  const isRandom =
    text.length > MAX_ACRONYM_LENGTH &&
    (KEY_GROUPS.test(text) || !isPronounceable(text));
  return isRandom ? 'code' : 'word';
}

/** Classifies the `text` of one token by its characters alone. */
export function classifyText(text: string): TextKind {
  if (ADDRESS.test(text)) {
    return 'address';
  }
  if (hasDigit(text)) {
    return NAME_WITH_NUMBER.test(text) ? 'caption' : 'code';
  }
  if (isKnownWord(text)) {
    return 'caption';
  }
  if (ASCII_LETTERS.test(text)) {
    return classifyLetters(text);
  }
  if (ASCII_TEXT.test(text)) {
    return text.length > MAX_ACRONYM_LENGTH ? 'code' : 'caption';
  }
  const isLowercase =
    text === text.toLowerCase() && text !== text.toUpperCase();
  return isLowercase ? 'word' : 'caption';
}
