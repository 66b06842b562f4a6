import { parseCodes } from '../../src/lib/parseCodes';
import { testParsedValues } from './testParsedValues';

describe('text around codes', () => {
  testParsedValues([
    [
      'skips headings and buttons',
      'Dropbox\nk3m9p2x7\nq8w4z6t1\nr5y7u3i9\nDownload',
      ['k3m9p2x7', 'q8w4z6t1', 'r5y7u3i9'],
    ],
    [
      'skips dates and times',
      '13572468\n2026-03-14\nMarch 14, 2026\n18:05',
      ['13572468'],
    ],
    [
      'skips addresses',
      'user7@example.org\nhttps://example.org/2fa\n+44 20 7946 0000\n13572468',
      ['13572468'],
    ],
    [
      'skips a value labelled as something else',
      'Account ID: 11223344\n13572468\n97538642',
      ['13572468', '97538642'],
    ],
    [
      'skips a value headed as something else',
      'Identifier:\n1122-3344\nKey:\n135724-975386',
      ['135724-975386'],
    ],
    [
      'skips an example in a sentence',
      'Type it as 0000 0000 in the box.\n\n1357 2468',
      ['1357 2468'],
    ],
    [
      'skips a value that repeats on every row',
      'usr77,135724\nusr77,975386\nusr77,112233',
      ['135724', '975386', '112233'],
    ],
    [
      'finds a code in a sentence',
      'Your key is K3M9 PLUX Q8W4 so keep it.',
      ['K3M9 PLUX Q8W4'],
    ],
    [
      'finds a code in a script without spaces',
      '恢复代码是K3M9P2X7请保管',
      ['K3M9P2X7'],
    ],
    ['separates a name from short groups', 'Gmail 1357 2468', ['1357 2468']],
    [
      'separates a note by the list pattern',
      'k3m9 p2x7\nq8w4 z6t1 work\nr5y7 u3i9',
      ['k3m9 p2x7', 'q8w4 z6t1', 'r5y7 u3i9'],
    ],
    ['finds nothing in prose', 'Print this page before 2030, please.', []],
    [
      'finds a list after a long page',
      `${'Keep all 10 of them in a drawer.\n'.repeat(400)}1357 2468`,
      ['1357 2468'],
    ],
  ]);
});

describe('entries that are kept', () => {
  testParsedValues([
    ['keeps a duplicate', '135724\n135724', ['135724', '135724']],
    [
      'keeps a row of another pattern',
      'My codes:\n135724\n975386\n11-22',
      ['135724', '975386', '11-22'],
    ],
    ['keeps a too-short entry alone', 'abc', ['abc']],
    [
      'keeps a too-short entry in a list',
      'My codes:\n135724\n975386\nabc',
      ['135724', '975386', 'abc'],
    ],
    [
      'keeps a too-long entry',
      `135724\n${'z'.repeat(70)}`,
      ['135724', 'z'.repeat(70)],
    ],
    [
      'keeps a typed list whole',
      'apple\nBanana\n135724',
      ['apple', 'Banana', '135724'],
    ],
    [
      'keeps a code that reads as a word',
      'My codes:\nk3m9p2x7\nq8w4z6t1\nbakelite',
      ['k3m9p2x7', 'q8w4z6t1', 'bakelite'],
    ],
    [
      'keeps a code that reads as a date',
      '7351-88-42\n2011-10-12\n9046-57-63',
      ['7351-88-42', '2011-10-12', '9046-57-63'],
    ],
    [
      'keeps a phrase as one code',
      'Write this down:\nmarble fox window tiger',
      ['marble fox window tiger'],
    ],
    [
      'keeps rows of capitalised words',
      'Red Marble Fox\nOld Tiger Lamp\nWet Window Box',
      ['Red Marble Fox', 'Old Tiger Lamp', 'Wet Window Box'],
    ],
    [
      'keeps a list of names with numbers',
      'My codes:\nTiger44\nMarble17\nWindow93',
      ['Tiger44', 'Marble17', 'Window93'],
    ],
    [
      'keeps a two-digit first group',
      '47 1357 2468\n12 9753 8642',
      ['47 1357 2468', '12 9753 8642'],
    ],
    ['keeps a group that is a word', 'K3M P2X THE', ['K3M P2X THE']],
    ['keeps a group that is a time zone', 'K3M P2X GMT', ['K3M P2X GMT']],
    [
      'keeps the last group before a full stop',
      '13 57 24 68.',
      ['13 57 24 68'],
    ],
  ]);

  test.each(['k', 'k3', 'k3m9', 'k3m9 p', 'k3m9 p2x7'])(
    'shows %j while it is being typed',
    (text) => {
      expect(parseCodes(text).codes).toEqual([
        { value: text, listNumber: null, isUsed: false },
      ]);
    },
  );

  test('returns every entry of a list far beyond the limit', () => {
    expect(parseCodes('1. 1357 2468\n'.repeat(1500)).codes).toHaveLength(1500);
  });
});

describe('skipped lines', () => {
  test.each([
    [
      'lists lines without a code',
      ' My codes: \n\n135724\nPrint',
      ['My codes:', 'Print'],
    ],
    ['omits table rules and list numbers', '|---|\n1.\n135724', []],
    [
      'lists code-like text left out of a row',
      '135724 (see K3M9P2X7Q8)\n975386',
      ['see', 'K3M9P2X7Q8'],
    ],
    [
      'lists another column of a table',
      'owner,code\n88231,k3m9p2x7',
      ['owner,code', '88231'],
    ],
    ['omits a note of plain words', '135724 (in the safe)\n975386', []],
  ])('%s', (_name, text, expectedLines) => {
    expect(parseCodes(text).skippedLines).toEqual(expectedLines);
  });
});
