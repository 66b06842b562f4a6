import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RowGroup } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/Section';
import type { CodeSummary } from '../../lib/service';
import { SPACING } from '../../theme/tokens';
import { CodeRow } from './CodeRow';
import type { DetailSheetState } from './DetailSheet';
import { UnreadableCodeRow } from './UnreadableCodeRow';
import type { CodeActions } from './useCodeActions';

/** The height at the bottom of the viewport that a toast covers. */
const TOAST_CLEARANCE = 100;

interface CodeListProps {
  header: ReactNode;
  codes: CodeSummary[];
  actions: CodeActions;
  onOpenSheet: (state: DetailSheetState) => void;
}

export function CodeList({
  header,
  codes,
  actions,
  onOpenSheet,
}: CodeListProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);
  const headerHeightRef = useRef(0);
  const { revealedCode } = actions;

  // Revealing resizes a row, which is when its position is reported.
  function scrollToRevealedRow(
    codeId: string,
    { nativeEvent }: LayoutChangeEvent,
  ): void {
    if (revealedCode?.codeId !== codeId || !revealedCode.isAutomatic) {
      return;
    }
    const { y, height } = nativeEvent.layout;
    const rowTop = headerHeightRef.current + y;
    const centeredOffset = rowTop - (viewportHeightRef.current - height) / 2;
    scrollRef.current?.scrollTo({
      y: Math.max(Math.min(centeredOffset, rowTop), 0),
      animated: !isMotionReduced,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}
      contentContainerStyle={styles.content}
    >
      <View
        onLayout={({ nativeEvent }) => {
          headerHeightRef.current = nativeEvent.layout.height;
        }}
        style={styles.header}
      >
        {header}
        {codes.length > 0 && <SectionTitle title={t('detail.codesHeading')} />}
      </View>
      {codes.length > 0 && (
        <RowGroup>
          {codes.map((code) =>
            code.isReadable ? (
              <CodeRow
                key={code.id}
                code={code}
                actions={actions}
                onLayout={(event) => scrollToRevealedRow(code.id, event)}
                onMarkUnused={() => onOpenSheet({ type: 'markUnused', code })}
                onDelete={() => onOpenSheet({ type: 'deleteCode', code })}
              />
            ) : (
              <UnreadableCodeRow
                key={code.id}
                displayNumber={code.displayNumber}
                onDelete={() => onOpenSheet({ type: 'deleteCode', code })}
              />
            ),
          )}
        </RowGroup>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: TOAST_CLEARANCE },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
