import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BIOMETRIC_ICONS } from '../../components/biometricIcons';
import { LastExportBanner } from '../../components/LastExportBanner';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import type { BiometricType } from '../../platform/Biometrics';

interface ForgotPinSheetProps {
  lastExportedAt: number | null;
  biometricType: BiometricType | null;
  onUnlockAndExport: () => void;
  onClose: () => void;
}

export function ForgotPinSheet({
  lastExportedAt,
  biometricType,
  onUnlockAndExport,
  onClose,
}: ForgotPinSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      icon={KeyRound}
      title={t('lock.forgot')}
      body={t('lock.forgotBody')}
      onClose={onClose}
    >
      {biometricType && (
        <>
          <AppText>{t('lock.forgotExportFirst')}</AppText>
          <Button
            label={t('lock.unlockAndExport')}
            icon={BIOMETRIC_ICONS[biometricType]}
            onPress={onUnlockAndExport}
          />
        </>
      )}
      <LastExportBanner lastExportedAt={lastExportedAt} />
      <AppText color="textMuted">{t('lock.forgotReinstall')}</AppText>
      <Button
        label={t('lock.backToPin')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}
