import { useRef } from 'react';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps the row above the problem in view. */
const TOP_MARGIN = 96;

interface ProblemScroller {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  /** The first invalid row of the preview. */
  invalidRowRef: RefObject<View | null>;
  scrollToTop: () => void;
  scrollToInvalidRow: () => void;
}

export function useScrollToProblem(): ProblemScroller {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const invalidRowRef = useRef<View>(null);
  const animated = !useReducedMotion();

  return {
    scrollRef,
    contentRef,
    invalidRowRef,
    scrollToTop: () => scrollRef.current?.scrollTo({ y: 0, animated }),
    scrollToInvalidRow() {
      if (contentRef.current) {
        invalidRowRef.current?.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({
            y: Math.max(y - TOP_MARGIN, 0),
            animated,
          }),
        );
      }
    },
  };
}
