import type { ParsedCode } from '../../lib/parseCodes';
import type {
  CodeSummary,
  ServiceDetails,
  ServiceSummary,
} from '../../lib/service';
import {
  buildDeleteCode,
  buildDeleteCodesOfService,
  buildInsertCode,
  readCode,
  readCodes,
} from '../../storage/codeRepository';
import { readService } from '../../storage/serviceRepository';
import { buildUpdateSettings } from '../../storage/settingsRepository';
import { runUnlocked } from '../context';
import type { VaultContext } from '../context';
import { finishDraft } from '../draft';
import {
  commitServiceChange,
  createDetailsChange,
} from '../services/serviceChange';
import type { ServiceChange } from '../services/serviceChange';
import type { Session } from '../Session';
import { countCodes, toCodeSummary } from './codeRecords';
import { createCodeRecords } from './newCodes';
import type { CodeBatch } from './newCodes';

export function loadCodes(
  context: VaultContext,
  serviceId: string,
): Promise<CodeSummary[]> {
  return runUnlocked(context, async (session) => {
    const codes = await readCodes(context.platform.database, serviceId);
    return codes.map((code) => toCodeSummary(session, code));
  });
}

/** Commits `change` together with the codes of `batch`. */
async function commitBatch(
  context: VaultContext,
  session: Session,
  { service, statements }: ServiceChange,
  batch: CodeBatch,
): Promise<ServiceSummary> {
  const codes = createCodeRecords(context.platform, session, batch);
  const summary = await commitServiceChange(context, session, {
    service: { ...service, ...countCodes([...batch.savedCodes, ...codes]) },
    statements: [
      ...statements,
      ...codes.map(buildInsertCode),
      buildUpdateSettings({ isExportReminderDue: true }),
    ],
  });
  finishDraft(context);
  return summary;
}

export function addCodes(
  context: VaultContext,
  serviceId: string,
  newCodes: ParsedCode[],
): Promise<ServiceSummary> {
  const { database } = context.platform;
  return runUnlocked(context, async (session) => {
    const service = await readService(database, serviceId);
    const savedCodes = await readCodes(database, serviceId);
    return commitBatch(
      context,
      session,
      { service, statements: [] },
      { serviceId, newCodes, savedCodes },
    );
  });
}

/** `details`, if given, are saved in the same transaction. */
export function replaceCodes(
  context: VaultContext,
  serviceId: string,
  newCodes: ParsedCode[],
  details?: ServiceDetails,
): Promise<ServiceSummary> {
  return runUnlocked(context, async (session) => {
    const service = await readService(context.platform.database, serviceId);
    const change = details
      ? createDetailsChange(session, service, details)
      : { service, statements: [] };
    const statements = [
      ...change.statements,
      buildDeleteCodesOfService(serviceId),
    ];
    return commitBatch(
      context,
      session,
      { ...change, statements },
      { serviceId, newCodes, savedCodes: [] },
    );
  });
}

export function deleteCode(
  context: VaultContext,
  codeId: string,
): Promise<ServiceSummary> {
  const { database } = context.platform;
  return runUnlocked(context, async (session) => {
    const { serviceId } = await readCode(database, codeId);
    const service = await readService(database, serviceId);
    const codes = await readCodes(database, serviceId);
    const keptCodes = codes.filter((code) => code.id !== codeId);
    return commitServiceChange(context, session, {
      service: { ...service, ...countCodes(keptCodes) },
      statements: [buildDeleteCode(codeId)],
    });
  });
}
