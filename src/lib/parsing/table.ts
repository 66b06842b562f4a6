import { getCodePattern } from './codePattern';
import { CODE_LABEL, METADATA_LABEL, USED_WORDS } from './vocabulary';

type ColumnRole = 'code' | 'listNumber' | 'used' | 'status' | 'other';

interface Header {
  delimiter: string;
  roles: ColumnRole[];
}

const DELIMITERS = ['\t', '|', ';', ','];
const HEADER_CELL = /^[^\d.:!]{0,30}(?:\d|\.)?$/;
const NUMBER_HEADER =
  /^(?:#|n[or°º]?\.?|num|number|index|id|code (?:#|no\.?|number))$/i;
const USED_HEADER = new RegExp(
  `^(?:is[ _]?)?(?:${USED_WORDS.join('|')})(?:\\?|[ _]?(?:at|on))?$`,
  'i',
);
const STATUS_HEADER = /^(?:status|state|notes?|comments?)$/i;
const NEGATIVE_VALUE =
  /^(?:|-|0|no?|false|null|never|unused|not used|nein|non|falsch|faux|falso|☐|\[ ?\])$/i;
const ROW_NUMBER = /^\d\d?\.?$/;
const QUOTES = /^"|"$/g;
/** The tokenizer reads what follows as the value of a label that announces no code. */
const METADATA_PREFIX = 'id: ';

function splitRow(line: string, delimiter: string): string[] {
  return line.split(delimiter).map((cell) => cell.trim().replace(QUOTES, ''));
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
  return roles.includes('code') ? { delimiter, roles } : null;
}

/** Rewrites the `cells` of a row as a list entry: number, code, used marker, then the other columns. */
function rewriteRow(cells: string[], roles: ColumnRole[]): string | null {
  const codePattern = getCodePattern(cells[roles.indexOf('code')] ?? '');
  if (codePattern === '') {
    return null;
  }
  const entry: string[] = [];
  const notes: string[] = [];
  const otherCells: string[] = [];
  cells.forEach((cell, index) => {
    const role = roles[index];
    if (role === 'code') {
      entry.push(cell);
    } else if (role === 'listNumber' && ROW_NUMBER.test(cell)) {
      entry.unshift(`${parseInt(cell, 10)}.`);
    } else if (role === 'used' && getCodePattern(cell) !== codePattern) {
      notes.unshift(NEGATIVE_VALUE.test(cell) ? '' : '(used)');
    } else if (role === 'status') {
      notes.push(cell);
    } else if (role === 'other' && getCodePattern(cell) === codePattern) {
      // The header may be a heading with a comma above two columns of codes.
      entry.push(cell);
    } else if (cell !== '') {
      otherCells.push(METADATA_PREFIX + cell);
    }
  });
  return [...entry, ...notes, ...otherCells].join('\t');
}

/** Rewrites the rows under a header that names a code column. Keeps the line count. */
export function rewriteTableRows(lines: string[]): string[] {
  let header: Header | null = null;
  return lines.map((line) => {
    if (header && line.includes(header.delimiter)) {
      const cells = splitRow(line, header.delimiter);
      if (cells.length === header.roles.length) {
        return rewriteRow(cells, header.roles) ?? line;
      }
    }
    header = readHeader(line) ?? header;
    return line;
  });
}
