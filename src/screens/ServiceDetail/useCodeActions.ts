import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform, useVault } from '../../contexts/AppContext';
import { useToast } from '../../contexts/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { CodeSummary } from '../../lib/service';
import { changeService, markNextCodeUsed } from '../../store/serviceThunks';

const REVEAL_MS = 30_000;
const DOUBLE_TAP_MS = 500;

/** The cooldown key of the footer's button. A row's key is its code's id. */
export const FOOTER_KEY = 'footer';

export interface RevealedCode {
  codeId: string;
  value: string;
  endMs: number;
  /** Whether "Use next code" revealed it, so that it can be off screen. */
  isAutomatic: boolean;
}

export interface CodeActions {
  revealedCode: RevealedCode | null;
  revealSeconds: number;
  /** The control that ignores taps for now, because a tap would be half of a double tap. */
  cooldownKey: string | null;
  toggleReveal: (codeId: string) => void;
  copyCode: (codeId: string) => void;
  toggleUsed: (code: CodeSummary) => void;
  consumeNextCode: () => void;
}

export function useCodeActions(serviceId: string): CodeActions {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const vault = useVault();
  const dispatch = useAppDispatch();
  const { showToast, showError } = useToast();
  const clearSeconds = useAppSelector(
    ({ settings }) => settings.clipboardClearSeconds,
  );

  const [revealedCode, setRevealedCode] = useState<RevealedCode | null>(null);
  const revealSeconds = useCountdown(revealedCode?.endMs ?? null);
  if (revealedCode && revealSeconds === 0) {
    setRevealedCode(null);
  }

  // The footer starts in cooldown: Save and Unlock are in the same spot on the previous screen.
  const [cooldownKey, setCooldownKey] = useState<string | null>(FOOTER_KEY);
  useEffect(() => {
    const timeout = setTimeout(() => setCooldownKey(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, [cooldownKey]);

  const reveal = useAction(
    async (codeId: string, isAutomatic: boolean) => {
      const value = await vault.revealCode(codeId);
      setRevealedCode({
        codeId,
        value,
        isAutomatic,
        endMs: clock.getMonotonicMs() + REVEAL_MS,
      });
    },
    () => showError(t('detail.revealFailed')),
  );

  const copy = useAction(
    async (codeId: string) => {
      await vault.copyCode(codeId);
      showToast(t('detail.copied', { seconds: clearSeconds }), ClipboardCheck);
    },
    () => showError(t('detail.copyFailed')),
  );

  const showSaveError = (): void => showError(t('common.saveFailed'));

  const toggle = useAction(async ({ id, status }: CodeSummary) => {
    await dispatch(
      changeService(() =>
        status === 'used' ? vault.markCodeUnused(id) : vault.markCodeUsed(id),
      ),
    );
    setCooldownKey(id);
  }, showSaveError);

  const consumption = useAction(async () => {
    const codeId = await dispatch(markNextCodeUsed(serviceId));
    setCooldownKey(FOOTER_KEY);
    copy.run(codeId);
    reveal.run(codeId, true);
  }, showSaveError);

  return {
    revealedCode,
    revealSeconds,
    cooldownKey,
    toggleReveal: (codeId) =>
      revealedCode?.codeId === codeId
        ? setRevealedCode(null)
        : reveal.run(codeId, false),
    copyCode: copy.run,
    toggleUsed: toggle.run,
    consumeNextCode: consumption.run,
  };
}
