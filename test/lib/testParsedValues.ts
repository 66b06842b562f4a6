import { parseCodes } from '../../src/lib/parseCodes';

type ValueCase = [name: string, text: string, expectedValues: string[]];

/** Declares one test per case, which parses `text` in automatic mode. */
export function testParsedValues(cases: ValueCase[]): void {
  test.each(cases)('%s', (_name, text, expectedValues) => {
    expect(parseCodes(text).codes.map(({ value }) => value)).toEqual(
      expectedValues,
    );
  });
}
