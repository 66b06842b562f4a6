import type { Typesetter } from './loadTypesetter';
import type { Glyph } from './PdfFont';

export function measureGlyphs(glyphs: Glyph[], fontSize: number): number {
  return glyphs.reduce((sum, glyph) => sum + glyph.width, 0) * fontSize;
}

/** Counts the leading `glyphs` that fit in `maxWidth`, and at least one. */
function countFittingGlyphs(
  glyphs: Glyph[],
  fontSize: number,
  maxWidth: number,
): number {
  let width = 0;
  const overflowIndex = glyphs.findIndex((glyph) => {
    width += glyph.width * fontSize;
    return width > maxWidth;
  });
  return overflowIndex === -1 ? glyphs.length : Math.max(1, overflowIndex);
}

/** Breaks at spaces, and inside a word only if it is wider than `maxWidth`. */
export function wrapText(
  glyphs: Glyph[],
  fontSize: number,
  maxWidth: number,
): Glyph[][] {
  const fittingCount = countFittingGlyphs(glyphs, fontSize, maxWidth);
  if (fittingCount === glyphs.length) {
    return glyphs.length > 0 ? [glyphs] : [];
  }
  const spaceIndex = glyphs
    .map((glyph) => glyph.character)
    .lastIndexOf(' ', fittingCount);
  const [lineEnd, restStart] =
    spaceIndex > 0
      ? [spaceIndex, spaceIndex + 1]
      : [fittingCount, fittingCount];
  return [
    glyphs.slice(0, lineEnd),
    ...wrapText(glyphs.slice(restStart), fontSize, maxWidth),
  ];
}

/**
 * A line break hides whether a space was there, and resembles the start of
 * another code. A wrapped code therefore shows each space as ␣ and ends each
 * line but the last with ↩.
 */
export function wrapCode(
  glyphs: Glyph[],
  fontSize: number,
  maxWidth: number,
  typesetter: Typesetter,
): Glyph[][] {
  if (measureGlyphs(glyphs, fontSize) <= maxWidth) {
    return [glyphs];
  }
  const spaceMarker = typesetter.shapeText('␣', 'regular');
  const breakMarker = typesetter.shapeText(' ↩', 'regular');
  const lineWidth = maxWidth - measureGlyphs(breakMarker, fontSize);

  const lines: Glyph[][] = [];
  let rest = glyphs.flatMap((glyph) =>
    glyph.character === ' ' ? spaceMarker : glyph,
  );
  while (measureGlyphs(rest, fontSize) > maxWidth) {
    const fittingCount = countFittingGlyphs(rest, fontSize, lineWidth);
    lines.push([...rest.slice(0, fittingCount), ...breakMarker]);
    rest = rest.slice(fittingCount);
  }
  return [...lines, rest];
}
