import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

export type ScrollToView = (viewRef: RefObject<View | null>) => void;

/** `contentRef` goes on the scroll view's only child, which contains every scroll target. */
export function useScrollToView(scrollRef: RefObject<ScrollView | null>) {
  const contentRef = useRef<View>(null);
  const scrollToView: ScrollToView = (viewRef) => {
    if (!contentRef.current) return;
    viewRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top, animated: false }),
    );
  };
  return { contentRef, scrollToView };
}
