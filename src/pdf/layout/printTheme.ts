// Lengths are in points.
import type { FontWeight } from '../text/loadTypesetter';

/** A4. The margins also keep the content inside a US Letter sheet scaled to fit. */
export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;
export const PAGE_MARGIN = 44;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const CONTENT_RIGHT = PAGE_WIDTH - PAGE_MARGIN;

export const CARD_GAP = 12;
export const CARD_RADIUS = 8;
export const CARD_PADDING = 14;
export const CARD_INNER_LEFT = PAGE_MARGIN + CARD_PADDING;
export const CARD_INNER_WIDTH = CONTENT_WIDTH - 2 * CARD_PADDING;

/** The red, green and blue operands of a PDF colour operator. */
export type Color = string;

function parseColor(hex: string): Color {
  return [1, 3, 5]
    .map((offset) =>
      (parseInt(hex.slice(offset, offset + 2), 16) / 255).toFixed(3),
    )
    .join(' ');
}

export const colors = {
  text: parseColor('#1C1917'),
  textMuted: parseColor('#57534E'),
  controlBorder: parseColor('#78716C'),
  border: parseColor('#D6D3D1'),
  surfaceMuted: parseColor('#F5F5F4'),
  accent: parseColor('#FBBF24'),
  accentText: parseColor('#92400E'),
  accentSurface: parseColor('#FFFBEB'),
  accentShadow: parseColor('#AD851F'),
  meter: parseColor('#D97706'),
  danger: parseColor('#B91C1C'),
};

export interface TextStyle {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  color: Color;
}

function createTextStyle(
  size: number,
  lineHeight: number,
  weight: FontWeight,
  color: Color,
): TextStyle {
  return { size, lineHeight, weight, color };
}

export const textStyles = {
  title: createTextStyle(22, 26, 'semiBold', colors.text),
  brand: createTextStyle(10.5, 14, 'semiBold', colors.accentText),
  serviceName: createTextStyle(12.5, 17, 'semiBold', colors.text),
  unreadableName: createTextStyle(12.5, 17, 'semiBold', colors.danger),
  strong: createTextStyle(9.5, 14, 'semiBold', colors.text),
  secondary: createTextStyle(9.5, 14, 'regular', colors.textMuted),
  caption: createTextStyle(8.5, 12, 'regular', colors.textMuted),
  code: createTextStyle(10.5, 18, 'regular', colors.text),
  usedCode: createTextStyle(10.5, 18, 'regular', colors.controlBorder),
  unreadableCode: createTextStyle(9, 18, 'semiBold', colors.danger),
  codeNumber: createTextStyle(8.5, 18, 'regular', colors.textMuted),
  usedLabel: createTextStyle(7.5, 18, 'semiBold', colors.accentText),
};
