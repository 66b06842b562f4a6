import type { TFunction } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { MAX_CODE_LENGTH, MIN_CODE_LENGTH } from '../../lib/limits';
import type { PreviewRow } from '../../lib/previewCodes';
import type { CodeProblem } from '../../lib/validateCodes';
import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

function describeProblem(t: TFunction, problem: CodeProblem): string {
  switch (problem.type) {
    case 'tooShort':
      return t('form.codeProblem.tooShort', { min: MIN_CODE_LENGTH });
    case 'tooLong':
      return t('form.codeProblem.tooLong', { max: MAX_CODE_LENGTH });
    case 'duplicate':
    case 'alreadySaved':
      return t(`form.codeProblem.${problem.type}`, {
        number: problem.displayNumber,
      });
  }
}

interface PreviewCodeRowProps {
  row: PreviewRow;
  displayNumber: number;
  problem: CodeProblem | null;
  isIrregular: boolean;
  onRemove: () => void;
  ref?: Ref<View>;
}

export function PreviewCodeRow({
  row,
  displayNumber,
  problem,
  isIrregular,
  onRemove,
  ref,
}: PreviewCodeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const problemText = problem && describeProblem(t, problem);
  const flag = problemText ?? (isIrregular ? t('form.irregular') : null);

  return (
    <View
      ref={ref}
      style={[
        styles.row,
        isIrregular && styles.irregular,
        problem && styles.invalid,
      ]}
    >
      <AppText
        variant="secondary"
        color={problem ? 'dangerText' : 'textMuted'}
        style={styles.number}
      >
        {displayNumber}
      </AppText>
      <View style={styles.content}>
        <AppText
          variant="code"
          color={problem ? 'dangerText' : 'text'}
          aria-label={Array.from(row.value).join(' ')}
          style={[styles.value, row.isUsed && styles.struckThrough]}
        >
          {row.value}
        </AppText>
        {flag && (
          <AppText
            variant="caption"
            color={problem ? 'dangerText' : 'accentText'}
            style={styles.flag}
          >
            {flag}
          </AppText>
        )}
        {row.isUsed && !flag && (
          <AppText variant="caption" color="textMuted">
            {t('detail.used')}
          </AppText>
        )}
      </View>
      <IconButton
        label={t('form.removeCode', { number: displayNumber })}
        icon={X}
        size={18}
        onPress={onRemove}
      />
    </View>
  );
}

interface SkippedLineRowProps {
  text: string;
  onAdd: () => void;
}

export function SkippedLineRow({
  text,
  onAdd,
}: SkippedLineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <AppText
          variant="secondary"
          color="textMuted"
          numberOfLines={3}
          style={styles.skippedText}
        >
          {text}
        </AppText>
        <Button
          label={t('form.addAsCode')}
          hint={text}
          icon={Plus}
          variant="text"
          isCompact
          onPress={onAdd}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
  },
  irregular: { backgroundColor: colors.accentSurface },
  invalid: { backgroundColor: colors.dangerSurface },
  number: { minWidth: 28, paddingRight: SPACING.xs, flexShrink: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  value: { flexGrow: 1, maxWidth: '100%' },
  flag: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  skippedText: { flexGrow: 1, flexBasis: 120 },
}));
