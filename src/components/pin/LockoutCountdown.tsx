import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCountdown } from '../../lib/formatTime';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function LockoutCountdown({
  seconds,
}: {
  seconds: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon icon={Timer} color="dangerText" size={18} />
      <AppText
        role="timer"
        variant="secondaryStrong"
        color="dangerText"
        style={styles.text}
      >
        {t('pin.lockoutCountdown', { time: formatCountdown(seconds) })}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.dangerSurface,
  },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
