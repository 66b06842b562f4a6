import { measureGlyphs } from '../text/wrapping';
import {
  CHECKBOX_SIZE,
  ELEMENT_GAP,
  getCodeIndent,
  LINE_HEIGHT,
} from './codeGrid';
import type { CodeCell, CodeRow } from './codeGrid';
import type { PageCanvas } from './PageCanvas';
import { CARD_INNER_LEFT, colors, textStyles } from './printTheme';

function drawCheckbox(
  canvas: PageCanvas,
  x: number,
  lineTop: number,
  isChecked: boolean,
): void {
  const y = lineTop + (LINE_HEIGHT - CHECKBOX_SIZE) / 2;
  canvas.strokeRectangle(
    { x, y, width: CHECKBOX_SIZE, height: CHECKBOX_SIZE },
    colors.controlBorder,
    0.6,
  );
  if (isChecked) {
    canvas.strokePolyline(
      [
        [x + 1.7, y + 4],
        [x + 3.2, y + 5.5],
        [x + 5.9, y + 2],
      ],
      colors.text,
      1,
    );
  }
}

function drawCodeCell(
  canvas: PageCanvas,
  { numberGlyphs, lines, style, usedLabel, isReadable }: CodeCell,
  numberWidth: number,
  x: number,
  y: number,
): void {
  const codeLeft = x + getCodeIndent(numberWidth);
  canvas.drawRightAlignedText(
    numberGlyphs,
    x + numberWidth,
    y,
    textStyles.codeNumber,
  );
  canvas.drawTextLines(lines, codeLeft, y, style);
  if (isReadable) {
    drawCheckbox(canvas, x + numberWidth + ELEMENT_GAP, y, usedLabel !== null);
  }
  if (!usedLabel) {
    return;
  }

  lines.forEach((line, index) => {
    const lineTop = y + index * LINE_HEIGHT;
    const lineMiddle = lineTop + LINE_HEIGHT / 2;
    const codeRight = codeLeft + measureGlyphs(line, style.size);
    if (isReadable) {
      canvas.strokePolyline(
        [
          [codeLeft - 1, lineMiddle],
          [codeRight + 1, lineMiddle],
        ],
        colors.text,
        0.6,
      );
    }
    if (index === lines.length - 1) {
      canvas.drawText(
        usedLabel,
        codeRight + ELEMENT_GAP,
        lineTop,
        textStyles.usedLabel,
      );
    }
  });
}

export function drawCodeRow(
  canvas: PageCanvas,
  { cells, columnWidth, numberWidth }: CodeRow,
  y: number,
): void {
  cells.forEach((cell, columnIndex) => {
    drawCodeCell(
      canvas,
      cell,
      numberWidth,
      CARD_INNER_LEFT + columnIndex * columnWidth,
      y,
    );
  });
}
