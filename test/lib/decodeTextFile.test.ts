import { decodeTextFile } from '../../src/lib/decodeTextFile';

function encodeLatin1(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

test.each([
  ['UTF-8', 'caf\xc3\xa9'],
  ['UTF-8 with a byte order mark', '\xef\xbb\xbfcaf\xc3\xa9'],
  ['UTF-16LE with a byte order mark', '\xff\xfec\0a\0f\0\xe9\0'],
  ['UTF-16BE with a byte order mark', '\xfe\xff\0c\0a\0f\0\xe9'],
])('decodes %s', (_name, bytes) => {
  expect(decodeTextFile(encodeLatin1(bytes))).toEqual({
    status: 'success',
    text: 'café',
  });
});

test.each([
  ['a PDF file of printable characters', '%PDF-1.4\n1 0 obj\n'],
  ['an RTF file', '{\\rtf1\\ansi 4821 9034}'],
  ['a PNG image', '\x89PNG\r\n\x1a\n\0\0\0\rIHDR'],
  ['a JPEG image', '\xff\xd8\xff\xe0\0\x10JFIF'],
  ['an SVG image', '<?xml version="1.0"?>\n<svg width="10"></svg>'],
  ['a zip archive', 'PK\x03\x04\x14\0'],
])('reports %s as binary', (_name, bytes) => {
  expect(decodeTextFile(encodeLatin1(bytes))).toEqual({ status: 'binary' });
});

test('reports invalid UTF-8 as undecodable', () => {
  expect(decodeTextFile(encodeLatin1('caf\xe9 4821'))).toEqual({
    status: 'undecodable',
  });
});

test.each([
  ['no bytes', ''],
  ['a byte order mark alone', '\xef\xbb\xbf'],
  ['whitespace', ' \r\n'],
])('reports %s as empty', (_name, bytes) => {
  expect(decodeTextFile(encodeLatin1(bytes))).toEqual({ status: 'empty' });
});
