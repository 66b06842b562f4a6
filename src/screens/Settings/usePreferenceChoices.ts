import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import {
  AUTO_LOCK_OPTIONS,
  CLIPBOARD_CLEAR_OPTIONS,
  LOW_THRESHOLD_OPTIONS,
} from '../../lib/settings';

export type ChoiceKey =
  'autoLockSeconds' | 'clipboardClearSeconds' | 'lowThreshold';

interface PreferenceChoice {
  title: string;
  body: string;
  options: { label: string; value: number }[];
  selectedValue: number;
  selectedLabel: string;
}

/** The text and options of each preference that an option sheet sets. */
export function usePreferenceChoices(): Record<ChoiceKey, PreferenceChoice> {
  const { t } = useTranslation();
  const settings = useAppSelector((state) => state.settings);

  const formatDuration = (seconds: number): string =>
    seconds < 60
      ? t('common.seconds', { count: seconds })
      : t('common.minutes', { count: seconds / 60 });
  const formatCodeCount = (count: number): string =>
    t('common.codeCount', { count });

  const createChoice = (
    key: ChoiceKey,
    values: number[],
    formatValue: (value: number) => string,
  ): PreferenceChoice => ({
    title: t(`settings.${key}.title`),
    body: t(`settings.${key}.body`),
    options: values.map((value) => ({ value, label: formatValue(value) })),
    selectedValue: settings[key],
    selectedLabel: formatValue(settings[key]),
  });

  return {
    autoLockSeconds: createChoice(
      'autoLockSeconds',
      AUTO_LOCK_OPTIONS,
      formatDuration,
    ),
    clipboardClearSeconds: createChoice(
      'clipboardClearSeconds',
      CLIPBOARD_CLEAR_OPTIONS,
      formatDuration,
    ),
    lowThreshold: createChoice(
      'lowThreshold',
      LOW_THRESHOLD_OPTIONS,
      formatCodeCount,
    ),
  };
}
