const HTML_SIGNATURE = /<\/[a-z]|<br|<li>/i;
const HTML_REPLACEMENTS: [RegExp, string][] = [
  [/<\/?(?:s|del|strike)>/gi, '~~'],
  [/&(?:nbsp|#160|#xa0);/gi, ' '],
  // An inline element can hold one group or a whole code, so its tags become a space.
  [/ ?(?:<\/?(?:span|b|i|em|strong)(?: [^<>\n]*)?> ?)+/gi, ' '],
  [/<[/?!]?[a-z][\w:-]*(?: [^<>\n]*)?\/?>/gi, '\t'],
  [/\t | \t/g, '\t'],
  [/&(?:ndash|#8209|#8211|#45);/g, '-'],
  [/&(?:quot|#34|#39);/g, '"'],
  [/&amp;/g, '&'],
];
const MARKDOWN_EMPHASIS = /(^|\s)__?([^_\n]{4,80})__?(?!\S)/g;
const QUOTED_STRING = /"[^"\n]*"/g;
/** A line break or tab inside a JSON string. */
const ESCAPED_WHITESPACE = /\\[nrt]/g;

/** Replaces HTML or XML tags, Markdown underscores and JSON escapes by separators. Keeps the line count. */
export function removeMarkup(text: string): string {
  const unescapedText = text.replace(QUOTED_STRING, (quotedText) =>
    quotedText.replace(ESCAPED_WHITESPACE, '\t'),
  );
  const plainText = unescapedText.replace(MARKDOWN_EMPHASIS, '$1$2');
  if (!HTML_SIGNATURE.test(text)) {
    return plainText;
  }
  return HTML_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    plainText,
  );
}
