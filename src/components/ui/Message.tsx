import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface MessageProps {
  title: string;
  body?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Takes the position of `icon`. */
  illustration?: ReactNode;
  children?: ReactNode;
}

/** An empty, error or success state, centred in the space that it is given. */
export function Message({
  title,
  body,
  icon,
  tone,
  illustration,
  children,
}: MessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.message}>
      <View style={styles.illustration}>
        {illustration}
        {icon && <IconTile icon={icon} tone={tone} size={72} />}
      </View>
      <AppText role="heading" variant="title" isCentered style={styles.text}>
        {title}
      </AppText>
      {body && (
        <AppText color="textMuted" isCentered style={styles.text}>
          {body}
        </AppText>
      )}
      {children ? <View style={styles.extra}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  illustration: { marginBottom: SPACING.md },
  text: { maxWidth: 320 },
  extra: { alignSelf: 'stretch', gap: SPACING.md, marginTop: SPACING.lg },
});
