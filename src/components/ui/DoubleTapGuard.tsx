import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const BLOCK_DURATION_MS = 400;
const BLOCKED_AREA_SIZE = 64;

interface PagePoint {
  pageX: number;
  pageY: number;
}

/** Blocks touches around a point that was just tapped. */
export const BlockTapsContext = createContext<(point: PagePoint) => void>(
  () => undefined,
);

/**
 * The second half of a double tap would land on whatever the first half put
 * under the finger, such as a destructive confirmation or "Mark used". An
 * invisible view over the tapped point absorbs it, on every screen.
 */
export function DoubleTapGuard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const containerRef = useRef<View>(null);
  const [position, setPosition] = useState<{
    left: number;
    top: number;
  } | null>(null);

  const originRef = useRef<PagePoint>({ pageX: 0, pageY: 0 });

  // `measure` can be asynchronous, so it runs when the touch starts. The blocked
  // area then renders together with the result of the tap, never after it.
  function measureOrigin(): boolean {
    containerRef.current?.measure((_x, _y, _width, _height, pageX, pageY) => {
      originRef.current = { pageX, pageY };
    });
    return false;
  }

  const blockTaps = useCallback(({ pageX, pageY }: PagePoint) => {
    setPosition({
      left: pageX - originRef.current.pageX - BLOCKED_AREA_SIZE / 2,
      top: pageY - originRef.current.pageY - BLOCKED_AREA_SIZE / 2,
    });
  }, []);

  useEffect(() => {
    const timeout = setTimeout(() => setPosition(null), BLOCK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [position]);

  return (
    <View
      ref={containerRef}
      onStartShouldSetResponderCapture={measureOrigin}
      collapsable={false}
      style={styles.container}
    >
      <BlockTapsContext value={blockTaps}>{children}</BlockTapsContext>
      {position && (
        <View collapsable={false} style={[styles.blockedArea, position]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  blockedArea: {
    position: 'absolute',
    width: BLOCKED_AREA_SIZE,
    height: BLOCKED_AREA_SIZE,
  },
});
