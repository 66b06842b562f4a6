import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

const NUMBER_WIDTH = 28;

export const useCodeRowStyles = createStylesHook((colors) => ({
  // The actions move to their own line when a long code needs the width.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACING.sm,
  },
  revealed: { backgroundColor: colors.accentSurface },
  // Yoga never wraps a row whose only flexible child both grows and shrinks.
  code: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingVertical: 6,
  },
  number: { minWidth: NUMBER_WIDTH, paddingRight: SPACING.xs, flexShrink: 0 },
  value: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  usedDate: {
    flexShrink: 1,
    marginLeft: 'auto',
    paddingHorizontal: SPACING.sm,
    textAlign: 'right',
  },
  actions: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  markButton: { minWidth: 92 },
  moreActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: -SPACING.sm,
    paddingLeft: SPACING.sm + NUMBER_WIDTH,
  },
}));
