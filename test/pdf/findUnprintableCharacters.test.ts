import type { ExportedService } from '../../src/lib/vaultExport';
import { findUnprintableCharacters } from '../../src/pdf/findUnprintableCharacters';
import {
  createCode,
  createService,
  createVaultExport,
  fontLoader,
} from './exportFixtures';

function findInService(overrides: Partial<ExportedService>): Promise<string[]> {
  return findUnprintableCharacters(
    createVaultExport([createService(overrides)]),
    fontLoader,
  );
}

test('finds nothing in Latin, Greek, Cyrillic and CJK text', async () => {
  const name = 'Łódź Ζωή Почта 楽天カード ｶﾅ 样 臺灣 카카오';

  expect(
    await findInService({ name, accountLabel: name.normalize('NFD') }),
  ).toEqual([]);
});

test('lists each character of the name, account and codes once', async () => {
  const characters = await findInService({
    name: 'Bank 🔑🔑',
    accountLabel: 'ש🔑',
    codes: [createCode({ value: 'abcก' })],
  });

  expect(characters).toEqual(['🔑', 'ש', 'ก']);
});

test('ignores the notes, which are not printed', async () => {
  expect(await findInService({ notes: '🔑' })).toEqual([]);
});

test('ignores formatting characters in a name', async () => {
  expect(await findInService({ name: 'Git\u00adHost\u200e' })).toEqual([]);
});

test('lists invisible characters in a code, where they change its value', async () => {
  const codes = [createCode({ value: 'ab\u200dcd\u00a0ef' })];

  expect(await findInService({ codes })).toEqual(['\u200d', '\u00a0']);
});

test('lists a lone surrogate', async () => {
  expect(await findInService({ name: 'Bank \ud83d' })).toEqual(['\ud83d']);
});
