import type { ExportedCode } from '../../lib/vaultExport';
import type { PdfLabels } from '../PdfLabels';
import type { Typesetter } from '../text/loadTypesetter';
import type { Glyph } from '../text/PdfFont';
import { measureGlyphs, wrapCode } from '../text/wrapping';
import { CARD_INNER_WIDTH, textStyles } from './printTheme';
import type { TextStyle } from './printTheme';

const MAX_COLUMN_COUNT = 3;
const COLUMN_GAP = 12;
export const ELEMENT_GAP = 6;
export const CHECKBOX_SIZE = 7.5;
const MIN_NUMBER_WIDTH = 11;
export const LINE_HEIGHT = textStyles.code.lineHeight;

export interface CodeCell {
  numberGlyphs: Glyph[];
  lines: Glyph[][];
  style: TextStyle;
  /** Null for an unused code. */
  usedLabel: Glyph[] | null;
  isReadable: boolean;
}

export interface CodeRow {
  cells: CodeCell[];
  height: number;
  columnWidth: number;
  numberWidth: number;
}

/** The distance from the left edge of a cell to its code. */
export function getCodeIndent(numberWidth: number): number {
  return numberWidth + CHECKBOX_SIZE + 2 * ELEMENT_GAP;
}

function getCodeStyle({ value, status }: ExportedCode): TextStyle {
  if (value === null) {
    return textStyles.unreadableCode;
  }
  return status === 'used' ? textStyles.usedCode : textStyles.code;
}

/** Uses as many columns as the widest code allows, so that only a full-width code wraps. */
export function layOutCodeRows(
  codes: ExportedCode[],
  typesetter: Typesetter,
  labels: PdfLabels,
): CodeRow[] {
  const usedLabel = typesetter.shapeText(
    labels.usedCode,
    textStyles.usedLabel.weight,
  );
  const entries = [...codes]
    .sort((first, second) => first.position - second.position)
    .map((code) => ({
      code,
      style: getCodeStyle(code),
      numberGlyphs: typesetter.shapeText(
        String(code.listNumber ?? code.position),
        textStyles.codeNumber.weight,
      ),
      glyphs:
        code.value === null
          ? typesetter.shapeText(
              labels.unreadableCode,
              textStyles.unreadableCode.weight,
            )
          : typesetter.shapeCode(code.value),
    }));

  const numberWidth = Math.max(
    MIN_NUMBER_WIDTH,
    ...entries.map(({ numberGlyphs }) =>
      measureGlyphs(numberGlyphs, textStyles.codeNumber.size),
    ),
  );
  const codeWidth = Math.max(
    0,
    ...entries.map(({ glyphs, style }) => measureGlyphs(glyphs, style.size)),
  );
  const reservedWidth =
    getCodeIndent(numberWidth) +
    ELEMENT_GAP +
    measureGlyphs(usedLabel, textStyles.usedLabel.size);
  const fittingColumnCount = Math.floor(
    (CARD_INNER_WIDTH + COLUMN_GAP) / (reservedWidth + codeWidth + COLUMN_GAP),
  );
  const columnCount = Math.max(
    1,
    Math.min(MAX_COLUMN_COUNT, fittingColumnCount),
  );
  const columnWidth = (CARD_INNER_WIDTH + COLUMN_GAP) / columnCount;

  const cells = entries.map(({ code, style, numberGlyphs, glyphs }) => ({
    numberGlyphs,
    lines: wrapCode(
      glyphs,
      style.size,
      CARD_INNER_WIDTH - reservedWidth,
      typesetter,
    ),
    style,
    usedLabel: code.status === 'used' ? usedLabel : null,
    isReadable: code.value !== null,
  }));

  // Numbers run down each column.
  const rowCount = Math.ceil(cells.length / columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const rowCells = cells.filter(
      (_cell, index) => index % rowCount === rowIndex,
    );
    const lineCount = Math.max(...rowCells.map((cell) => cell.lines.length));
    return {
      cells: rowCells,
      height: lineCount * LINE_HEIGHT,
      columnWidth,
      numberWidth,
    };
  });
}
