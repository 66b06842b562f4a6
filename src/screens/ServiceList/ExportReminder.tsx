import FileDown from 'lucide-react-native/icons/file-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Touchable } from '../../components/ui/Touchable';
import { useToast } from '../../contexts/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import { dismissExportReminder } from '../../store/settingsThunks';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

export function ExportReminder({
  onExport,
}: {
  onExport: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const dismissal = useAction(
    () => dispatch(dismissExportReminder()),
    () => showError(t('common.saveFailed')),
  );
  return (
    <View style={styles.reminder}>
      <Touchable
        label={`${t('list.reminder')} ${t('list.reminderAction')}`}
        onPress={onExport}
        style={styles.content}
      >
        <Icon icon={FileDown} />
        <View style={styles.text}>
          <AppText variant="secondary" color="textMuted">
            {t('list.reminder')}
          </AppText>
          <AppText variant="secondaryStrong" color="accentText">
            {t('list.reminderAction')}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        label={t('list.dismissReminder')}
        icon={X}
        size={18}
        onPress={dismissal.run}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.meterTrack,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
}));
