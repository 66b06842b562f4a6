import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { SPACING } from '../../theme/tokens';

interface DetailFooterProps {
  hasNextCode: boolean;
  isLow: boolean;
  isInert: boolean;
  onUseNextCode: () => void;
  onReplaceCodes: () => void;
}

/** The Low notice is here, because above the list it would move the rows under a finger. */
export function DetailFooter({
  hasNextCode,
  isLow,
  isInert,
  onUseNextCode,
  onReplaceCodes,
}: DetailFooterProps): ReactElement {
  const { t } = useTranslation();

  if (!hasNextCode) {
    return (
      <Footer hasDivider>
        <AppText variant="secondary" color="dangerText" isCentered>
          {t('detail.emptyNotice')}
        </AppText>
        <Button
          label={t('detail.replaceCodes')}
          icon={RefreshCw}
          isInert={isInert}
          onPress={onReplaceCodes}
        />
      </Footer>
    );
  }
  return (
    <Footer hasDivider>
      {isLow && (
        <View style={styles.notice}>
          <AppText
            variant="secondary"
            color="textMuted"
            style={styles.noticeText}
          >
            {t('detail.lowNotice')}
          </AppText>
          <Button
            label={t('detail.replaceCodes')}
            variant="text"
            isCompact
            onPress={onReplaceCodes}
          />
        </View>
      )}
      <Button
        label={t('detail.useNextCode')}
        icon={KeyRound}
        isInert={isInert}
        onPress={onUseNextCode}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
    marginRight: -SPACING.sm,
  },
  noticeText: { flexGrow: 1, maxWidth: '100%' },
});
