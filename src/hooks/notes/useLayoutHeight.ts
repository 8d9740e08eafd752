import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Pass `updateHeight` as a view's `onLayout`. `height` is undefined until the first layout. */
export function useLayoutHeight() {
  const [height, setHeight] = useState<number>();
  const updateHeight = (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height);
  return { height, updateHeight };
}
