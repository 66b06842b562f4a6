import { tokenizeLine, type Token } from './tokenize';

const LIST_MARKER = /^(?:\d\d?[.:)]|[-*•]) /;
const SYMBOL_INSIDE_CODE = /[A-Za-z\d][!$%^&*#?+]+[A-Za-z\d]/;
const LAYOUT_SYNTAX = /[\s,;|"`]|:\/\/|~~|^\*\*|^[([<'].*[)\]>']$|^\d\d?[.)]/;
const WHITESPACE = /\s/;

/**
 * Tokenizes `lines`, except the rows of a list of password-like codes such as `a8$K(q!2`.
 * In those, brackets and commas are characters of the code.
 */
export function tokenizeLines(lines: string[]): Token[][] {
  const bodies = lines.map((line) => line.replace(LIST_MARKER, ''));
  const codeLengths = new Set(
    bodies
      .filter(
        (body) => SYMBOL_INSIDE_CODE.test(body) && !LAYOUT_SYNTAX.test(body),
      )
      .map((body) => body.length),
  );
  return lines.map((line, index) => {
    const text = bodies[index] ?? '';
    if (!codeLengths.has(text.length) || WHITESPACE.test(text)) {
      return tokenizeLine(line);
    }
    const start = line.length - text.length;
    return [
      ...tokenizeLine(line.slice(0, start)),
      { kind: 'text', text, start },
    ];
  });
}
