import type { TFunction } from 'i18next';
import type { VaultMessages } from '../vault/context';

export function createVaultMessages(t: TFunction): VaultMessages {
  return {
    createLowAlert: (remainingCount) => ({
      title: t('alert.title'),
      body: t('alert.body', { count: remainingCount }),
      channelName: t('alert.channelName'),
    }),
    unnamedService: t('restore.unnamedService'),
  };
}
