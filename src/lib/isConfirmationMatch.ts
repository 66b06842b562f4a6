import { foldText } from './searchServices';

function normalizeConfirmation(text: string): string {
  return foldText(text).trim().replace(/\s+/g, ' ');
}

/** Keyboards change case, quotes and spacing on their own, so those do not count. */
export function isConfirmationMatch(
  typedText: string,
  expectedText: string,
): boolean {
  return (
    normalizeConfirmation(typedText) === normalizeConfirmation(expectedText)
  );
}
