import { CONTENT_BOTTOM, CONTENT_TOP } from './PageFrame';
import { CARD_GAP } from './printTheme';
import { measureServiceCard } from './serviceCard';
import type { ServiceCard } from './serviceCard';

/** A split card starts on the next page unless this many rows fit on the current one. */
const MIN_ROWS_BEFORE_SPLIT = 3;

interface PositionedCard {
  card: ServiceCard;
  y: number;
}

function countFittingRows(card: ServiceCard, maxHeight: number): number {
  let rowCount = card.rows.length;
  let height = measureServiceCard(card);
  for (const row of [...card.rows].reverse()) {
    if (height <= maxHeight) {
      break;
    }
    height -= row.height;
    rowCount--;
  }
  return rowCount;
}

/** Returns the cards of each page. Only a card that is taller than a page is split. */
export function paginateCards(
  cards: ServiceCard[],
  firstPageTop: number,
): PositionedCard[][] {
  let page: PositionedCard[] = [];
  const pages = [page];
  let y = firstPageTop;

  function startPage(): void {
    page = [];
    pages.push(page);
    y = CONTENT_TOP;
  }

  function appendCard(card: ServiceCard): void {
    page.push({ card, y });
    y += measureServiceCard(card) + CARD_GAP;
  }

  function appendSplitCard(card: ServiceCard): void {
    if (
      countFittingRows(card, CONTENT_BOTTOM - y) < MIN_ROWS_BEFORE_SPLIT &&
      y > CONTENT_TOP
    ) {
      startPage();
    }
    const subtitleLines = [...card.subtitleLines, card.continuedLine];
    let rest = card;
    while (
      rest.rows.length > 1 &&
      y + measureServiceCard(rest) > CONTENT_BOTTOM
    ) {
      const rowCount = Math.max(1, countFittingRows(rest, CONTENT_BOTTOM - y));
      appendCard({ ...rest, rows: rest.rows.slice(0, rowCount) });
      startPage();
      rest = { ...card, subtitleLines, rows: rest.rows.slice(rowCount) };
    }
    appendCard(rest);
  }

  for (const card of cards) {
    const height = measureServiceCard(card);
    if (height > CONTENT_BOTTOM - CONTENT_TOP) {
      appendSplitCard(card);
      continue;
    }
    if (y + height > CONTENT_BOTTOM) {
      startPage();
    }
    appendCard(card);
  }
  return pages;
}
