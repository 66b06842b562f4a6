import { createContext, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MOTION_MS } from '../../theme/tokens';

/** False while the sheet slides out. */
export const SheetOpenContext = createContext(true);

/**
 * Shows `sheet` over its screen, and keeps it mounted while it slides out.
 * A native Modal would sit above the privacy overlay and the lock screen.
 */
export function SheetHost({
  sheet,
}: {
  sheet: ReactElement | null;
}): ReactElement | null {
  const isOpen = sheet !== null;
  const [lastSheet, setLastSheet] = useState(sheet);
  if (isOpen && sheet !== lastSheet) {
    setLastSheet(sheet);
  }

  const isClosing = !isOpen && lastSheet !== null;
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    Keyboard.dismiss();
    const timeout = setTimeout(() => setLastSheet(null), MOTION_MS);
    return () => clearTimeout(timeout);
  }, [isClosing]);

  return (
    lastSheet && (
      <View
        aria-hidden={!isOpen}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <SheetOpenContext value={isOpen}>{lastSheet}</SheetOpenContext>
      </View>
    )
  );
}
