import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Message } from '../../components/ui/Message';
import { SPACING } from '../../theme/tokens';

function CardStack(): ReactElement {
  return (
    <View aria-hidden style={styles.stack}>
      <Card style={styles.backCard} />
      <Card style={styles.middleCard} />
      <Card style={styles.frontCard}>
        <IconTile icon={KeyRound} size={32} />
        <AppText variant="code" allowFontScaling={false}>
          •••• ••••
        </AppText>
      </Card>
    </View>
  );
}

interface EmptyVaultProps {
  onAdd: () => void;
  onRestore: () => void;
}

export function EmptyVault({
  onAdd,
  onRestore,
}: EmptyVaultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Message
      illustration={<CardStack />}
      title={t('list.emptyTitle')}
      body={t('list.emptyBody')}
    >
      <View style={styles.actions}>
        <Button
          label={t('list.addService')}
          icon={Plus}
          onPress={onAdd}
          style={styles.add}
        />
        <Button
          label={t('restore.title')}
          variant="text"
          isCompact
          onPress={onRestore}
        />
      </View>
    </Message>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', marginBottom: SPACING.sm },
  backCard: { width: 160, height: 40, marginBottom: -26, opacity: 0.5 },
  middleCard: { width: 188, height: 40, marginBottom: -24, opacity: 0.8 },
  frontCard: {
    width: 216,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    boxShadow: '0 8px 20px rgba(12, 10, 9, 0.1)',
  },
  actions: { alignItems: 'center', gap: SPACING.sm },
  add: { paddingHorizontal: SPACING.xl },
});
