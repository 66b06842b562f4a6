import type { CodeStatus, ServiceSummary } from '../../lib/service';
import {
  buildUpdateCode,
  readCode,
  readCodes,
} from '../../storage/codeRepository';
import type { CodeRecord } from '../../storage/codeRepository';
import { readService } from '../../storage/serviceRepository';
import { runUnlocked } from '../context';
import type { VaultContext } from '../context';
import { VaultStateError } from '../errors';
import { commitServiceChange } from '../services/serviceChange';
import { toServiceSummary } from '../services/serviceRecords';
import type { Session } from '../Session';
import { isCodeReadable } from './codeRecords';

export interface MarkedCode {
  service: ServiceSummary;
  codeId: string;
}

async function setCodeStatus(
  context: VaultContext,
  session: Session,
  code: CodeRecord,
  status: CodeStatus,
): Promise<ServiceSummary> {
  const { clock, database } = context.platform;
  const service = await readService(database, code.serviceId);
  if (code.status === status) {
    return toServiceSummary(session, service);
  }
  const isUsed = status === 'used';
  const usedAt = isUsed ? clock.getEpochMs() : null;
  const summary = await commitServiceChange(context, session, {
    service: {
      ...service,
      remainingCount: service.remainingCount + (isUsed ? -1 : 1),
    },
    statements: [buildUpdateCode(code.id, { status, usedAt })],
    isCodeMarked: isUsed,
  });
  if (isUsed) {
    session.markedCodeIds.add(code.id);
  } else {
    session.markedCodeIds.delete(code.id);
  }
  return summary;
}

function markCode(
  context: VaultContext,
  codeId: string,
  status: CodeStatus,
): Promise<ServiceSummary> {
  return runUnlocked(context, async (session) => {
    const code = await readCode(context.platform.database, codeId);
    return setCodeStatus(context, session, code, status);
  });
}

export function markCodeUsed(
  context: VaultContext,
  codeId: string,
): Promise<ServiceSummary> {
  return markCode(context, codeId, 'used');
}

export function markCodeUnused(
  context: VaultContext,
  codeId: string,
): Promise<ServiceSummary> {
  return markCode(context, codeId, 'unused');
}

/** Marks the service's first readable unused code. */
export function markNextCodeUsed(
  context: VaultContext,
  serviceId: string,
): Promise<MarkedCode> {
  return runUnlocked(context, async (session) => {
    const codes = await readCodes(context.platform.database, serviceId);
    const nextCode = codes.find(
      (code) => code.status === 'unused' && isCodeReadable(session, code),
    );
    if (!nextCode) {
      throw new VaultStateError(
        `Service ${serviceId} has no readable unused code`,
      );
    }
    const service = await setCodeStatus(context, session, nextCode, 'used');
    return { service, codeId: nextCode.id };
  });
}
