import { classifyText, hasDigit } from '../classifyText';
import { getCodePattern } from '../codePattern';
import { CODE_LABEL, METADATA_LABEL, USED_WORDS } from '../vocabulary';

type ColumnRole = 'code' | 'listNumber' | 'used' | 'status' | 'other';

interface Header {
  delimiter: string;
  roles: ColumnRole[];
}

const DELIMITERS = ['\t', '|', ';', ','];
const HEADER_CELL = /^[^\d.:!]{0,30}(?:\d|\.)?$/;
const TITLE_WORDS = /[ _]|code|key/i;
const NUMBER_HEADER =
  /^(?:#|n[or°º]?\.?|num|number|index|id|code (?:#|no\.?|number))$/i;
const USED_HEADER = new RegExp(
  `^(?:is[ _]?)?(?:${USED_WORDS.join('|')})(?:\\?|[ _]?(?:at|on))?$`,
  'i',
);
const STATUS_HEADER = /^(?:status|state|notes?|comments?)$/i;
const NEGATIVE_VALUE =
  /^(?:|-|0|no?|f|false|null|never|unused|not used|nein|non|falsch|faux|falso|☐|\[ ?\])$/i;
const ROW_NUMBER = /^\d\d?(?:\.0*)?$/;
const ALPHANUMERIC = /[A-Za-z\d]/;
const SEPARATORS_AND_SYMBOLS = /[,;|\u2190-\u2bff]/g;
const QUOTES = /^"|"$/g;
/** Replaces the header line, so that no column title is taken for a code. */
const HEADER_PLACEHOLDER = 'Codes:';

/** Splits `line` at each `delimiter` outside double quotes. */
function splitRow(line: string, delimiter: string): string[] {
  const cells: string[] = [];
  let isQuoted = false;
  for (const part of line.split(delimiter)) {
    cells.push(isQuoted ? `${cells.pop() ?? ''}${delimiter}${part}` : part);
    if (part.includes('"') && part.split('"').length % 2 === 0) {
      isQuoted = !isQuoted;
    }
  }
  return cells.map((cell) => cell.trim().replace(QUOTES, ''));
}

function splitTableRow(line: string, header: Header): string[] | null {
  if (!line.includes(header.delimiter)) {
    return null;
  }
  const cells = splitRow(line, header.delimiter);
  return cells.length === header.roles.length ? cells : null;
}

function getColumnRole(title: string): ColumnRole {
  if (NUMBER_HEADER.test(title)) {
    return 'listNumber';
  }
  if (USED_HEADER.test(title)) {
    return 'used';
  }
  if (STATUS_HEADER.test(title)) {
    return 'status';
  }
  return CODE_LABEL.test(title) && !METADATA_LABEL.test(title)
    ? 'code'
    : 'other';
}

function readHeader(line: string): Header | null {
  const delimiter =
    CODE_LABEL.test(line) && DELIMITERS.find((text) => line.includes(text));
  if (!delimiter) {
    return null;
  }
  const titles = splitRow(line, delimiter);
  if (!titles.every((title) => HEADER_CELL.test(title))) {
    return null;
  }
  const roles = titles.map(getColumnRole);
  // `Codes, abcd-efgh, ijkl-mnop` is a row of codes without digits.
  const hasCode = titles.some(
    (title) => !TITLE_WORDS.test(title) && classifyText(title) === 'code',
  );
  return roles.includes('code') && !hasCode ? { delimiter, roles } : null;
}

/** Labels `cell` as metadata, so that it is never a code and is listed as skipped if it looks like one. */
function formatOtherCell(cell: string): string {
  return `id: ${cell.replace(SEPARATORS_AND_SYMBOLS, ' ')}`;
}

/** Rewrites the `cells` of a row as a list entry: number, code, used marker, then the other columns. */
function rewriteRow(cells: string[], roles: ColumnRole[]): string | null {
  const code = cells[roles.indexOf('code')] ?? '';
  if (!ALPHANUMERIC.test(code)) {
    return null;
  }
  const codePattern = getCodePattern(code);
  const entry: string[] = [];
  const notes: string[] = [];
  const otherCells: string[] = [];
  cells.forEach((cell, index) => {
    const role = roles[index];
    if (role === 'code') {
      entry.push(cell);
    } else if (role === 'listNumber' && ROW_NUMBER.test(cell)) {
      const insertionIndex = roles.includes('code', index) ? entry.length : 0;
      entry.splice(insertionIndex, 0, `${parseInt(cell, 10)}.`);
    } else if (role === 'used' && getCodePattern(cell) !== codePattern) {
      notes.unshift(NEGATIVE_VALUE.test(cell) ? '' : '(used)');
      if (hasDigit(cell) && cell.length > 1) {
        otherCells.push(formatOtherCell(cell));
      }
    } else if (role === 'status') {
      notes.push(cell);
    } else if (role === 'other' && getCodePattern(cell) === codePattern) {
      // The header may be a heading with a comma above two columns of codes.
      entry.push(cell);
    } else if (cell !== '') {
      otherCells.push(formatOtherCell(cell));
    }
  });
  return [...entry, ...notes, ...otherCells].join('\t');
}

/** Rewrites the rows under a header that names a code column. Keeps the line count. */
export function rewriteTableRows(lines: string[]): string[] {
  let header: Header | null = null;
  return lines.map((line, index) => {
    const cells = header && splitTableRow(line, header);
    if (header && cells) {
      return rewriteRow(cells, header.roles) ?? line;
    }
    const nextHeader = readHeader(line);
    const nextLines = lines.slice(index + 1, index + 3);
    if (nextHeader && nextLines.some((row) => splitTableRow(row, nextHeader))) {
      header = nextHeader;
      return HEADER_PLACEHOLDER;
    }
    return line;
  });
}
