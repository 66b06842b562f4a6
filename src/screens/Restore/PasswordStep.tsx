import FileLock from 'lucide-react-native/icons/file-lock';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { PasswordField } from '../../components/ui/PasswordField';
import { ScrollScreen } from '../../components/ui/ScrollScreen';

interface PasswordStepProps {
  header: ReactNode;
  isPasswordWrong: boolean;
  isBusy: boolean;
  onSubmit: (password: string) => void;
  onPickAnother: () => void;
}

export function PasswordStep({
  header,
  isPasswordWrong,
  isBusy,
  onSubmit,
  onPickAnother,
}: PasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={password === ''}
          isLoading={isBusy}
          onPress={() => onSubmit(password)}
        />
      }
    >
      <Message
        icon={FileLock}
        title={t('restore.passwordTitle')}
        body={t('restore.passwordBody')}
      >
        <PasswordField
          label={t('export.password')}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={() => onSubmit(password)}
          error={isPasswordWrong ? t('restore.failure.wrongPassword') : null}
        />
        <Button
          label={t('restore.pickAnother')}
          variant="text"
          isCompact
          onPress={onPickAnother}
        />
      </Message>
    </ScrollScreen>
  );
}
