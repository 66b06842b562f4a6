import type { ExportedService } from '../../lib/vaultExport';
import type { PdfLabels } from '../PdfLabels';
import { hasPlaceholder } from '../text/loadTypesetter';
import type { Typesetter } from '../text/loadTypesetter';
import type { Glyph } from '../text/PdfFont';
import { wrapText } from '../text/wrapping';
import { layOutCodeRows } from './codeGrid';
import type { CodeRow } from './codeGrid';
import { CARD_INNER_WIDTH, textStyles } from './printTheme';
import type { TextStyle } from './printTheme';

export const SECTION_PADDING = 8;
export const NOTICE_GAP = 4;
export const METER_WIDTH = 84;
const NAME_WIDTH = CARD_INNER_WIDTH - METER_WIDTH - 16;
const MIN_HEADER_TEXT_HEIGHT = 24;

export interface ServiceCard {
  nameLines: Glyph[][];
  nameStyle: TextStyle;
  subtitleLines: Glyph[][];
  /** Added to `subtitleLines` on the later pages of a split card. */
  continuedLine: Glyph[];
  countLine: Glyph[];
  /** Excludes unreadable codes, since they are not printed. */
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
    (code) => code.status === 'unused' && code.value !== null,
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

export function measureHeaderText({
  nameLines,
  nameStyle,
  subtitleLines,
}: ServiceCard): number {
  return (
    nameLines.length * nameStyle.lineHeight +
    subtitleLines.length * textStyles.secondary.lineHeight
  );
}

export function measureHeader(card: ServiceCard): number {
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
