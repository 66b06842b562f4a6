import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { Glyph, PdfFont } from '../text/PdfFont';
import { measureGlyphs } from '../text/wrapping';
import { colors, PAGE_HEIGHT } from './printTheme';
import type { Color, TextStyle } from './printTheme';

/** The distance of a Bézier control point from a corner, as a fraction of the radius. */
const CONTROL_POINT_INSET = 0.4477;
/** Half the cap height, which centres capitals and digits in their line. */
const BASELINE_OFFSET_EM = 0.365;

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
  radius?: number;
}

type Point = [x: number, y: number];

interface TextRun {
  font: PdfFont;
  isPlaceholder: boolean;
  hexCodes: string;
}

function formatNumbers(...values: number[]): string {
  return values.map((value) => Math.round(value * 100) / 100).join(' ');
}

function formatRectanglePath({
  x,
  y,
  width,
  height,
  radius,
}: Rectangle): string {
  if (radius === undefined) {
    return `${formatNumbers(x, y, width, height)} re`;
  }
  const right = x + width;
  const bottom = y + height;
  const inset = radius * CONTROL_POINT_INSET;
  return [
    `${formatNumbers(x + radius, y)} m`,
    `${formatNumbers(right - radius, y)} l`,
    `${formatNumbers(right - inset, y, right, y + inset, right, y + radius)} c`,
    `${formatNumbers(right, bottom - radius)} l`,
    `${formatNumbers(right, bottom - inset, right - inset, bottom, right - radius, bottom)} c`,
    `${formatNumbers(x + radius, bottom)} l`,
    `${formatNumbers(x + inset, bottom, x, bottom - inset, x, bottom - radius)} c`,
    `${formatNumbers(x, y + radius)} l`,
    `${formatNumbers(x, y + inset, x + inset, y, x + radius, y)} c h`,
  ].join(' ');
}

function groupIntoRuns(glyphs: Glyph[]): TextRun[] {
  const runs: TextRun[] = [];
  let run: TextRun | undefined;
  for (const { font, isPlaceholder, hexCode } of glyphs) {
    if (run?.font === font && run.isPlaceholder === isPlaceholder) {
      run.hexCodes += hexCode;
    } else {
      run = { font, isPlaceholder, hexCodes: hexCode };
      runs.push(run);
    }
  }
  return runs;
}

/** Writes the content stream of one page, with the origin at the top left. */
export class PageCanvas {
  readonly usedFonts = new Set<PdfFont>();
  /** Starts by flipping the y axis and selecting round caps and joins. */
  private readonly operations = [`1 0 0 -1 0 ${PAGE_HEIGHT} cm 1 J 1 j`];

  /** Draws one line whose box starts at `y` and is `style.lineHeight` high. */
  drawText(glyphs: Glyph[], x: number, y: number, style: TextStyle): void {
    const baseline = y + style.lineHeight / 2 + style.size * BASELINE_OFFSET_EM;
    this.operations.push(`BT 1 0 0 -1 ${formatNumbers(x, baseline)} Tm`);
    for (const { font, isPlaceholder, hexCodes } of groupIntoRuns(glyphs)) {
      const color = isPlaceholder ? colors.accentText : style.color;
      this.usedFonts.add(font);
      this.operations.push(
        `${color} rg /${font.resourceName} ${style.size} Tf <${hexCodes}> Tj`,
      );
    }
    this.operations.push('ET');
  }

  drawRightAlignedText(
    glyphs: Glyph[],
    right: number,
    y: number,
    style: TextStyle,
  ): void {
    this.drawText(glyphs, right - measureGlyphs(glyphs, style.size), y, style);
  }

  /** Returns the y coordinate below the last line. */
  drawTextLines(
    lines: Glyph[][],
    x: number,
    y: number,
    style: TextStyle,
  ): number {
    lines.forEach((line, index) => {
      this.drawText(line, x, y + index * style.lineHeight, style);
    });
    return y + lines.length * style.lineHeight;
  }

  fillRectangle(rectangle: Rectangle, color: Color): void {
    this.operations.push(`${color} rg ${formatRectanglePath(rectangle)} f`);
  }

  strokeRectangle(rectangle: Rectangle, color: Color, lineWidth: number): void {
    this.strokePath(formatRectanglePath(rectangle), color, lineWidth);
  }

  strokePolyline(points: Point[], color: Color, lineWidth: number): void {
    const segments = points.map(
      ([x, y], index) => `${formatNumbers(x, y)} ${index === 0 ? 'm' : 'l'}`,
    );
    this.strokePath(segments.join(' '), color, lineWidth);
  }

  encodeContents(): Uint8Array {
    return utf8fromString(this.operations.join('\n'));
  }

  private strokePath(path: string, color: Color, lineWidth: number): void {
    this.operations.push(`${color} RG ${formatNumbers(lineWidth)} w ${path} S`);
  }
}
