import { MAX_SERVICE_COUNT } from '../../lib/limits';
import type { ParsedCode } from '../../lib/parseCodes';
import type { ServiceDetails, ServiceSummary } from '../../lib/service';
import { buildInsertCode } from '../../storage/codeRepository';
import {
  buildDeleteService,
  buildInsertService,
  countServices,
  readService,
  readServices,
} from '../../storage/serviceRepository';
import { buildUpdateSettings } from '../../storage/settingsRepository';
import { countCodes } from '../codes/codeRecords';
import { createCodeRecords } from '../codes/newCodes';
import { runUnlocked } from '../context';
import type { VaultContext } from '../context';
import { discardDraft, finishDraft } from '../draft';
import { VaultStateError } from '../errors';
import { requestAlertPermission } from '../settings';
import { commitServiceChange, createDetailsChange } from './serviceChange';
import { createServiceRecord, toServiceSummary } from './serviceRecords';

export function loadServices(context: VaultContext): Promise<ServiceSummary[]> {
  return runUnlocked(context, async (session) => {
    const records = await readServices(context.platform.database);
    return records.map((record) => toServiceSummary(session, record));
  });
}

export function addService(
  context: VaultContext,
  details: ServiceDetails,
  newCodes: ParsedCode[],
): Promise<ServiceSummary> {
  const { platform } = context;
  return runUnlocked(context, async (session) => {
    const serviceCount = await countServices(platform.database);
    if (serviceCount >= MAX_SERVICE_COUNT) {
      throw new VaultStateError(
        `The vault already holds ${MAX_SERVICE_COUNT} services`,
      );
    }
    const service = createServiceRecord(platform, session, details);
    const codes = createCodeRecords(platform, session, {
      serviceId: service.id,
      newCodes,
      savedCodes: [],
    });
    const summary = toServiceSummary(session, {
      ...service,
      ...countCodes(codes),
    });
    await platform.database.executeBatch([
      buildInsertService(service),
      ...codes.map(buildInsertCode),
      buildUpdateSettings({ isExportReminderDue: true }),
    ]);
    finishDraft(context);
    if (serviceCount === 0) {
      await requestAlertPermission(context);
    }
    return summary;
  });
}

export function updateService(
  context: VaultContext,
  serviceId: string,
  details: ServiceDetails,
): Promise<ServiceSummary> {
  return runUnlocked(context, async (session) => {
    const service = await readService(context.platform.database, serviceId);
    const change = createDetailsChange(session, service, details);
    const summary = await commitServiceChange(context, session, change);
    discardDraft(context);
    return summary;
  });
}

export function deleteService(
  context: VaultContext,
  serviceId: string,
): Promise<void> {
  return runUnlocked(context, () =>
    context.platform.database.executeBatch([buildDeleteService(serviceId)]),
  );
}
