import { formatCodePoint } from '../../lib/formatCodePoint';
import type { FontLoader, FontName } from '../../platform/FontLoader';
import { getCjkFonts } from './cjkFonts';
import { EmbeddedFont } from './EmbeddedFont';
import type { Glyph, PdfFont } from './PdfFont';

/** Characters that print nothing, or look like U+0020, even if a font maps them. */
const INVISIBLE_CHARACTER =
  /[^\S ]|[\p{Cc}\p{Co}\p{Default_Ignorable_Code_Point}]/u;
const IGNORABLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

export type FontWeight = 'regular' | 'semiBold';

export interface Typesetter {
  /** Composes accents, drops formatting characters and prints all whitespace as spaces. */
  shapeText(text: string, weight: FontWeight): Glyph[];
  /** Returns exactly one glyph per code point of `value`, in the monospace font. */
  shapeCode(value: string): Glyph[];
}

export function hasPlaceholder(glyphs: Glyph[]): boolean {
  return glyphs.some((glyph) => glyph.isPlaceholder);
}

function createPlaceholder(character: string, font: PdfFont): Glyph {
  const glyphs = Array.from(`⟨${formatCodePoint(character)}⟩`).flatMap(
    (part) => font.findGlyph(part) ?? [],
  );
  return {
    character,
    font,
    hexCode: glyphs.map((glyph) => glyph.hexCode).join(''),
    width: glyphs.reduce((sum, glyph) => sum + glyph.width, 0),
    isPlaceholder: true,
  };
}

function findCjkGlyph(character: string, text: string): Glyph | null {
  for (const font of getCjkFonts(text)) {
    const glyph = font.findGlyph(character);
    if (glyph) {
      return glyph;
    }
  }
  return null;
}

export async function loadTypesetter(
  fontLoader: FontLoader,
): Promise<Typesetter> {
  async function loadFont(
    resourceName: string,
    fontName: FontName,
  ): Promise<PdfFont> {
    return new EmbeddedFont(
      resourceName,
      fontName,
      await fontLoader.readFont(fontName),
    );
  }

  const [regular, semiBold, monospace] = await Promise.all([
    loadFont('Re', 'Inter-Regular'),
    loadFont('Sb', 'Inter-SemiBold'),
    loadFont('Mo', 'JetBrainsMono-Medium'),
  ]);
  const textFonts = { regular, semiBold };

  function shapeCharacters(text: string, font: PdfFont): Glyph[] {
    return Array.from(text, (character) => {
      const glyph = INVISIBLE_CHARACTER.test(character)
        ? null
        : (font.findGlyph(character) ?? findCjkGlyph(character, text));
      return glyph ?? createPlaceholder(character, monospace);
    });
  }

  return {
    shapeText: (text, weight) =>
      shapeCharacters(
        text
          .replace(IGNORABLE_CHARACTERS, '')
          .replace(/\s/g, ' ')
          .normalize('NFC'),
        textFonts[weight],
      ),
    shapeCode: (value) => shapeCharacters(value, monospace),
  };
}
