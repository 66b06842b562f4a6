// Predefined CID fonts, which the PDF reader supplies. Each pattern lists only
// characters that the font's CMap maps, since any other prints as a blank.
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { PDFString } from 'pdf-lib';
import type { PDFContext, PDFRef } from 'pdf-lib';
import { formatHexCode, GLYPH_UNITS_PER_EM, SYMBOLIC_FLAG } from './PdfFont';
import type { PdfFont } from './PdfFont';

const JAPANESE_CHARACTER =
  /[\u3001-\u3015\u301c\u3041-\u3094\u309b-\u309e\u30a1-\u30fe\uff01-\uff5e\uff61-\uff9f]/;
const CHINESE_CHARACTER =
  /[\u3000-\u3003\u3005-\u3017\u3105-\u3129\u3400-\u4db5\u4e00-\u9fa5\uff01-\uff5e\uffe0-\uffe5]/;
const KOREAN_CHARACTER = /[\u3131-\u3163\u3165-\u318e\uac00-\ud7a3]/;
const HAN_CHARACTER = /[\u4e00-\u9fa5]/;
const HALF_WIDTH_KATAKANA = /[\uff61-\uff9f]/;
const KANA = /[\u3041-\u30fa\uff66-\uff9d]/;

interface CjkFontDefinition {
  resourceName: string;
  baseFont: string;
  encoding: string;
  ordering: string;
  supplement: number;
  /** The W array: first CID, last CID and width of the glyphs that are not full width. */
  widths: number[];
  hasCharacter: (character: string) => boolean;
}

const encodeShiftJis = createMultibyteEncoder('shift_jis');

/** Adobe-Japan1 has every kanji of Shift JIS, but not every Han character. */
function isKanji(character: string): boolean {
  try {
    return (
      HAN_CHARACTER.test(character) && encodeShiftJis(character).length > 0
    );
  } catch {
    return false;
  }
}

function registerCjkFont(
  context: PDFContext,
  { baseFont, encoding, ordering, supplement, widths }: CjkFontDefinition,
): PDFRef {
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: baseFont,
    Flags: SYMBOLIC_FLAG,
    FontBBox: [0, -200, 1000, 900],
    ItalicAngle: 0,
    Ascent: 880,
    Descent: -120,
    CapHeight: 720,
    StemV: 90,
  });
  const descendantFont = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont: baseFont,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of(ordering),
      Supplement: supplement,
    },
    FontDescriptor: context.register(descriptor),
    DW: GLYPH_UNITS_PER_EM,
    W: widths,
  });
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: `${baseFont}-${encoding}`,
      Encoding: encoding,
      DescendantFonts: [context.register(descendantFont)],
    }),
  );
}

function createCjkFont(definition: CjkFontDefinition): PdfFont {
  const font: PdfFont = {
    resourceName: definition.resourceName,
    findGlyph: (character) =>
      definition.hasCharacter(character)
        ? {
            character,
            font,
            hexCode: formatHexCode(character.charCodeAt(0)),
            width: HALF_WIDTH_KATAKANA.test(character) ? 0.5 : 1,
            isPlaceholder: false,
          }
        : null,
    register: (context) => registerCjkFont(context, definition),
  };
  return font;
}

const JAPANESE_FONT = createCjkFont({
  resourceName: 'Ja',
  baseFont: 'HeiseiKakuGo-W5',
  encoding: 'UniJIS-UCS2-H',
  ordering: 'Japan1',
  supplement: 4,
  widths: [327, 389, 500],
  hasCharacter: (character) =>
    JAPANESE_CHARACTER.test(character) || isKanji(character),
});

/** Adobe-GB1 has both simplified and traditional characters. */
const CHINESE_FONT = createCjkFont({
  resourceName: 'Zh',
  baseFont: 'STSong-Light',
  encoding: 'UniGB-UCS2-H',
  ordering: 'GB1',
  supplement: 4,
  widths: [],
  hasCharacter: (character) => CHINESE_CHARACTER.test(character),
});

const KOREAN_FONT = createCjkFont({
  resourceName: 'Ko',
  baseFont: 'HYGoThic-Medium',
  encoding: 'UniKS-UCS2-H',
  ordering: 'Korea1',
  supplement: 1,
  widths: [],
  hasCharacter: (character) => KOREAN_CHARACTER.test(character),
});

/** In order of preference. Kana marks the Han characters of `text` as Japanese. */
export function getCjkFonts(text: string): PdfFont[] {
  return KANA.test(text)
    ? [JAPANESE_FONT, CHINESE_FONT, KOREAN_FONT]
    : [CHINESE_FONT, KOREAN_FONT, JAPANESE_FONT];
}
