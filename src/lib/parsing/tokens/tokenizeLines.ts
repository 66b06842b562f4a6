import { resolveListNumbers } from './listNumbers';
import { tokenizeLine } from './tokenizeLine';
import type { Token } from './tokenizeLine';

const LIST_MARKER = /^(?:\d\d?[.:)]|[-*•]) /;
const SYMBOL_INSIDE_CODE = /[A-Za-z\d][!$%^&*#?+]+[A-Za-z\d]/;
const LAYOUT_SYNTAX = /[\s,;|"`]|:\/\/|~~|^\*\*|^[([<'].*[)\]>']$|^\d\d?[.)]/;
const WHITESPACE = /\s/;

/**
 * Returns the tokens of each of `lines`. In a list of password-like codes such as
 * `a8$K(q!2`, brackets and commas are characters of the code, so each row is one token.
 */
export function tokenizeLines(lines: string[]): Token[][] {
  const bodies = lines.map((line) => line.replace(LIST_MARKER, ''));
  const symbolCodeLengths = new Set(
    bodies
      .filter(
        (body) => SYMBOL_INSIDE_CODE.test(body) && !LAYOUT_SYNTAX.test(body),
      )
      .map((body) => body.length),
  );
  const tokenLines = lines.map((line, index): Token[] => {
    const text = bodies[index] ?? '';
    if (!symbolCodeLengths.has(text.length) || WHITESPACE.test(text)) {
      return tokenizeLine(line);
    }
    const start = line.length - text.length;
    return [
      ...tokenizeLine(line.slice(0, start)),
      { kind: 'text', text, start },
    ];
  });
  resolveListNumbers(tokenLines);
  return tokenLines;
}
