import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Returns a page's `scrollRef`. iOS does not scroll a multiline field above the keyboard by itself. */
export function useScrollToEndOnKeyboard() {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);
  return scrollRef;
}
