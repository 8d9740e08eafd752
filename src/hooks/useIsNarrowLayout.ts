import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on a small screen or with a large font scale, where a row would break words in two. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
