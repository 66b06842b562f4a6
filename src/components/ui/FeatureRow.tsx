import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface FeatureRowProps {
  icon: LucideIcon;
  title: string;
  body: string;
  tone?: Tone;
  isPadded?: boolean;
}

export function FeatureRow({
  icon,
  title,
  body,
  tone,
  isPadded = false,
}: FeatureRowProps): ReactElement {
  return (
    <View accessible style={[styles.row, isPadded && styles.padded]}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  padded: { padding: SPACING.lg },
  text: { flex: 1 },
});
