import type { ExportedService } from '../../lib/vaultExport';
import type { PdfLabels } from '../PdfLabels';
import { hasPlaceholder } from '../text/loadTypesetter';
import type { Typesetter } from '../text/loadTypesetter';
import type { Glyph } from '../text/PdfFont';
import { wrapText } from '../text/wrapping';
import { drawCodeRow, layOutCodeRows } from './codeGrid';
import type { CodeRow } from './codeGrid';
import type { PageCanvas } from './PageCanvas';
import {
  CARD_INNER_LEFT,
  CARD_INNER_WIDTH,
  CARD_PADDING,
  CARD_RADIUS,
  colors,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  PAGE_MARGIN,
  textStyles,
} from './printTheme';
import type { TextStyle } from './printTheme';

const SECTION_PADDING = 8;
const NOTICE_GAP = 4;
const METER_WIDTH = 84;
const METER_HEIGHT = 3;
const METER_SEGMENT_GAP = 1.5;
const MAX_METER_SEGMENT_COUNT = 20;
const CARD_INNER_RIGHT = CONTENT_RIGHT - CARD_PADDING;
const NAME_WIDTH = CARD_INNER_WIDTH - METER_WIDTH - 16;
const MIN_HEADER_TEXT_HEIGHT = 24;

export interface ServiceCard {
  nameLines: Glyph[][];
  nameStyle: TextStyle;
  subtitleLines: Glyph[][];
  /** Added to `subtitleLines` on the later pages of a split card. */
  continuedLine: Glyph[];
  countLine: Glyph[];
  unusedCount: number;
  totalCount: number;
  rows: CodeRow[];
  noticeLines: Glyph[][];
}

function listNotices(
  service: ExportedService,
  headerLines: Glyph[][],
  rows: CodeRow[],
  labels: PdfLabels,
): string[] {
  const cells = rows.flatMap((row) => row.cells);
  const lines = [...headerLines, ...cells.flatMap((cell) => cell.lines)];
  return [
    cells.length === 0 && labels.noCodesNotice,
    service.hasUnreadableDetails && labels.unreadableDetailsNotice,
    cells.some((cell) => cell.lines.length > 1) && labels.wrappedCodeNotice,
    lines.some(hasPlaceholder) && labels.placeholderNotice,
  ].filter((notice) => notice !== false);
}

export function layOutServiceCard(
  service: ExportedService,
  typesetter: Typesetter,
  labels: PdfLabels,
): ServiceCard {
  function layOutText(
    text: string,
    style: TextStyle,
    maxWidth: number,
  ): Glyph[][] {
    return wrapText(
      typesetter.shapeText(text, style.weight),
      style.size,
      maxWidth,
    );
  }

  const nameStyle =
    service.name === null ? textStyles.unreadableName : textStyles.serviceName;
  const nameLines = layOutText(
    service.name ?? labels.unreadableName,
    nameStyle,
    NAME_WIDTH,
  );
  const subtitleLines = layOutText(
    service.accountLabel ?? '',
    textStyles.secondary,
    NAME_WIDTH,
  );
  const rows = layOutCodeRows(service.codes, typesetter, labels);
  const notices = listNotices(
    service,
    [...nameLines, ...subtitleLines],
    rows,
    labels,
  );
  const unusedCount = service.codes.filter(
    (code) => code.status === 'unused',
  ).length;
  const totalCount = service.codes.length;

  return {
    nameLines,
    nameStyle,
    subtitleLines,
    continuedLine: typesetter.shapeText(
      labels.continued,
      textStyles.secondary.weight,
    ),
    countLine: typesetter.shapeText(
      labels.formatUnusedCount(unusedCount, totalCount),
      textStyles.strong.weight,
    ),
    unusedCount,
    totalCount,
    rows,
    noticeLines: notices.flatMap((notice) =>
      layOutText(notice, textStyles.caption, CARD_INNER_WIDTH),
    ),
  };
}

