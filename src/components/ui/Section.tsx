import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="caption"
      color="textMuted"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
