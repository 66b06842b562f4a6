import type { Page } from 'playwright-core';

export interface Variant {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

const REGULAR = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};
const SMALL = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  fontScale: 1,
};
const LARGE = {
  viewport: { width: 430, height: 932 },
  insets: { top: 59, bottom: 34 },
  fontScale: 1,
};

export const VARIANTS: Record<string, Variant> = {
  light: { ...REGULAR, colorScheme: 'light' },
  dark: { ...LARGE, colorScheme: 'dark' },
  'small-light': { ...SMALL, colorScheme: 'light' },
  'small-dark': { ...SMALL, colorScheme: 'dark' },
  'large-text': { ...SMALL, colorScheme: 'light', fontScale: 2 },
};

/**
 * Imitates the phone's text size setting, which a browser lacks. The caps
 * mirror the `allowFontScaling` and `maxFontSizeMultiplier` props in src/.
 */
export function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    const elements = document.querySelectorAll<HTMLElement>(
      'main :is([dir], span, input, textarea)',
    );
    for (const element of elements) {
      const { style, textContent } = element;
      const isDecorative =
        element.parentElement?.ariaHidden === 'true' ||
        textContent === '•••• ••••';
      const caps = [
        isDecorative ? 1 : scale,
        style.fontFamily.includes('Inter-Medium') ? 1.3 : scale,
        textContent === 'Sparekey' ? 1.2 : scale,
      ];
      for (const property of ['fontSize', 'lineHeight'] as const) {
        if (style[property].endsWith('px')) {
          style[property] = `calc(${style[property]} * var(--font-scale))`;
        }
      }
      style.setProperty('--font-scale', String(Math.min(...caps)));
    }
  }, fontScale);
}
