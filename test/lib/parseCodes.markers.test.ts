import { parseCodes, type SplitMode } from '../../src/lib/parseCodes';

function parseValues(text: string, splitMode: SplitMode): string[] {
  return parseCodes(text, splitMode).codes.map(({ value }) => value);
}

describe('list numbers', () => {
  test.each([
    [
      'reads numbers with punctuation',
      '7. 135724\n8) 975386\n#9 112233',
      [7, 8, 9],
    ],
    [
      'reads two columns in reading order',
      '1. 135724 3. 975386\n2. 112233',
      [1, 3, 2],
    ],
    ['reads attached numbers', '1.135724\n2.975386', [1, 2]],
    ['reads bare numbers in sequence', '1 1357 2468\n2 9753 8642', [1, 2]],
    ['reads a number in a label', 'Code 4: 135724', [4]],
    ['reads a number on the previous line', '4.\n135724', [4]],
    ['reads circled numbers', '①135724\n②975386', [1, 2]],
    ['reads a number column', 'code,no\n135724,5\n975386,6', [5, 6]],
    [
      'ignores numbers copied apart from their codes',
      '1.\n2.\n135724\n975386',
      [null, null],
    ],
  ])('%s', (_name, text, expectedNumbers) => {
    expect(parseCodes(text).codes.map(({ listNumber }) => listNumber)).toEqual(
      expectedNumbers,
    );
  });
});

describe('used markers', () => {
  test.each([
    ['reads a ticked box', '[ ] 135724  [x] 975386', [false, true]],
    ['reads a word after the code', '135724 (used)\n975386', [true, false]],
    ['reads a word before the code', 'USED 135724\n975386', [true, false]],
    [
      'reads a word in another language',
      '135724 benutzt\n975386',
      [true, false],
    ],
    [
      'marks a code that reads as a word',
      'k3m9p2x7, bakelite (used)',
      [false, true],
    ],
    ['reads a typed cross', 'x 135724\n975386', [true, false]],
    ['reads Markdown strikethrough', '~~135724~~ 975386', [true, false]],
    [
      'reads combining strokes',
      '1\u03363\u03365\u03367\u0336\n2468',
      [true, false],
    ],
    ['reads a used column', 'code,used\n135724,yes\n975386,no', [true, false]],
    [
      'reads a JSON property',
      '"code": "135724",\n"used": true\n"code": "975386",\n"used": false',
      [true, false],
    ],
    ['reads a section heading', 'Used:\n135724\nLeft:\n975386', [true, false]],
    ['ignores a negation', '135724 (not used)', [false]],
    ['ignores a blank to fill in', '135724  Used on: ____', [false]],
    [
      'ignores the placeholder of another row',
      '1. ALREADY USED\t2. 135724',
      [false],
    ],
    [
      'ignores a check mark before every code',
      '✔ 135724\n✔ 975386\n✔ 112233',
      [false, false, false],
    ],
  ])('%s', (_name, text, expectedFlags) => {
    expect(parseCodes(text).codes.map(({ isUsed }) => isUsed)).toEqual(
      expectedFlags,
    );
  });
});

describe('split modes', () => {
  test('line mode takes each line whole', () => {
    expect(parseValues('My codes\n135724 975386, 11', 'line')).toEqual([
      'My codes',
      '135724 975386, 11',
    ]);
  });

  test('space mode takes each word', () => {
    expect(parseValues('4821 9034, 7712\nword', 'space')).toEqual([
      '4821',
      '9034',
      '7712',
      'word',
    ]);
  });

  test.each<SplitMode>(['line', 'space'])(
    '%s mode strips numbers, bullets and used markers',
    (splitMode) => {
      expect(
        parseCodes('3. 135724 (used)\n- [ ] 975386', splitMode).codes,
      ).toEqual([
        { value: '135724', listNumber: 3, isUsed: true },
        { value: '975386', listNumber: null, isUsed: false },
      ]);
    },
  );

  test.each<SplitMode>(['line', 'space'])(
    '%s mode keeps the symbols of a code',
    (splitMode) => {
      expect(parseValues('(k3:m9)p2*', splitMode)).toEqual(['(k3:m9)p2*']);
    },
  );
});
