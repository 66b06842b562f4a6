import { isConfirmationMatch } from '../../src/lib/isConfirmationMatch';

test.each([
  ["Team's Mail", true],
  ['  team’s   mail ', true],
  ["Team's", false],
  ['', false],
])('typing %j for "Team\'s Mail" gives %s', (typedText, expected) => {
  expect(isConfirmationMatch(typedText, "Team's Mail")).toBe(expected);
});
