const SYMBOL_INSIDE_CODE = /[A-Za-z\d][!$%^&*#?+]+[A-Za-z\d]/;
const LAYOUT_SYNTAX = /[\s,;|"`]|:\/\/|~~|\*\*|^[([<'].*[)\]>']$|^\d\d?[.)]/;
const WHITESPACE = /\s/;

/**
 * Returns the lengths of the `lines` that are a password-like code, such as `a8$K(q!2`.
 * In a list of those, brackets and commas are characters of the code.
 */
export function findSymbolCodeLengths(lines: string[]): Set<number> {
  return new Set(
    lines
      .filter(
        (line) => SYMBOL_INSIDE_CODE.test(line) && !LAYOUT_SYNTAX.test(line),
      )
      .map((line) => line.length),
  );
}

export function isSymbolCode(line: string, lengths: Set<number>): boolean {
  return lengths.has(line.length) && !WHITESPACE.test(line);
}
