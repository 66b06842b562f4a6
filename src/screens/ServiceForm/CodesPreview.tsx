import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { MAX_CODES_PER_SERVICE } from '../../lib/limits';
import { findIrregularIndexes } from '../../lib/parsing/codePattern';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/tokens';
import { PreviewCodeRow, SkippedLineRow } from './PreviewRows';
import type { ValidatedPreview } from './useCodesPreview';

/** 20 kB of text can hold thousands of rows, so they render a page at a time. */
const PAGE_SIZE = 60;

function PreviewSummary({
  rows,
  codeProblems,
}: ValidatedPreview): ReactElement {
  const { t } = useTranslation();
  const problems = codeProblems.filter((problem) => problem !== null);
  const duplicateCount = problems.filter(
    (problem) => 'displayNumber' in problem,
  ).length;
  const invalidCount = problems.length - duplicateCount;
  const problemTexts = [
    duplicateCount > 0 && t('form.duplicateCount', { count: duplicateCount }),
    invalidCount > 0 && t('form.invalidCount', { count: invalidCount }),
  ];
  return (
    <View accessible aria-live="polite" style={styles.summary}>
      <AppText variant="secondaryStrong">
        {t('form.found', { count: rows.length })}
      </AppText>
      <AppText
        variant="secondaryStrong"
        color="dangerText"
        style={styles.problems}
      >
        {problemTexts.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

interface CodesPreviewProps {
  preview: ValidatedPreview;
  invalidRowRef: Ref<View>;
  onSetIncluded: (rowKey: string, isIncluded: boolean) => void;
}

export function CodesPreview({
  preview,
  invalidRowRef,
  onSetIncluded,
}: CodesPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { rows, skippedRows, codeProblems, listProblem } = preview;
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(
    null,
  );
  const isSkippedListOpen = isExpandedByUser ?? rows.length === 0;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const irregularIndexes = findIrregularIndexes(rows.map((row) => row.value));
  const firstInvalidIndex = codeProblems.findIndex(Boolean);
  const skippedLabel = t('form.skipped', { count: skippedRows.length });

  const renderShowMore = (rowCount: number): ReactElement | false =>
    rowCount > visibleCount && (
      <Button
        label={t('form.showMore', {
          count: Math.min(rowCount - visibleCount, PAGE_SIZE),
        })}
        variant="text"
        isCompact
        onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
      />
    );

  return (
    <View style={styles.preview}>
      <PreviewSummary {...preview} />
      {listProblem === 'tooManyCodes' && (
        <Banner
          tone="danger"
          text={t('form.tooManyCodes', { max: MAX_CODES_PER_SERVICE })}
        />
      )}
      {rows.length + skippedRows.length > 0 && (
        <RowGroup>
          {rows.slice(0, visibleCount).map((row, index) => (
            <PreviewCodeRow
              key={row.key}
              ref={index === firstInvalidIndex ? invalidRowRef : undefined}
              row={row}
              displayNumber={row.listNumber ?? index + 1}
              problem={codeProblems[index] ?? null}
              isIrregular={irregularIndexes.has(index)}
              onRemove={() => onSetIncluded(row.key, false)}
            />
          ))}
          {renderShowMore(rows.length)}
          {skippedRows.length > 0 && (
            <Touchable
              label={skippedLabel}
              aria-expanded={isSkippedListOpen}
              onPress={() => setIsExpandedByUser(!isSkippedListOpen)}
              style={styles.skippedToggle}
            >
              <AppText variant="secondary" color="textMuted">
                {skippedLabel}
              </AppText>
              <Icon
                icon={isSkippedListOpen ? ChevronUp : ChevronDown}
                size={18}
              />
            </Touchable>
          )}
          {isSkippedListOpen &&
            skippedRows
              .slice(0, visibleCount)
              .map((row) => (
                <SkippedLineRow
                  key={row.key}
                  text={row.value}
                  onAdd={() => onSetIncluded(row.key, true)}
                />
              ))}
          {isSkippedListOpen && renderShowMore(skippedRows.length)}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  problems: { flexShrink: 1 },
  skippedToggle: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: 13,
  },
});
