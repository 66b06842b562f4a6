// Lowercase words, in the most common interface languages, that surround codes.

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Articles, pronouns and the like, which indicate a sentence. None is in the BIP-39 recovery phrase list. */
export const FUNCTION_WORDS = createWordSet(`
  a an and are as at be by for from has here if in is it its my no not of on
  or our so the them these they to was we with your
  das den der die diese ein für ihr ihre ist mit nicht oder sie sind und von zu
  ces de des du en est et le les ou pour sont un une vos votre
  el es estos la las los o para por su sus tu tus y
  di e em het il os ou seu seus sono tuo uw van
`);

/** Labels, states and button captions. */
export const INTERFACE_WORDS = createWordSet(`
  account active available back backup cancel close code codes continue copied
  copy done download email enter example false finish generate help hide id
  important key keys left mail new next note notes null ok okay old page
  password pin print recovery regenerate remaining reset save secret security
  settings show spare status step this true unused use valid warning yes
  begin end name title url username
  clave codice codici código códigos codigo codigos код коды
`);

/** Words that mark a code as used. */
export const USED_WORDS = [
  ...createWordSet(`
    used spent redeemed consumed
    benutzt verwendet verbraucht utilisé usado utilizado usato utilizzato
    gebruikt использован 使用済み 使用済 已使用 사용됨
  `),
];

/** Matches a label or column header that announces codes. */
export const CODE_LABEL =
  /code|c[oó]di[gc]|(?:\b|_)key|token|phrase|clave|clé|schlüssel|kod|код|コード|码|碼|코드/i;

/** Matches a label whose value looks like a code and is something else. */
export const METADATA_LABEL =
  /(?:(?:^|[ _])(?:id|identifier|example|e\.g|username|secret|serial|version|timestamp)|(?:account|customer|phone|order|serial) (?:number|no)|setup key|^(?:phone|tel|account|user|login|password|created|generated|date))$/i;

export function isKnownWord(text: string): boolean {
  const word = text.toLowerCase();
  return FUNCTION_WORDS.has(word) || INTERFACE_WORDS.has(word);
}
