import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../hooks/useStore';
import { wipeVault } from '../store/sessionThunks';
import { ConfirmSheet } from './ui/ConfirmSheet';

interface EraseSheetProps {
  purpose: 'wipe' | 'startOver';
  onClose: () => void;
  children?: ReactNode;
}

/** The only way to erase the vault. */
export function EraseSheet({
  purpose,
  onClose,
  children,
}: EraseSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const word = t(`erase.${purpose}.word`);
  return (
    <ConfirmSheet
      icon={Trash}
      title={t(`erase.${purpose}.title`)}
      body={t('erase.body')}
      challenge={{ label: t('erase.typeWord', { word }), expectedText: word }}
      confirmLabel={t(`erase.${purpose}.confirm`)}
      failureText={t('erase.failed')}
      onConfirm={() => dispatch(wipeVault())}
      onClose={onClose}
    >
      {children}
    </ConfirmSheet>
  );
}
