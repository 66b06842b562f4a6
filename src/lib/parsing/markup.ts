const HTML_EVIDENCE = /<\/[a-z]|<br|<li>/i;
const HTML_REPLACEMENTS: [RegExp, string][] = [
  [/<\/?(?:s|del|strike)>/gi, '~~'],
  [/&(?:nbsp|#160|#xa0);/gi, ' '],
  // Inline elements hold either the groups of one code or whole codes, like a space.
  [/ ?(?:<\/?(?:span|b|i|em|strong)(?: [^<>\n]*)?> ?)+/gi, ' '],
  [/<[/?!]?[a-z][\w:-]*(?: [^<>\n]*)?\/?>/gi, '\t'],
  [/\t | \t/g, '\t'],
  [/&(?:ndash|#8209|#8211|#45);/g, '-'],
  [/&(?:quot|#34|#39);/g, '"'],
  [/&amp;/g, '&'],
];
const MARKDOWN_EMPHASIS = /(^|\s)__?([^_\n]{4,80})__?(?!\S)/g;
/** A line break or tab inside a JSON string. */
const QUOTED_STRING = /"[^"\n]*"/g;
const ESCAPED_WHITESPACE = /\\[nrt]/g;

/** Replaces HTML or XML tags, Markdown underscores and JSON escapes by separators. Keeps the line count. */
export function removeMarkup(text: string): string {
  const unescapedText = text.includes('\\')
    ? text.replace(QUOTED_STRING, (quotedText) =>
        quotedText.replace(ESCAPED_WHITESPACE, '\t'),
      )
    : text;
  const plainText = unescapedText.replace(MARKDOWN_EMPHASIS, '$1$2');
  if (!HTML_EVIDENCE.test(text)) {
    return plainText;
  }
  return HTML_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    plainText,
  );
}
