interface LocatedText {
  value: string;
  lineIndex: number;
}

/** A table rule or a list number that stands on its own line. */
const LAYOUT_LINE = /^(?:[-=_|+: ]{3,}|\d\d?[.:)])$/;

/** Lists, in reading order, the lines of `text` without `codes` and the `rejectedTexts` of the other lines. */
export function listSkippedLines(
  text: string,
  codes: LocatedText[],
  rejectedTexts: LocatedText[],
): string[] {
  const lines = text.split('\n');
  const hasCode = new Uint8Array(lines.length);
  for (const code of codes) {
    hasCode[code.lineIndex] = 1;
  }
  const fragmentsByLine = new Map<number, string[]>();
  const listedValues = new Set<string>();
  for (const { value, lineIndex } of rejectedTexts) {
    if (hasCode[lineIndex] && !listedValues.has(value)) {
      listedValues.add(value);
      const fragments = fragmentsByLine.get(lineIndex) ?? [];
      fragments.push(value);
      fragmentsByLine.set(lineIndex, fragments);
    }
  }
  return lines.flatMap((line, lineIndex) => {
    if (hasCode[lineIndex]) {
      return fragmentsByLine.get(lineIndex) ?? [];
    }
    const trimmedLine = line.trim();
    return trimmedLine === '' || LAYOUT_LINE.test(trimmedLine)
      ? []
      : trimmedLine;
  });
}
