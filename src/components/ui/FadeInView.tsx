import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ENTRY_ANIMATION_MS } from '../../theme/tokens';

// Reanimated skips the animation when the system asks for reduced motion.
const ENTRY_ANIMATION = FadeIn.duration(ENTRY_ANIMATION_MS);

export function FadeInView(viewProps: ViewProps) {
  return <Animated.View entering={ENTRY_ANIMATION} {...viewProps} />;
}
