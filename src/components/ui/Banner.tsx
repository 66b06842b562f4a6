import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONES } from '../../theme/colors';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  ok: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  tone: Tone;
  text: string;
  /** A bold sentence before `text`. */
  title?: string;
  action?: { label: string; onPress: () => void };
  /** Whether the screen reader speaks it on appearance. */
  isAlert?: boolean;
}

export function Banner({
  tone,
  text,
  title,
  action,
  isAlert = tone === 'danger',
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const color = TONES[tone].text;
  useAnnouncement(isAlert ? text : null);
  return (
    <View
      style={[styles.banner, { backgroundColor: colors[TONES[tone].surface] }]}
    >
      <Icon icon={ICONS[tone]} color={color} />
      <View style={styles.content}>
        <AppText
          role={isAlert ? 'alert' : undefined}
          variant="secondary"
          color={color}
        >
          {title && (
            <AppText
              variant="secondaryStrong"
              color={color}
            >{`${title} `}</AppText>
          )}
          {text}
        </AppText>
        {action && (
          <Button {...action} variant="text" isCompact style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
    paddingHorizontal: 0,
  },
});
