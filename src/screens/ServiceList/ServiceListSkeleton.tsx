import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { BrandHeader } from './BrandHeader';

const CARD_OPACITIES = [1, 0.75, 0.5, 0.25];

export function ServiceListSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen header={<BrandHeader />}>
      <View
        accessible
        role="progressbar"
        aria-label={t('list.loading')}
        style={styles.list}
      >
        <View style={[styles.block, styles.search]} />
        {CARD_OPACITIES.map((opacity) => (
          <Card key={opacity} style={[styles.card, { opacity }]}>
            <View style={[styles.block, styles.avatar]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </Card>
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  block: {
    borderRadius: RADIUS.control,
    backgroundColor: colors.controlSurface,
  },
  search: { height: 46, marginBottom: SPACING.xxl },
  card: {
    height: 92,
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  avatar: { width: 44, height: 44 },
  lines: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.xs },
  title: { width: '55%', height: 14 },
  subtitle: { width: '35%', height: 12 },
}));
