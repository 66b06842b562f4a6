import {
  classifyText,
  hasDigit,
  isCapitalized,
  isPronounceable,
  isSingleCase,
} from '../classifyText';
import type { TextKind } from '../classifyText';
import { CODE_LABEL, isKnownWord } from '../vocabulary';

/** One code or word of a cell. */
export interface Segment {
  value: string;
  kind: TextKind;
}

/** A single space joins groups of up to five characters and separates longer ones. */
export const MAX_GROUP_LENGTH = 5;
const GROUP = new RegExp(`^[A-Za-z\\d]{1,${MAX_GROUP_LENGTH}}$`);
const HEX_LETTERS = /^[a-f]+$/i;
const INNER_CAPITAL = /[a-z][A-Z]/;
const NUMBER = /^\d+$/;
const LOWERCASE_WORD = /^[a-z]{4,5}$/;

/** `5 rows`, `10 left`. */
const QUANTITY = /^\d\d? [a-z]{4,5}$/;

function joinSegments(groups: Segment[]): Segment {
  const value = groups.map((group) => group.value).join(' ');
  return { value, kind: 'code' };
}

/** Returns whether all `groups` have one length, apart from a shorter last one that is still being typed. */
function hasRegularLengths(groups: Segment[]): boolean {
  const length = groups[0]?.value.length ?? 0;
  return groups.every(({ value }, index) =>
    index === groups.length - 1
      ? value.length <= length
      : value.length === length,
  );
}

/** Returns a predicate for whether a letters-only group belongs to the code that `codeGroups` are part of. */
function createGroupPredicate(
  codeGroups: Segment[],
  isWholeCell: boolean,
): (value: string) => boolean {
  const codeText = codeGroups.map((group) => group.value).join('');
  const groupLengths = new Set(codeGroups.map((group) => group.value.length));
  const isNumeric = NUMBER.test(codeText);
  const isMixedCase = !isSingleCase(codeText);
  const isUppercase = !isNumeric && codeText === codeText.toUpperCase();
  return (value) => {
    // A random group such as `DAS` can be a known word.
    const fitsGroups =
      isWholeCell && !isNumeric && groupLengths.has(value.length);
    if (
      isKnownWord(value) &&
      (!fitsGroups || isCapitalized(value) || CODE_LABEL.test(value))
    ) {
      return false;
    }
    if (!isWholeCell && !groupLengths.has(value.length)) {
      return false;
    }
    if (
      HEX_LETTERS.test(value) ||
      !isPronounceable(value) ||
      INNER_CAPITAL.test(value)
    ) {
      return true;
    }

    if (isCapitalized(value)) {
      return !isNumeric && !isUppercase && groupLengths.has(value.length);
    }
    if (value === value.toUpperCase()) {
      return isNumeric || isUppercase || isMixedCase;
    }
    if (isNumeric) {
      return (
        isWholeCell && (codeGroups.length === 1 || !LOWERCASE_WORD.test(value))
      );
    }
    return !isUppercase;
  };
}

/** Joins the groups of a `run` of short tokens that form codes, and leaves the words between them apart. */
function joinRun(run: Segment[], isWholeCell: boolean): Segment[] {
  const codeGroups = run.filter((group) => group.kind === 'code');
  if (run.length < 2 || codeGroups.length === 0) {
    return run;
  }
  const isCodeGroup = createGroupPredicate(codeGroups, isWholeCell);
  const segments: Segment[] = [];
  let groups: Segment[] = [];
  const flushGroups = (): void => {
    if (groups.some((group) => group.kind === 'code')) {
      segments.push(joinSegments(groups));
    } else {
      segments.push(...groups);
    }
    groups = [];
  };
  const isRegular = isWholeCell && hasRegularLengths(run);
  run.forEach((group, index) => {
    // In a regular run only the first and last token can be a label or a note.
    const isInterior = isRegular && index > 0 && index < run.length - 1;
    const isIncomplete =
      isRegular && group.value.length < (run[0]?.value.length ?? 0);
    if (
      hasDigit(group.value) ||
      group.kind === 'code' ||
      isInterior ||
      (isIncomplete && groups.length > 0) ||
      isCodeGroup(group.value)
    ) {
      groups.push(group);
    } else {
      flushGroups();
      segments.push(group);
    }
  });
  flushGroups();
  return segments;
}

/** Joins `groups` of letters only, such as `gsvr gfyj`. Returns null if they read as separate words. */
function joinLetterGroups(groups: Segment[]): Segment | null {
  const value = groups.map((group) => group.value).join(' ');
  const knownCount = groups.filter(
    (group) => group.value.length > 3 && isKnownWord(group.value),
  ).length;
  if (!hasRegularLengths(groups) || knownCount * 3 > groups.length) {
    return null;
  }
  // One unpronounceable group of three letters can be an acronym.
  const randomLetterCount = groups
    .filter((group) => !isPronounceable(group.value))
    .reduce((count, group) => count + group.value.length, 0);
  if (randomLetterCount > 3) {
    return { value, kind: 'code' };
  }
  const isSentence =
    randomLetterCount === 0 &&
    groups.filter((group) => isKnownWord(group.value)).length > 1;
  return isSingleCase(value) && !isSentence ? { value, kind: 'word' } : null;
}

/** Classifies the space-separated `texts` of one cell and joins those that are groups of one code. */
export function joinGroups(texts: string[]): Segment[] {
  const tokens = texts.map((value) => ({ value, kind: classifyText(value) }));
  if (QUANTITY.test(texts.join(' ')) && isPronounceable(texts[1] ?? '')) {
    return tokens;
  }
  if (texts.every((text) => GROUP.test(text))) {
    if (tokens.some((token) => token.kind === 'code')) {
      return joinRun(tokens, true);
    }
    const segment = joinLetterGroups(tokens);
    return segment ? [segment] : tokens;
  }
  const segments: Segment[] = [];
  let run: Segment[] = [];
  for (const token of tokens) {
    if (GROUP.test(token.value)) {
      run.push(token);
    } else {
      segments.push(...joinRun(run, false), token);
      run = [];
    }
  }
  return segments.concat(joinRun(run, false));
}
