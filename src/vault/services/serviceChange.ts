import { runBestEffort } from '../../lib/runBestEffort';
import type { ServiceDetails, ServiceSummary } from '../../lib/service';
import { getServiceStatus } from '../../lib/serviceStatus';
import type { SqlStatement } from '../../platform/Database';
import { buildUpdateService } from '../../storage/serviceRepository';
import type { CountedService } from '../../storage/serviceRepository';
import { readSettings } from '../../storage/settingsRepository';
import type { VaultContext } from '../context';
import type { Session } from '../Session';
import { encryptDetails, toServiceSummary } from './serviceRecords';

export interface ServiceChange {
  /** The service as it is once `statements` have run. */
  service: CountedService;
  statements: SqlStatement[];
  /** Only marking a code used raises the low alert. */
  isCodeMarked?: boolean;
}

export function createDetailsChange(
  session: Session,
  service: CountedService,
  details: ServiceDetails,
): ServiceChange {
  const changes = encryptDetails(session, service.id, details);
  return {
    service: { ...service, ...changes },
    statements: [buildUpdateService(service.id, changes)],
  };
}

/** Commits a change together with the service's alert state, then sends any alert. */
export async function commitServiceChange(
  { platform, messages }: VaultContext,
  session: Session,
  { service, statements, isCodeMarked = false }: ServiceChange,
): Promise<ServiceSummary> {
  const { clock, database, notifier } = platform;
  const settings = await readSettings(database);
  const summary = toServiceSummary(session, service);
  const now = clock.getEpochMs();

  const isOk = getServiceStatus(service, settings.lowThreshold) === 'ok';
  const previousAlertAt = isOk ? null : service.lowAlertSentAt;
  const shouldAlert =
    isCodeMarked &&
    !isOk &&
    previousAlertAt === null &&
    settings.notificationsEnabled;

  await database.executeBatch([
    ...statements,
    buildUpdateService(service.id, {
      lowAlertSentAt: shouldAlert ? now : previousAlertAt,
      updatedAt: now,
    }),
  ]);

  if (shouldAlert) {
    const alert = messages.createLowAlert(service.remainingCount);
    void runBestEffort(() => notifier.showNotification(alert));
  }
  return summary;
}
