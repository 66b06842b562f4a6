import { formatUuid, UUID_BYTES } from '../../lib/formatUuid';
import type { CodeCounts, CodeSummary } from '../../lib/service';
import type { DevicePlatform } from '../../platform/DevicePlatform';
import type { CodeRecord } from '../../storage/codeRepository';
import type { ValueLocation } from '../keys/envelope';
import type { Session } from '../Session';

function getCodeLocation(id: string): ValueLocation {
  return `codes/${id}/value`;
}

/** `code.value` is plaintext. */
export function createCodeRecord(
  { clock, crypto }: DevicePlatform,
  session: Session,
  code: Omit<CodeRecord, 'id' | 'createdAt'>,
): CodeRecord {
  const id = formatUuid(crypto.getRandomBytes(UUID_BYTES));
  return {
    id,
    serviceId: code.serviceId,
    value: session.encryptText(getCodeLocation(id), code.value),
    position: code.position,
    listNumber: code.listNumber,
    status: code.status,
    usedAt: code.usedAt,
    createdAt: clock.getEpochMs(),
  };
}

/** Returns null if the code is unreadable. */
export function decryptCode(session: Session, code: CodeRecord): string | null {
  return session.decryptText(getCodeLocation(code.id), code.value);
}

export function isCodeReadable(session: Session, code: CodeRecord): boolean {
  return session.isReadable(getCodeLocation(code.id), code.value);
}

export function getDisplayNumber(code: CodeRecord): number {
  return code.listNumber ?? code.position;
}

export function countCodes(codes: CodeRecord[]): CodeCounts {
  return {
    remainingCount: codes.filter((code) => code.status === 'unused').length,
    totalCount: codes.length,
  };
}

export function toCodeSummary(session: Session, code: CodeRecord): CodeSummary {
  return {
    id: code.id,
    displayNumber: getDisplayNumber(code),
    status: code.status,
    usedAt: code.usedAt,
    isReadable: isCodeReadable(session, code),
    wasMarkedSinceUnlock: session.markedCodeIds.has(code.id),
  };
}
