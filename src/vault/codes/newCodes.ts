import type { ParsedCode } from '../../lib/parseCodes';
import { sortByListNumber } from '../../lib/sortByListNumber';
import { validateCodes } from '../../lib/validateCodes';
import type { CodeValidation } from '../../lib/validateCodes';
import type { DevicePlatform } from '../../platform/DevicePlatform';
import { readCodes } from '../../storage/codeRepository';
import type { CodeRecord } from '../../storage/codeRepository';
import { runUnlocked } from '../context';
import type { VaultContext } from '../context';
import { InvalidInputError } from '../errors';
import type { Session } from '../Session';
import { createCodeRecord, decryptCode, getDisplayNumber } from './codeRecords';

export interface CodeBatch {
  serviceId: string;
  newCodes: ParsedCode[];
  /** The service's codes that stay. */
  savedCodes: CodeRecord[];
}

function validateBatch(
  session: Session,
  { newCodes, savedCodes }: CodeBatch,
): CodeValidation {
  const readableCodes = savedCodes.flatMap((code) => {
    const value = decryptCode(session, code);
    return value === null
      ? []
      : [{ value, displayNumber: getDisplayNumber(code) }];
  });
  return validateCodes(newCodes, {
    readableCodes,
    totalCount: savedCodes.length,
  });
}

/** Validates `newCodes` against the service's codes, which stay inside the vault. */
export function validateAddedCodes(
  context: VaultContext,
  serviceId: string,
  newCodes: ParsedCode[],
): Promise<CodeValidation> {
  return runUnlocked(context, async (session) => {
    const savedCodes = await readCodes(context.platform.database, serviceId);
    return validateBatch(session, { serviceId, newCodes, savedCodes });
  });
}

/** Validates and encrypts a batch, positioned after the saved codes. */
export function createCodeRecords(
  platform: DevicePlatform,
  session: Session,
  batch: CodeBatch,
): CodeRecord[] {
  const { listProblem } = validateBatch(session, batch);
  if (listProblem) {
    throw new InvalidInputError(`newCodes is invalid: ${listProblem}`);
  }
  const lastPosition = batch.savedCodes.at(-1)?.position ?? 0;
  return sortByListNumber(batch.newCodes).map((code, index) =>
    createCodeRecord(platform, session, {
      serviceId: batch.serviceId,
      value: code.value,
      position: lastPosition + index + 1,
      listNumber: code.listNumber,
      status: code.isUsed ? 'used' : 'unused',
      usedAt: null,
    }),
  );
}
