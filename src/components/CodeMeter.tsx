import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CodeCounts } from '../lib/service';
import type { ServiceStatus } from '../lib/serviceStatus';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { ProgressBar } from './ui/ProgressBar';

const MAX_SEGMENT_COUNT = 20;

interface CodeMeterProps {
  counts: CodeCounts;
  status: ServiceStatus;
  /** The large meter drains. The list's meters are static, to keep scrolling cheap. */
  isLarge?: boolean;
}

/** One segment per code, or one continuous bar for a long list. */
export function CodeMeter({
  counts: { remainingCount, totalCount },
  status,
  isLarge = false,
}: CodeMeterProps): ReactElement {
  const { colors } = useTheme();
  const color = status === 'ok' ? 'okMeter' : 'lowMeter';
  const isSegmented = totalCount > 0 && totalCount <= MAX_SEGMENT_COUNT;
  const fractions = isSegmented
    ? Array.from({ length: totalCount }, (_, index) =>
        index < remainingCount ? 1 : 0,
      )
    : [remainingCount / Math.max(totalCount, 1)];
  return (
    <View aria-hidden style={styles.meter}>
      {fractions.map((fraction, index) =>
        isLarge || !isSegmented ? (
          <ProgressBar
            key={index}
            fraction={fraction}
            color={color}
            height={isLarge ? 8 : 5}
          />
        ) : (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: colors[fraction ? color : 'meterTrack'] },
            ]}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill },
});
