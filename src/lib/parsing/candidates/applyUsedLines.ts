import type { Token } from '../tokens/tokenizeLine';
import type { Entry } from './readEntries';

/** `(used)` or `"used": true`. A bare `Used` may replace a code instead of describing one. */
const EXPLICIT_MARKER = /[:=([]/;

/** Applies, in place, the used markers that stand on a line without a code: under one code, or as a heading. */
export function applyUsedLines(
  tokenLines: Token[][],
  entryLines: Entry[][],
): void {
  let isInUsedSection = false;
  entryLines.forEach((entries, lineIndex) => {
    const tokens = tokenLines[lineIndex] ?? [];
    const codes = entries.filter(({ kind }) => kind === 'code');
    const marker = tokens[0]?.kind === 'usedMarker' ? tokens[0] : null;
    const isHeading = tokens[tokens.length - 1]?.kind === 'colon';
    if (codes.length > 0) {
      for (const code of codes) {
        code.isUsed ||= isInUsedSection;
      }
    } else if (
      marker &&
      entries.length === 0 &&
      EXPLICIT_MARKER.test(marker.text)
    ) {
      const previousEntry = entryLines[lineIndex - 1]?.at(-1);
      if (previousEntry) {
        previousEntry.isUsed = true;
      }
    } else if (tokens.length > 0) {
      isInUsedSection = marker !== null && isHeading;
    }
  });
}
