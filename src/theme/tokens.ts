import type { TextStyle } from 'react-native';
import type { FontName } from '../platform/FontLoader';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 8, card: 12, sheet: 20, pill: 999 };
export const CONTROL_HEIGHT = 52;
export const MIN_TARGET_SIZE = 44;
export const MOTION_MS = 200;
export const FLOATING_SHADOW = '0 6px 16px rgba(12, 10, 9, 0.2)';

/** Each weight is its own family, so no style sets `fontWeight`. */
function createFont(
  fontFamily: FontName,
  fontSize: number,
  lineHeight: number,
  letterSpacing?: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const TYPOGRAPHY = {
  hero: createFont('Inter-Bold', 32, 38, -0.8),
  display: createFont('Inter-Bold', 28, 34, -0.6),
  title: createFont('Inter-Bold', 20, 26, -0.3),
  keypad: createFont('Inter-Medium', 28, 34),
  body: createFont('Inter-Regular', 16, 22),
  bodyStrong: createFont('Inter-SemiBold', 16, 22),
  secondary: createFont('Inter-Regular', 14, 20),
  secondaryStrong: createFont('Inter-SemiBold', 14, 20),
  caption: createFont('Inter-SemiBold', 13, 18),
  footnote: createFont('Inter-Regular', 13, 18),
  codeInput: createFont('JetBrainsMono-Medium', 15, 22),
  code: createFont('JetBrainsMono-Medium', 17, 24),
  codeRevealed: createFont('JetBrainsMono-Medium', 22, 28),
};

export type TextVariant = keyof typeof TYPOGRAPHY;
