import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Touchable } from '../../components/ui/Touchable';
import { usePlatform } from '../../contexts/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatShortDate } from '../../lib/formatTime';
import type { CodeSummary } from '../../lib/service';
import type { CodeActions } from './useCodeActions';
import { useCodeRowStyles } from './useCodeRowStyles';

/** Fixed, so that it says nothing about the code's length. */
const MASK = '••••••••';
const JUST_NOW_MS = 60_000;

interface CodeRowProps extends Pick<ViewProps, 'onLayout'> {
  code: CodeSummary;
  actions: CodeActions;
  onMarkUnused: () => void;
  onDelete: () => void;
}

function useUsedLabel({
  status,
  usedAt,
  wasMarkedSinceUnlock,
}: CodeSummary): string | null {
  const { t } = useTranslation();
  const now = usePlatform().clock.getEpochMs();
  if (status === 'unused') {
    return null;
  }
  if (usedAt === null) {
    return t('detail.used');
  }
  return wasMarkedSinceUnlock && now - usedAt < JUST_NOW_MS
    ? t('detail.usedJustNow')
    : t('detail.usedOn', { date: formatShortDate(usedAt, now) });
}

export function CodeRow({
  code,
  actions,
  onMarkUnused,
  onDelete,
  onLayout,
}: CodeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useCodeRowStyles();
  const usedLabel = useUsedLabel(code);
  const { displayNumber: number, wasMarkedSinceUnlock } = code;
  const { revealedCode, revealSeconds: seconds } = actions;

  const value = revealedCode?.codeId === code.id ? revealedCode.value : null;
  const isRevealed = value !== null;
  const isUsed = code.status === 'used';
  const wasUsedEarlier = isUsed && !wasMarkedSinceUnlock;
  const isStruckThrough = isRevealed ? wasUsedEarlier : isUsed;

  const spokenValue = isRevealed
    ? `${t('detail.revealedCode', { number })} ${Array.from(value).join(' ')}`
    : null;
  useAnnouncement(spokenValue);

  const revealCaption = usedLabel
    ? t('detail.usedAndHidesIn', { usedLabel, seconds })
    : t('detail.hidesIn', { seconds });

  return (
    <View onLayout={onLayout} style={isRevealed && styles.revealed}>
      <View style={styles.row}>
        <Touchable
          label={spokenValue ?? t('detail.revealCode', { number })}
          accessibilityHint={usedLabel ?? undefined}
          onPress={() => actions.toggleReveal(code.id)}
          style={styles.code}
        >
          <AppText variant="secondary" color="textMuted" style={styles.number}>
            {number}
          </AppText>
          <View style={styles.value}>
            <AppText
              variant={isRevealed ? 'codeRevealed' : 'code'}
              color={isStruckThrough ? 'textMuted' : 'text'}
              numberOfLines={isRevealed ? undefined : 1}
              ellipsizeMode="clip"
              style={isStruckThrough && styles.struckThrough}
            >
              {value ?? MASK}
            </AppText>
            {(isRevealed || wasMarkedSinceUnlock) && (
              <AppText variant="footnote" color="textMuted">
                {isRevealed ? revealCaption : usedLabel}
              </AppText>
            )}
          </View>
          {wasUsedEarlier && !isRevealed && (
            <AppText
              variant="secondary"
              color="textMuted"
              style={styles.usedDate}
            >
              {usedLabel}
            </AppText>
          )}
        </Touchable>
        <View style={styles.actions}>
          {(!wasUsedEarlier || isRevealed) && (
            <IconButton
              label={t('detail.copyCode', { number })}
              icon={Copy}
              size={20}
              onPress={() => actions.copyCode(code.id)}
            />
          )}
          {!wasUsedEarlier && (
            <Button
              label={t(isUsed ? 'detail.undo' : 'detail.markUsed')}
              hint={t('detail.codeHint', { number })}
              variant={isUsed ? 'text' : 'muted'}
              isCompact
              isInert={actions.cooldownKey === code.id}
              onPress={() => actions.toggleUsed(code)}
              style={!(isRevealed && isUsed) && styles.markButton}
            />
          )}
        </View>
      </View>
      {isRevealed && !wasMarkedSinceUnlock && (
        <View style={styles.moreActions}>
          {isUsed && (
            <Button
              label={t('detail.markUnused')}
              variant="text"
              isCompact
              onPress={onMarkUnused}
            />
          )}
          <Button
            label={t('detail.deleteCode')}
            variant="dangerText"
            isCompact
            onPress={onDelete}
          />
        </View>
      )}
    </View>
  );
}
