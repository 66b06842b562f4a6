import { summarizeExport } from '../../lib/summarizeExport';
import type { VaultExport } from '../../lib/vaultExport';
import type { PdfLabels } from '../PdfLabels';
import { hasPlaceholder } from '../text/loadTypesetter';
import type { Typesetter } from '../text/loadTypesetter';
import type { Glyph } from '../text/PdfFont';
import { measureGlyphs, wrapText } from '../text/wrapping';
import { drawMark } from './drawMark';
import type { PageCanvas } from './PageCanvas';
import {
  CARD_INNER_LEFT,
  CARD_INNER_WIDTH,
  CARD_RADIUS,
  colors,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  PAGE_HEIGHT,
  PAGE_MARGIN,
  textStyles,
} from './printTheme';
import type { TextStyle } from './printTheme';

const SECTION_GAP = 18;
const TITLE_MARK_SIZE = 40;
const HEADER_MARK_SIZE = 16;
const WARNING_TOP = PAGE_MARGIN + TITLE_MARK_SIZE + SECTION_GAP;
const WARNING_PADDING = 10;
const FOOTER_TOP = PAGE_HEIGHT - PAGE_MARGIN - 4;

/** The vertical range for cards. The first page starts at `firstPageTop` instead. */
export const CONTENT_TOP = PAGE_MARGIN + HEADER_MARK_SIZE + 14;
export const CONTENT_BOTTOM = FOOTER_TOP - 12;

/** The local date in ISO 8601 form. */
function formatIsoDate(timestamp: number): string {
  const date = new Date(timestamp);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Draws the parts of a page outside the cards: the title block, running header and footer. */
export class PageFrame {
  readonly firstPageTop: number;
  private readonly warningLines: Glyph[][];
  private readonly warningHeight: number;
  private readonly exportDate: string;
  private readonly summary: string;

  constructor(
    vaultExport: VaultExport,
    private readonly typesetter: Typesetter,
    private readonly labels: PdfLabels,
  ) {
    const { secondary, strong } = textStyles;
    this.warningLines = wrapText(
      this.shapeText(labels.warningBody, secondary),
      secondary.size,
      CARD_INNER_WIDTH,
    );
    this.warningHeight =
      strong.lineHeight +
      this.warningLines.length * secondary.lineHeight +
      2 * WARNING_PADDING;
    this.firstPageTop = WARNING_TOP + this.warningHeight + SECTION_GAP;

    const { exportedAt } = vaultExport;
    // The device locale can use a script that the fonts lack, such as Arabic or Thai.
    const localeDate = labels.formatDate(exportedAt);
    this.exportDate = labels.formatExportDate(
      hasPlaceholder(this.shapeText(localeDate, strong))
        ? formatIsoDate(exportedAt)
        : localeDate,
    );

    const { serviceCount, unusedCodeCount } = summarizeExport(vaultExport);
    this.summary = labels.formatSummary(serviceCount, unusedCodeCount);
  }

  drawHeader(canvas: PageCanvas, pageNumber: number): void {
    if (pageNumber === 1) {
      this.drawTitle(canvas);
      this.drawWarning(canvas);
    } else {
      this.drawRunningHeader(canvas);
    }
  }

  drawFooter(canvas: PageCanvas, pageNumber: number, pageCount: number): void {
    const { caption } = textStyles;
    this.drawLabel(
      canvas,
      this.labels.footer,
      PAGE_MARGIN,
      FOOTER_TOP,
      caption,
    );
    this.drawRightAlignedLabel(
      canvas,
      this.labels.formatPageNumber(pageNumber, pageCount),
      FOOTER_TOP,
      caption,
    );
  }

  private drawTitle(canvas: PageCanvas): void {
    const { brand, secondary, strong, title } = textStyles;
    const left = PAGE_MARGIN + TITLE_MARK_SIZE + 12;
    drawMark(canvas, PAGE_MARGIN, PAGE_MARGIN, TITLE_MARK_SIZE);
    this.drawLabel(canvas, this.labels.appName, left, PAGE_MARGIN, brand);
    this.drawLabel(
      canvas,
      this.labels.title,
      left,
      PAGE_MARGIN + brand.lineHeight,
      title,
    );
    this.drawRightAlignedLabel(
      canvas,
      this.exportDate,
      PAGE_MARGIN + 10,
      strong,
    );
    this.drawRightAlignedLabel(
      canvas,
      this.summary,
      PAGE_MARGIN + 10 + strong.lineHeight,
      secondary,
    );
  }

  private drawWarning(canvas: PageCanvas): void {
    const { secondary, strong } = textStyles;
    const box = {
      x: PAGE_MARGIN,
      y: WARNING_TOP,
      width: CONTENT_WIDTH,
      height: this.warningHeight,
      radius: CARD_RADIUS,
    };
    const textTop = WARNING_TOP + WARNING_PADDING;
    canvas.fillRectangle(box, colors.accentSurface);
    canvas.strokeRectangle(box, colors.accent, 0.75);
    this.drawLabel(canvas, this.labels.warningTitle, CARD_INNER_LEFT, textTop, {
      ...strong,
      color: colors.accentText,
    });
    canvas.drawTextLines(
      this.warningLines,
      CARD_INNER_LEFT,
      textTop + strong.lineHeight,
      secondary,
    );
  }

  private drawRunningHeader(canvas: PageCanvas): void {
    const { secondary, strong } = textStyles;
    const left = PAGE_MARGIN + HEADER_MARK_SIZE + 7;
    const textTop = PAGE_MARGIN + (HEADER_MARK_SIZE - strong.lineHeight) / 2;
    const appName = this.shapeText(this.labels.appName, strong);
    drawMark(canvas, PAGE_MARGIN, PAGE_MARGIN, HEADER_MARK_SIZE);
    canvas.drawText(appName, left, textTop, strong);
    this.drawLabel(
      canvas,
      this.labels.title,
      left + measureGlyphs(appName, strong.size) + 6,
      textTop,
      secondary,
    );
    this.drawRightAlignedLabel(canvas, this.exportDate, textTop, secondary);
  }

  private drawLabel(
    canvas: PageCanvas,
    text: string,
    x: number,
    y: number,
    style: TextStyle,
  ): void {
    canvas.drawText(this.shapeText(text, style), x, y, style);
  }

  private drawRightAlignedLabel(
    canvas: PageCanvas,
    text: string,
    y: number,
    style: TextStyle,
  ): void {
    canvas.drawRightAlignedText(
      this.shapeText(text, style),
      CONTENT_RIGHT,
      y,
      style,
    );
  }

  private shapeText(text: string, style: TextStyle): Glyph[] {
    return this.typesetter.shapeText(text, style.weight);
  }
}
