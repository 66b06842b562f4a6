import {
  compareServicesByName,
  searchServices,
} from '../../src/lib/searchServices';
import { createSummary } from '../support/vaultSummary';

const SERVICES = [
  createSummary('Café Cloud', { accountLabel: 'admin@example.com' }),
  createSummary('Straße', { notes: "Team's 100% backup" }),
  createSummary('Почта'),
];

test.each([
  ['ignores case and accents', 'CAFE', ['Café Cloud']],
  ['ignores case in Cyrillic', 'ПОЧ', ['Почта']],
  ['ignores character width', 'ｃｌｏｕｄ', ['Café Cloud']],
  ['expands ß', 'strasse', ['Straße']],
  ['matches the account label', 'admin@', ['Café Cloud']],
  ['matches the notes', 'backup', ['Straße']],
  ['accepts a typographic apostrophe', 'team’s', ['Straße']],
  ['matches words in any order and field', 'admin cafe', ['Café Cloud']],
  ['needs every word', 'cafe backup', []],
  ['does not match across two fields', 'cloudadmin', []],
  ['treats % as text', '%', ['Straße']],
  ['treats .* as text', '.*', []],
  ['does not match an absent field as "null"', 'null', []],
  ['keeps all for a blank query', '  ', ['Café Cloud', 'Straße', 'Почта']],
])('search %s', (_, query, expected) => {
  expect(searchServices(SERVICES, query).map(({ name }) => name)).toEqual(
    expected,
  );
});

test.each([
  ['ignores case and accents', ['Zoo', 'école', 'apt'], 'apt,école,Zoo'],
  ['puts a name before its extension', ['Git Host', 'Git'], 'Git,Git Host'],
])('name order %s', (_, names, expected) => {
  const services = names.map((name) => createSummary(name, { notes: 'z' }));

  services.sort(compareServicesByName);

  expect(services.map(({ name }) => name).join()).toBe(expected);
});

test('equal names are ordered by id', () => {
  const services = ['2', '1'].map((id) => createSummary('Mail', { id }));

  services.sort(compareServicesByName);

  expect(services.map(({ id }) => id)).toEqual(['1', '2']);
});
