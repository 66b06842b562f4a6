/** Returns the group lengths and separators of `value`: `ab12-cd3` gives `4-3`. */
export function getCodePattern(value: string): string {
  return value.replace(/[^ -]+/g, (group) => String(group.length));
}

/** Returns the pattern that at least two and more than half of `patterns` share. */
function findDominantPattern(patterns: string[]): string | null {
  const counts = new Map<string, number>();
  for (const pattern of patterns) {
    const count = (counts.get(pattern) ?? 0) + 1;
    if (count >= 2 && count * 2 > patterns.length) {
      return pattern;
    }
    counts.set(pattern, count);
  }
  return null;
}

/** Returns the indexes of the `values` whose group lengths differ from the dominant pattern, if there is one. */
export function findIrregularIndexes(values: string[]): Set<number> {
  const patterns = values.map((value) =>
    getCodePattern(value).replace(/[ -]+/g, ' '),
  );
  const dominantPattern = findDominantPattern(patterns);
  if (dominantPattern === null) {
    return new Set();
  }
  return new Set(
    patterns.flatMap((pattern, index) =>
      pattern === dominantPattern ? [] : [index],
    ),
  );
}
