import type { ServiceSummary } from '../lib/service';
import { useAppSelector } from './useStore';

/** Returns undefined once the service is deleted, or while the app is locking. */
export function useService(serviceId?: string): ServiceSummary | undefined {
  return useAppSelector((state) =>
    state.services.items.find((service) => service.id === serviceId),
  );
}
