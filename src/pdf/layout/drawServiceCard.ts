import { drawCodeRow } from './drawCodeRow';
import type { PageCanvas } from './PageCanvas';
import {
  CARD_INNER_LEFT,
  CARD_PADDING,
  CARD_RADIUS,
  colors,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  PAGE_MARGIN,
  textStyles,
} from './printTheme';
import {
  measureHeader,
  measureHeaderText,
  measureServiceCard,
  METER_WIDTH,
  NOTICE_GAP,
  SECTION_PADDING,
} from './serviceCard';
import type { ServiceCard } from './serviceCard';

const METER_HEIGHT = 3;
const METER_SEGMENT_GAP = 1.5;
const MAX_METER_SEGMENT_COUNT = 20;
const CARD_INNER_RIGHT = CONTENT_RIGHT - CARD_PADDING;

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

  if (card.totalCount > 0) {
    const middle = y + height / 2;
    canvas.drawRightAlignedText(
      card.countLine,
      CARD_INNER_RIGHT,
      middle - 12,
      textStyles.strong,
    );
    drawMeter(canvas, card, middle + 5.5);
  }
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
