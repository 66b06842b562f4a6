import {
  MAX_ACCOUNT_LABEL_LENGTH,
  MAX_LOW_THRESHOLD,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from './limits';
import type { ServiceDetails } from './service';

export type DetailsField = 'name' | 'accountLabel' | 'notes';

export type FieldProblem =
  { type: 'required' } | { type: 'tooLong'; maxLength: number };

export type DetailsProblems = Record<DetailsField, FieldProblem | null>;

function normalizeLine(text: string): string {
  return text
    .replace(/\u200b/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Trims the typed fields, and turns a blank optional one into null. */
export function normalizeDetails(
  input: Record<DetailsField, string> & Pick<ServiceDetails, 'lowThreshold'>,
): ServiceDetails {
  return {
    name: normalizeLine(input.name),
    accountLabel: normalizeLine(input.accountLabel) || null,
    notes: input.notes.trim() || null,
    lowThreshold: input.lowThreshold,
  };
}

function findLengthProblem(
  text: string | null,
  maxLength: number,
): FieldProblem | null {
  return text !== null && text.length > maxLength
    ? { type: 'tooLong', maxLength }
    : null;
}

export function validateDetails(details: ServiceDetails): DetailsProblems {
  return {
    name:
      details.name === ''
        ? { type: 'required' }
        : findLengthProblem(details.name, MAX_NAME_LENGTH),
    accountLabel: findLengthProblem(
      details.accountLabel,
      MAX_ACCOUNT_LABEL_LENGTH,
    ),
    notes: findLengthProblem(details.notes, MAX_NOTES_LENGTH),
  };
}

function isThresholdValid(lowThreshold: number | null): boolean {
  return (
    lowThreshold === null ||
    (Number.isInteger(lowThreshold) &&
      lowThreshold >= 0 &&
      lowThreshold <= MAX_LOW_THRESHOLD)
  );
}

export function areDetailsValid(details: ServiceDetails): boolean {
  return (
    isThresholdValid(details.lowThreshold) &&
    !Object.values(validateDetails(details)).some(Boolean)
  );
}
