import type { VaultExport } from '../lib/vaultExport';
import type { FontLoader } from '../platform/FontLoader';
import { yieldToUi } from './progress';
import { splitIntoChunks } from './splitIntoChunks';
import { loadTypesetter } from './text/loadTypesetter';

const SERVICES_PER_YIELD = 50;

/**
 * Returns the distinct code points of names, account labels and codes that
 * print as a placeholder, in order of first appearance. Notes are not printed.
 */
export async function findUnprintableCharacters(
  vaultExport: VaultExport,
  fontLoader: FontLoader,
): Promise<string[]> {
  const typesetter = await loadTypesetter(fontLoader);
  const characters = new Set<string>();

  for (const services of splitIntoChunks(
    vaultExport.services,
    SERVICES_PER_YIELD,
  )) {
    await yieldToUi();
    services
      .flatMap(({ name, accountLabel, codes }) => [
        typesetter.shapeText(name ?? '', 'semiBold'),
        typesetter.shapeText(accountLabel ?? '', 'regular'),
        ...codes.map((code) => typesetter.shapeCode(code.value ?? '')),
      ])
      .flatMap((glyphs) => glyphs.filter((glyph) => glyph.isPlaceholder))
      .forEach((glyph) => characters.add(glyph.character));
  }
  return [...characters];
}
