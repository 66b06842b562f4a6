/** `ABCD-EFGH-` continues on the next line. */
const WRAPPED_CODE =
  /((?:^|[ \t])(?:[A-Za-z\d]{2,8}-){2,16}) *\n[ \t]*(?=[A-Za-z\d]{2,8}(?:-[A-Za-z\d]{2,8})*-? *$)/gm;
/** `code:4821` and `CODE_1=4821`, unlike `ab12:cd34`. */
const ATTACHED_LABEL =
  /\b((?:codes?|keys?|[a-z]{2,20}_(?:code|key)s?)(?:_?\d\d?)?)[:=](?=[^\s:=])/gi;
/** `4821-9034-used`, after an em dash has become a hyphen. */
const ATTACHED_USED_WORD = /-used$/gim;
/** An `x` typed before or after a code. At the end of the text it can be the start of a group. */
const LEADING_CROSS = /^x (?=\S{3})/gim;
const TRAILING_CROSS = /[ \t]x(?=\n)|(\d{8}|\d{4} \d{4})[ \t]x$/gim;
/** Groups of up to four characters with exactly two spaces between them, and nothing else. */
const DOUBLE_SPACED_GROUPS =
  /(^|\t| {3}|[.:)*•] ?|- )([A-Za-z\d]{3,4}(?: {2}[A-Za-z\d]{3,4}){1,15})(?=$|\t| {3})/gm;
const SLASHED_CODES = /^[A-Za-z\d-]{6,}(?:\/[A-Za-z\d-]{6,})+$/gm;

const LEADING_CHECK_MARK = /^[ \t]*[✓✔✅]/gm;
const MARKED_LINE = /^[ \t]*[✓✔✅].*/gm;
const TWO_DIGITS = /\d[A-Za-z -]{0,8}\d/;

/** A check mark before every code is a bullet, since nobody saves a list without an unused code. */
function removeCheckMarkBullets(text: string): string {
  const markCount = text.match(LEADING_CHECK_MARK)?.length ?? 0;
  const unmarkedText = text.replace(MARKED_LINE, '');
  return markCount > 2 && !TWO_DIGITS.test(unmarkedText)
    ? text.replace(LEADING_CHECK_MARK, '')
    : text;
}

function splitSlashedCodes(line: string): string {
  const parts = line.split('/');
  return parts.every((part) => part.length === parts[0]?.length)
    ? parts.join('\t')
    : line;
}

/** Adds the separators that `text` omits and removes those inside a code. Keeps the line count. */
export function repairSeparators(text: string): string {
  return removeCheckMarkBullets(text)
    .replace(ATTACHED_LABEL, '$1: ')
    .replace(ATTACHED_USED_WORD, ' used')
    .replace(LEADING_CROSS, '[x] ')
    .replace(TRAILING_CROSS, '$1 (used)')
    .replace(SLASHED_CODES, splitSlashedCodes)
    .replace(
      DOUBLE_SPACED_GROUPS,
      (_match, prefix: string, groups: string) =>
        prefix + groups.replaceAll('  ', ' '),
    );
}

/** Joins the lines of a code that wraps after a dash. */
export function joinWrappedCodes(text: string): string {
  return text.replace(WRAPPED_CODE, '$1');
}
