import {
  MAX_CODE_LENGTH,
  MAX_CODES_PER_SERVICE,
  MAX_STORED_CODE_LENGTH,
  MIN_CODE_LENGTH,
} from './limits';
import type { ParsedCode } from './parseCodes';

interface NumberedCode {
  value: string;
  displayNumber: number;
}

export type CodeProblem =
  | { type: 'tooShort' | 'tooLong' }
  | { type: 'duplicate' | 'alreadySaved'; displayNumber: number };

export type CodeListProblem = 'noCodes' | 'tooManyCodes' | 'invalidCodes';

export interface CodeValidation {
  /** One entry per new code. */
  codeProblems: (CodeProblem | null)[];
  listProblem: CodeListProblem | null;
}

/** The codes that a service already holds. `totalCount` includes unreadable ones. */
interface SavedCodes {
  readableCodes: NumberedCode[];
  totalCount: number;
}

function removeSeparators(value: string): string {
  return value.replace(/[\s-]/g, '');
}

export function findCodeLengthProblem(value: string): CodeProblem | null {
  if (value.length < MIN_CODE_LENGTH) {
    return { type: 'tooShort' };
  }
  const isTooLong =
    removeSeparators(value).length > MAX_CODE_LENGTH ||
    value.length > MAX_STORED_CODE_LENGTH;
  return isTooLong ? { type: 'tooLong' } : null;
}

function findListProblem(
  codeProblems: (CodeProblem | null)[],
  savedCount: number,
): CodeListProblem | null {
  if (codeProblems.length === 0) {
    return 'noCodes';
  }
  if (codeProblems.length + savedCount > MAX_CODES_PER_SERVICE) {
    return 'tooManyCodes';
  }
  return codeProblems.some(Boolean) ? 'invalidCodes' : null;
}

export function validateCodes(
  newCodes: ParsedCode[],
  savedCodes: SavedCodes = { readableCodes: [], totalCount: 0 },
): CodeValidation {
  const problemsOnRepeat = new Map<string, CodeProblem>(
    savedCodes.readableCodes.map(({ value, displayNumber }) => [
      removeSeparators(value),
      { type: 'alreadySaved', displayNumber },
    ]),
  );
  const codeProblems = newCodes.map(({ value, listNumber }, index) => {
    const displayNumber = listNumber ?? index + 1;
    const comparisonKey = removeSeparators(value);
    const problem =
      findCodeLengthProblem(value) ??
      problemsOnRepeat.get(comparisonKey) ??
      null;
    if (!problem) {
      problemsOnRepeat.set(comparisonKey, { type: 'duplicate', displayNumber });
    }
    return problem;
  });
  return {
    codeProblems,
    listProblem: findListProblem(codeProblems, savedCodes.totalCount),
  };
}
