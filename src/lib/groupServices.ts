import type { ServiceSummary } from './service';
import { getServiceStatus } from './serviceStatus';

export interface ServiceGroup {
  key: 'needsCodes' | 'allGood';
  data: ServiceSummary[];
}

/** Puts Low and Empty services first, keeping the order within each group. Omits an empty group. */
export function groupServices(
  services: ServiceSummary[],
  vaultThreshold: number,
): ServiceGroup[] {
  const needsCodes: ServiceGroup = { key: 'needsCodes', data: [] };
  const allGood: ServiceGroup = { key: 'allGood', data: [] };
  for (const service of services) {
    const isOk = getServiceStatus(service, vaultThreshold) === 'ok';
    (isOk ? allGood : needsCodes).data.push(service);
  }
  return [needsCodes, allGood].filter((group) => group.data.length > 0);
}
