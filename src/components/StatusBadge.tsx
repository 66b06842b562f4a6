import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ServiceStatus } from '../lib/serviceStatus';
import { TONES } from '../theme/colors';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';

const BADGES: Record<ServiceStatus, { icon: LucideIcon; tone: Tone }> = {
  ok: { icon: Check, tone: 'ok' },
  low: { icon: TriangleAlert, tone: 'warning' },
  empty: { icon: CircleX, tone: 'danger' },
};

export function StatusBadge({
  status,
}: {
  status: ServiceStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = BADGES[status];
  const { text, surface } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
      <Icon icon={icon} color={text} size={13} strokeWidth={2.5} />
      <AppText variant="caption" color={text}>
        {t(`service.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
