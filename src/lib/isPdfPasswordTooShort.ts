import { MIN_PDF_PASSWORD_LENGTH } from './limits';

/** Counts code points, so that an emoji is one character. */
export function isPdfPasswordTooShort(password: string): boolean {
  return Array.from(password).length < MIN_PDF_PASSWORD_LENGTH;
}
