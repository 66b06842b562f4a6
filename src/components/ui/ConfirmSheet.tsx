import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { isConfirmationMatch } from '../../lib/isConfirmationMatch';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';
import { TextField } from './TextField';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  /** Shown when `onConfirm` rejects. The sheet then stays open. */
  failureText?: string;
  /** Text that the user must type before confirming. */
  challenge?: { label: string; expectedText: string };
  onConfirm: () => Promise<void> | void;
}

/** Every confirmation in the app. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  failureText,
  challenge,
  onConfirm,
  tone = 'danger',
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const confirmation = useAction(async () => onConfirm());
  const canConfirm =
    !challenge || isConfirmationMatch(typedText, challenge.expectedText);
  return (
    <Sheet {...sheetProps} tone={tone}>
      {children}
      {challenge && (
        <TextField
          label={challenge.label}
          value={typedText}
          onChangeText={setTypedText}
        />
      )}
      {confirmation.hasFailed && (
        <Banner tone="danger" text={failureText ?? t('common.saveFailed')} />
      )}
      <Button
        label={confirmLabel}
        variant={tone === 'danger' ? 'danger' : 'primary'}
        isDisabled={!canConfirm}
        isLoading={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
