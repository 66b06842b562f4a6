import type { PDFContext, PDFRef } from 'pdf-lib';

export interface PdfFont {
  /** The key of the font in the page resources. */
  readonly resourceName: string;
  /** Returns null if the font has no glyph for `character`, one code point. */
  findGlyph(character: string): Glyph | null;
  /** Adds the font to `context`. Call it after the last `findGlyph`. */
  register(context: PDFContext): PDFRef;
}

export interface Glyph {
  character: string;
  font: PdfFont;
  /**
   * The operand of the Tj operator. Hexadecimal digits keep user text from
   * being parsed as PDF syntax.
   */
  hexCode: string;
  /** The advance as a multiple of the font size. */
  width: number;
  /** Whether this prints the code point of `character`, which no font has. */
  isPlaceholder: boolean;
}

/** PDF font metrics are in thousandths of the font size. */
export const GLYPH_UNITS_PER_EM = 1000;
/** The font descriptor flag for a character set other than standard Latin. */
export const SYMBOLIC_FLAG = 4;

export function formatHexCode(value: number): string {
  return value.toString(16).padStart(4, '0');
}
