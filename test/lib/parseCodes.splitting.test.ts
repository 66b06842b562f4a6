import { testParsedValues } from './testParsedValues';

describe('characters', () => {
  testParsedValues([
    [
      'splits at every kind of line break',
      '1357\r2468\r\n9753\u20288642',
      ['1357', '2468', '9753', '8642'],
    ],
    ['removes invisible characters', '\ufeff13\u200b57\u202c', ['1357']],
    ['removes terminal colours', '\x1b[32m13572468\x1b[0m', ['13572468']],
    ['reads a no-break space as a space', '1357\u00a02468', ['1357 2468']],
    ['reads a typographic dash as a hyphen', 'k3m9–p2x7', ['k3m9-p2x7']],
    ['converts full-width characters', 'Ｋ３Ｍ９－１３５７', ['K3M9-1357']],
    ['converts Arabic-Indic digits', '١٣٥٧', ['1357']],
    [
      'keeps the symbols of password-like codes',
      'k3$m(9p!\n*7x,Qw2#',
      ['k3$m(9p!', '*7x,Qw2#'],
    ],
  ]);
});

describe('splitting', () => {
  testParsedValues([
    [
      'joins groups of up to five characters',
      '4821 9034 7712 6501',
      ['4821 9034 7712 6501'],
    ],
    ['separates longer groups', '135724 975386', ['135724', '975386']],
    [
      'splits at punctuation',
      '1357, 2468; 9753 | 8642 / 1122',
      ['1357', '2468', '9753', '8642', '1122'],
    ],
    [
      'splits at a wide gap',
      '1357 2468  9753 8642',
      ['1357 2468', '9753 8642'],
    ],
    ['joins double-spaced groups', '1357  2468', ['1357 2468']],
    ['keeps a spaced dash between lone groups', '1357 - 2468', ['1357 - 2468']],
    [
      'splits at a spaced dash between codes',
      '1357 2468 - 9753 8642',
      ['1357 2468', '9753 8642'],
    ],
    [
      'splits codes of one length at a slash',
      '135724/975386',
      ['135724', '975386'],
    ],
    [
      'joins a code that wraps after a dash',
      'K3M9-P2X7-\nQ8W4-Z6T1',
      ['K3M9-P2X7-Q8W4-Z6T1'],
    ],
    [
      'splits a row that repeats the list pattern',
      '1357 2468\n9753 8642\n1122 3344 5566 7788',
      ['1357 2468', '9753 8642', '1122 3344', '5566 7788'],
    ],
    [
      'joins a row that a tab splits against the list pattern',
      '1357 2468\n9753 8642\n1122\t3344',
      ['1357 2468', '9753 8642', '1122 3344'],
    ],
    [
      'strips bullets',
      '• k3m9p2\n- q8w4z6\na) t1r5y7',
      ['k3m9p2', 'q8w4z6', 't1r5y7'],
    ],
    [
      'strips attached bullets from a list',
      '-k3m9p2\n-q8w4z6',
      ['k3m9p2', 'q8w4z6'],
    ],
    [
      'keeps the leading dash of a single row',
      '-3m9p2\nq8w4z6',
      ['-3m9p2', 'q8w4z6'],
    ],
    [
      'strips quotes and brackets',
      "[“k3m9p2”, 'q8w4z6']",
      ['k3m9p2', 'q8w4z6'],
    ],
    ['strips Markdown emphasis', '**k3m9p2**\n_q8w4z6_', ['k3m9p2', 'q8w4z6']],
    [
      'strips HTML',
      '<li><b>1357</b>&nbsp;2468</li><li>9753 8642</li>',
      ['1357 2468', '9753 8642'],
    ],
    [
      'splits at an escaped line break in JSON',
      '"k3m9p2\\nq8w4z6"',
      ['k3m9p2', 'q8w4z6'],
    ],
    [
      'strips an attached label',
      'CODE_1=K3M9P2\nCODE_2=Q8W4Z6',
      ['K3M9P2', 'Q8W4Z6'],
    ],
    [
      'reads only the code column of a table',
      'owner,code\n88231,k3m9p2x7\n88232,q8w4z6t1',
      ['k3m9p2x7', 'q8w4z6t1'],
    ],
  ]);
});
