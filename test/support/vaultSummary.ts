import { createSearchText } from '../../src/lib/searchServices';
import type { ServiceSummary } from '../../src/lib/service';

export function createSummary(
  name: string,
  overrides: Partial<ServiceSummary> = {},
): ServiceSummary {
  const service = {
    id: name,
    name,
    accountLabel: null,
    notes: null,
    hasUnreadableDetails: false,
    lowThreshold: null,
    remainingCount: 10,
    totalCount: 10,
    ...overrides,
  };
  return { ...service, searchText: createSearchText(service) };
}
