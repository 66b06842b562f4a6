import { fromHex } from '@exodus/bytes/hex.js';
import fontkit from '@pdf-lib/fontkit';
import type { Font } from '@pdf-lib/fontkit';
import { PDFString } from 'pdf-lib';
import type { PDFContext, PDFRef } from 'pdf-lib';
import type { FontName } from '../../platform/FontLoader';
import { splitIntoChunks } from '../splitIntoChunks';
import { formatHexCode, GLYPH_UNITS_PER_EM, SYMBOLIC_FLAG } from './PdfFont';
import type { Glyph, PdfFont } from './PdfFont';

const MAX_BFCHAR_BLOCK_SIZE = 100;

function formatUtf16Hex(text: string): string {
  return text
    .split('')
    .map((unit) => formatHexCode(unit.charCodeAt(0)))
    .join('');
}

function createToUnicodeCmap(glyphs: Glyph[]): string {
  const mappings = glyphs.map(
    ({ hexCode, character }) => `<${hexCode}> <${formatUtf16Hex(character)}>`,
  );
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...splitIntoChunks(mappings, MAX_BFCHAR_BLOCK_SIZE).map(
      (block) => `${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`,
    ),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/**
 * A bundled TrueType font with one glyph per character, so that no ligature
 * alters a code. PDFDocument.embedFont is unsuitable: it shapes every string
 * and deflates the font file, which takes seconds without a JIT. The file is
 * embedded whole because fontkit's subsetter corrupts Inter.
 */
export class EmbeddedFont implements PdfFont {
  private readonly font: Font;
  /** In CID order, from CID 1. CID 0 is .notdef. */
  private readonly glyphs = new Map<string, Glyph>();
  private readonly glyphIdsByCid = [0];

  constructor(
    readonly resourceName: string,
    private readonly fontName: FontName,
    private readonly fileBytes: Uint8Array,
  ) {
    this.font = fontkit.create(fileBytes);
  }

  findGlyph(character: string): Glyph | null {
    return this.glyphs.get(character) ?? this.addGlyph(character);
  }

  register(context: PDFContext): PDFRef {
    const glyphs = [...this.glyphs.values()];
    const cidToGidMap = fromHex(this.glyphIdsByCid.map(formatHexCode).join(''));
    const descendantFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: this.fontName,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      CIDToGIDMap: context.register(context.stream(cidToGidMap)),
      FontDescriptor: this.registerDescriptor(context),
      W: [0, [0, ...glyphs.map(({ width }) => width * GLYPH_UNITS_PER_EM)]],
    });
    return context.register(
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: this.fontName,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(descendantFont)],
        ToUnicode: context.register(
          context.stream(createToUnicodeCmap(glyphs)),
        ),
      }),
    );
  }

  private addGlyph(character: string): Glyph | null {
    const codePoint = character.codePointAt(0);
    if (codePoint === undefined || !this.font.hasGlyphForCodePoint(codePoint)) {
      return null;
    }
    const { id, advanceWidth } = this.font.glyphForCodePoint(codePoint);
    const glyph = {
      character,
      font: this,
      hexCode: formatHexCode(this.glyphIdsByCid.length),
      width: advanceWidth / this.font.unitsPerEm,
      isPlaceholder: false,
    };
    this.glyphIdsByCid.push(id);
    this.glyphs.set(character, glyph);
    return glyph;
  }

  private registerDescriptor(context: PDFContext): PDFRef {
    const { ascent, bbox, capHeight, descent, unitsPerEm } = this.font;
    const scale = GLYPH_UNITS_PER_EM / unitsPerEm;
    const fontFile = context.stream(this.fileBytes, {
      Length1: this.fileBytes.length,
    });
    return context.register(
      context.obj({
        Type: 'FontDescriptor',
        FontName: this.fontName,
        Flags: SYMBOLIC_FLAG,
        FontBBox: [bbox.minX, bbox.minY, bbox.maxX, bbox.maxY].map(
          (coordinate) => coordinate * scale,
        ),
        ItalicAngle: 0,
        Ascent: ascent * scale,
        Descent: descent * scale,
        CapHeight: capHeight * scale,
        StemV: 0,
        FontFile2: context.register(fontFile),
      }),
    );
  }
}
