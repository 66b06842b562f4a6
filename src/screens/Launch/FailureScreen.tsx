import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseX from 'lucide-react-native/icons/database-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EraseSheet } from '../../components/EraseSheet';
import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { ScrollScreen } from '../../components/ui/ScrollScreen';

const FAILURES = {
  keyUnavailable: { icon: KeyRound, canErase: true },
  databaseUnreadable: { icon: DatabaseX, canErase: true },
  databaseNewer: { icon: CircleArrowUp, canErase: false },
  protectionFailed: { icon: ShieldOff, canErase: false },
  unexpected: { icon: CircleAlert, canErase: false },
} satisfies Record<string, { icon: LucideIcon; canErase: boolean }>;

interface FailureScreenProps {
  failure: keyof typeof FAILURES;
  onRetry: () => void;
  /** Shown between Retry and the erase action. */
  otherAction?: ReactNode;
}

export function FailureScreen({
  failure,
  onRetry,
  otherAction,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isErasing, setIsErasing] = useState(false);
  const { icon, canErase } = FAILURES[failure];
  return (
    <ScrollScreen
      sheet={
        isErasing && (
          <EraseSheet purpose="startOver" onClose={() => setIsErasing(false)} />
        )
      }
      footer={
        <>
          <Button label={t('common.retry')} onPress={onRetry} />
          {otherAction}
          {canErase && (
            <Button
              label={t('erase.startOver.confirm')}
              variant="dangerText"
              isCompact
              onPress={() => setIsErasing(true)}
            />
          )}
        </>
      }
    >
      <Message
        icon={icon}
        title={t(`launch.${failure}.title`)}
        body={t(`launch.${failure}.body`)}
      />
    </ScrollScreen>
  );
}
