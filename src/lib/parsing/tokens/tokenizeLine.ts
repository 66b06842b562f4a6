import { USED_WORDS } from '../vocabulary';

type TokenKind =
  /** A word, a code or one group of a code. */
  | 'text'
  /** A date, time, URL, phone number or code fence. */
  | 'metadata'
  | 'listNumber'
  /** A ticked box, which precedes its code. */
  | 'checkbox'
  /** A word or symbol for "used", which usually follows its code. */
  | 'usedMarker'
  | 'strikethrough'
  | 'colon'
  /** A bullet, a list letter, a wide gap or a spaced dash, slash or bar. */
  | 'separator'
  | 'punctuation';

export interface Token {
  kind: TokenKind;
  text: string;
  /** Offset in the line. */
  start: number;
}

const BULLETS = '·•‣⁃・\\u2190-\\u27bf\\u2b00-\\u2bff\\ud800-\\uf8ff';
/** Scripts that are written without spaces, so that a code can touch a word. */
const UNSPACED_LETTERS = '\\u0e00-\\u0e7f\\u3040-\\u9fff\\uac00-\\ud7af';
const DELIMITERS = `\\s,;|"\`()[\\]{}<>~…${BULLETS}${UNSPACED_LETTERS}`;
/** Part of a code between two characters, and punctuation at its ends. */
const INNER_PUNCTUATION = ".:'*";
const TOKEN_END = `(?=[${INNER_PUNCTUATION}!]?(?:[${DELIMITERS}]|$))`;

const YEAR = '(?:19|20)\\d\\d';
const DAY = '(?:[12]\\d|3[01]|0?[1-9])';
const MONTH_NAME =
  '(?:jan|ene|gen|f[eé][bv]|m[aä][ryig]|a[pvb]r|ju[nli]|giu|lug|aug|ao[uû]|ago|se[pt]|o[cktu]t|nov|d[eéi][cz])[a-zéû]{0,7}\\.?';
const DATE = [
  `${YEAR}[-/.]${DAY}[-/.]${DAY}(?:T[\\d:.+Z-]{4,24})?`,
  `${DAY}[-/.]${DAY}[-/.]${YEAR}`,
  `${DAY}/${DAY}(?:/\\d\\d)?`,
  `${DAY}\\.[01]?\\d\\.\\d\\d`,
  `${MONTH_NAME} ${DAY}(?:st|nd|rd|th)?,? ${YEAR}`,
  `${DAY}(?:st|nd|rd|th|\\.)?[ -](?:de )?${MONTH_NAME},?[ -](?:de )?${YEAR}`,
].join('|');
const TIME = '[0-2]?\\d:[0-5]\\d(?::[\\d.]{2,9})?(?: ?[ap]m)?(?: GMT| UTC)?';
const TIME_ZONE = '(?:GMT|UTC)[+-][\\d:]{1,5}';
const PHONE_NUMBER =
  '\\+\\d{1,3}[ (-][\\d ()-]{5,16}\\d|\\(\\d{3}\\) \\d{3}-\\d{4}';
const URL = '(?:[a-z]{2,10}://|www\\.)[^\\s"<>,;|]*';

const USED_WORD = `(?:already |bereits |déjà )?(?:${USED_WORDS.join('|')})`;
const USED_PROPERTY = `"?(?:is_?)?${USED_WORD}"? ?[:=] ?"?`;

/** Alternatives in order of precedence. Each is bounded or consumes what it scans, so a line takes linear time. */
const TOKEN_RULES: [TokenKind, string][] = [
  [
    'metadata',
    `(?:${DATE}|${TIME}|${TIME_ZONE}|${PHONE_NUMBER})${TOKEN_END}|${URL}|^\`\`\`[a-z]*$` +
      `|${USED_PROPERTY}(?:false|no|non|nein|null|0)${TOKEN_END}`,
  ],
  [
    'listNumber',
    // The last two forms touch their code, as in `1.22868327`, unlike `12.34.56.78`.
    '[([]\\d{1,2}[)\\]][.:]?|#\\d{1,2}[.:)]?(?!\\S)|\\d{1,3}(?:\\.\\)|\\.-|[.:)])(?!\\S)' +
      '|\\d{1,2}\\)|\\d{1,2}[.:](?=[^\\s.:,;]{3,80}[.:]?(?![^\\s,;]))',
  ],
  ['checkbox', '\\[ ?[x✓✔] ?\\]|\\(x\\)|[☑☒]'],
  [
    'usedMarker',
    `[✓✔✅✗✘❌✖]|${USED_PROPERTY}(?:true|yes|1)${TOKEN_END}` +
      `|[([]${USED_WORD}(?:(?: on|:|,)? (?:${DATE}))?[)\\]]` +
      `|${USED_WORD}${TOKEN_END}(?! (?:to|once|only|when|if)\\b|(?: on)?:? {0,4}(?:_|\\[ ?\\]|☐))`,
  ],
  ['strikethrough', '~~'],
  ['colon', ':|=>?(?= )'],
  [
    'separator',
    `^(?:[a-z]|[ivx]{2,4})[.)](?= )|^o(?=\\t)|[ \\t]{2,}|\\t|\\[ ?\\]|\\( \\)|[,;|${BULLETS}]+|[-*+>#/\\\\_=&]{1,80}(?![^\\s|"])`,
  ],
  [
    'text',
    `[${UNSPACED_LETTERS}]+|[^${DELIMITERS}${INNER_PUNCTUATION}]` +
      `(?:[^${DELIMITERS}]*[^${DELIMITERS}${INNER_PUNCTUATION}])?`,
  ],
  ['punctuation', '\\.+|\\S'],
];
const TOKEN_KINDS = TOKEN_RULES.map(([kind]) => kind);
const TOKEN = new RegExp(
  TOKEN_RULES.map(([, pattern]) => `(${pattern})`).join('|'),
  'gi',
);

/** Splits `line` into tokens. A single space between two tokens yields none. */
export function tokenizeLine(line: string): Token[] {
  const tokens: Token[] = [];
  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(line); match; match = TOKEN.exec(line)) {
    const text = match[0];
    // Exactly one capture group took part in the match, so it equals the match.
    const kind = TOKEN_KINDS[match.indexOf(text, 1) - 1] ?? 'punctuation';
    tokens.push({ kind, text, start: match.index });
  }
  return tokens;
}

export function isUsedMarker({ kind }: Token): boolean {
  return (
    kind === 'checkbox' || kind === 'usedMarker' || kind === 'strikethrough'
  );
}

export function getTokenEnd(token: Token): number {
  return token.start + token.text.length;
}
