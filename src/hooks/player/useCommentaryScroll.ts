import { useRef } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The share of the window that stays above the commentary, showing the options. */
const OPTIONS_HEIGHT_FRACTION = 0.33;

/** Scrolls to the commentary when it first appears, unless the question opened already revealed. */
export function useCommentaryScroll(isRevealed: boolean) {
  const scrollRef = useRef<ScrollView>(null);
  const isScrollPendingRef = useRef(!isRevealed);
  const isMotionReduced = useReducedMotion();
  const optionsHeight = useWindowDimensions().height * OPTIONS_HEIGHT_FRACTION;

  function scrollToCommentary({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isScrollPendingRef.current) return;
    isScrollPendingRef.current = false;
    scrollRef.current?.scrollTo({ y: layout.y - optionsHeight, animated: !isMotionReduced });
  }

  return { scrollRef, scrollToCommentary };
}
