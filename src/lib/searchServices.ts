import type { ServiceSummary } from './service';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose, and punctuation that keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Removes the differences of case, accent and character width. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(
      REPLACED_CHARACTERS,
      (character) => REPLACEMENTS[character] ?? character,
    );
}

/** The name comes first, so that ordering by the result orders by name. */
export function createSearchText({
  name,
  accountLabel,
  notes,
}: Pick<ServiceSummary, 'name' | 'accountLabel' | 'notes'>): string {
  return foldText([name, accountLabel, notes].join('\n'));
}

export function compareServicesByName(
  first: ServiceSummary,
  second: ServiceSummary,
): number {
  if (first.searchText === second.searchText) {
    return first.id < second.id ? -1 : 1;
  }
  return first.searchText < second.searchText ? -1 : 1;
}

/** Keeps the services that contain every word of `query`. */
export function searchServices(
  services: ServiceSummary[],
  query: string,
): ServiceSummary[] {
  const words = foldText(query).match(/\S+/g) ?? [];
  return words.reduce(
    (matches, word) =>
      matches.filter((service) => service.searchText.includes(word)),
    services,
  );
}