function measureHeaderText({
  nameLines,
  nameStyle,
  subtitleLines,
}: ServiceCard): number {
  return (
    nameLines.length * nameStyle.lineHeight +
    subtitleLines.length * textStyles.secondary.lineHeight
  );
}

function measureHeader(card: ServiceCard): number {
  return (
    Math.max(MIN_HEADER_TEXT_HEIGHT, measureHeaderText(card)) +
    2 * SECTION_PADDING
  );
}

export function measureServiceCard(card: ServiceCard): number {
  const rowsHeight = card.rows.reduce((sum, row) => sum + row.height, 0);
  const noticesHeight =
    card.noticeLines.length > 0
      ? card.noticeLines.length * textStyles.caption.lineHeight + 2 * NOTICE_GAP
      : 0;
  return measureHeader(card) + rowsHeight + noticesHeight + 2 * SECTION_PADDING;
}

function drawMeter(
  canvas: PageCanvas,
  { unusedCount, totalCount }: ServiceCard,
  y: number,
): void {
  const track = {
    x: CARD_INNER_RIGHT - METER_WIDTH,
    y,
    width: METER_WIDTH,
    height: METER_HEIGHT,
  };
  if (totalCount > MAX_METER_SEGMENT_COUNT) {
    canvas.fillRectangle(track, colors.border);
    if (unusedCount > 0) {
      canvas.fillRectangle(
        { ...track, width: (METER_WIDTH * unusedCount) / totalCount },
        colors.meter,
      );
    }
    return;
  }
  const pitch = (METER_WIDTH + METER_SEGMENT_GAP) / totalCount;
  for (let index = 0; index < totalCount; index++) {
    canvas.fillRectangle(
      {
        x: track.x + index * pitch,
        y,
        width: pitch - METER_SEGMENT_GAP,
        height: METER_HEIGHT,
      },
      index < unusedCount ? colors.meter : colors.border,
    );
  }
}

function drawHeader(canvas: PageCanvas, card: ServiceCard, y: number): void {
  const height = measureHeader(card);
  const band = { x: PAGE_MARGIN, y, width: CONTENT_WIDTH, height };
  // The second rectangle squares the lower corners of the first.
  canvas.fillRectangle({ ...band, radius: CARD_RADIUS }, colors.surfaceMuted);
  canvas.fillRectangle(
    { ...band, y: y + CARD_RADIUS, height: height - CARD_RADIUS },
    colors.surfaceMuted,
  );

  const nameTop = y + (height - measureHeaderText(card)) / 2;
  const subtitleTop = canvas.drawTextLines(
    card.nameLines,
    CARD_INNER_LEFT,
    nameTop,
    card.nameStyle,
  );
  canvas.drawTextLines(
    card.subtitleLines,
    CARD_INNER_LEFT,
    subtitleTop,
    textStyles.secondary,
  );

  const middle = y + height / 2;
  canvas.drawRightAlignedText(
    card.countLine,
    CARD_INNER_RIGHT,
    middle - 12,
    textStyles.strong,
  );
  drawMeter(canvas, card, middle + 5.5);
}

export function drawServiceCard(
  canvas: PageCanvas,
  card: ServiceCard,
  y: number,
): void {
  drawHeader(canvas, card, y);

  let rowTop = y + measureHeader(card) + SECTION_PADDING;
  for (const row of card.rows) {
    drawCodeRow(canvas, row, rowTop);
    rowTop += row.height;
  }
  canvas.drawTextLines(
    card.noticeLines,
    CARD_INNER_LEFT,
    rowTop + NOTICE_GAP,
    textStyles.caption,
  );

  canvas.strokeRectangle(
    {
      x: PAGE_MARGIN,
      y,
      width: CONTENT_WIDTH,
      height: measureServiceCard(card),
      radius: CARD_RADIUS,
    },
    colors.border,
    0.75,
  );
}
