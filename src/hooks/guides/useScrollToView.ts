import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

type ScrollOptions = { offset?: number; animated?: boolean };

export type ScrollToView = (viewRef: RefObject<View | null>, options?: ScrollOptions) => void;

/** `contentRef` goes on the scroll view's only child, which contains every scroll target. */
export function useScrollToView() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToView: ScrollToView = (viewRef, { offset = 0, animated = false } = {}) => {
    if (!contentRef.current) return;
    viewRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top + offset, animated }),
    );
  };
  return { scrollRef, contentRef, scrollToView };
}
