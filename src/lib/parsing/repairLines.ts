/** `ABCD-EFGH-` continues on the next line. */
const WRAPPED_CODE_START = /(?:^|\s)(?:[A-Za-z\d]{2,8}-){2,16}$/;
const WRAPPED_CODE_REST = /^[A-Za-z\d]{2,8}(?:-[A-Za-z\d]{2,8})*-?$/;
/** `code:4821` and `CODE_1=4821`, unlike `ab12:cd34`. */
const ATTACHED_LABEL =
  /\b((?:codes?|keys?|[a-z]{2,20}_(?:code|key)s?)(?:_?\d\d?)?)[:=](?=[^\s:=])/gi;
/** `4821-9034-used`, after an em dash has become a hyphen. */
const ATTACHED_USED_WORD = /(\d|[^\s-]{5})-(?=used$)/gim;
/** Groups of up to four characters with exactly two spaces between them, and nothing else. */
const DOUBLE_SPACED_GROUPS =
  /(^|\t| {3}|[.:)*•-] )([A-Za-z\d]{3,4}(?: {2}[A-Za-z\d]{3,4}){1,15})(?=$|\t| {3})/gm;
const SLASHED_CODES = /^[A-Za-z\d-]{6,}(?:\/[A-Za-z\d-]{6,})+$/gm;

function splitSlashedCodes(line: string): string {
  const parts = line.split('/');
  return parts.every((part) => part.length === parts[0]?.length)
    ? parts.join('\t')
    : line;
}

/** Adds the separators that `text` omits and removes those inside a code. Keeps the line count. */
export function repairSeparators(text: string): string {
  return text
    .replace(ATTACHED_LABEL, '$1: ')
    .replace(ATTACHED_USED_WORD, '$1 ')
    .replace(SLASHED_CODES, splitSlashedCodes)
    .replace(
      DOUBLE_SPACED_GROUPS,
      (_match, prefix: string, groups: string) =>
        prefix + groups.replaceAll('  ', ' '),
    );
}

/** Moves the rest of a code that wraps after a dash to its first line, and leaves an empty line. */
export function joinWrappedCodes(lines: string[]): string[] {
  const joinedLines = [...lines];
  let startIndex = 0;
  lines.forEach((line, index) => {
    const start = joinedLines[startIndex] ?? '';
    if (
      index > 0 &&
      start.endsWith('-') &&
      WRAPPED_CODE_START.test(start) &&
      WRAPPED_CODE_REST.test(line)
    ) {
      joinedLines[startIndex] = start + line;
      joinedLines[index] = '';
    } else {
      startIndex = index;
    }
  });
  return joinedLines;
}
