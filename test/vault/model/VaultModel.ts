export interface ModelService {
  id: string;
  name: string;
  lowThreshold: number | null;
  codes: { value: string; isUsed: boolean }[];
  hasAlerted: boolean;
}

/** The rules for counts, status and alerts, stated without the app's code. */
export class VaultModel {
  services: ModelService[] = [];
  lowThreshold = 3;
  areNotificationsEnabled = true;
  isLocked = false;
  /** The remaining count of each alert, oldest first. */
  alertCounts: number[] = [];
  private codeCount = 0;

  createCodes(count: number) {
    return Array.from({ length: count }, () => {
      this.codeCount += 1;
      return { value: `code-${this.codeCount}`, isUsed: false };
    });
  }

  countRemaining(service: ModelService) {
    return service.codes.filter((code) => !code.isUsed).length;
  }

  getStatus(service: ModelService) {
    const remainingCount = this.countRemaining(service);
    if (remainingCount > (service.lowThreshold ?? this.lowThreshold)) {
      return 'ok';
    }
    return remainingCount === 0 ? 'empty' : 'low';
  }

  markUsed(service: ModelService, index: number) {
    if (service.codes[index].isUsed) {
      return;
    }
    service.codes[index].isUsed = true;
    const isAlertDue = this.getStatus(service) !== 'ok' && !service.hasAlerted;
    if (isAlertDue && this.areNotificationsEnabled) {
      service.hasAlerted = true;
      this.alertCounts.push(this.countRemaining(service));
    }
  }

  resetAlerts() {
    for (const service of this.services) {
      if (this.getStatus(service) === 'ok') {
        service.hasAlerted = false;
      }
    }
  }
}
