import type { ServiceSummary } from './service';

export type ServiceStatus = 'empty' | 'low' | 'ok';

export function getServiceStatus(
  service: Pick<ServiceSummary, 'remainingCount' | 'lowThreshold'>,
  vaultThreshold: number,
): ServiceStatus {
  if (service.remainingCount === 0) {
    return 'empty';
  }
  const threshold = service.lowThreshold ?? vaultThreshold;
  return service.remainingCount <= threshold ? 'low' : 'ok';
}
