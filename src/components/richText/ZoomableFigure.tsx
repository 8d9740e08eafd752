import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { GAP } from '../../theme/tokens';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

const MAX_SCALE = 6;
const BUTTON_ZOOM_FACTOR = 1.6;

type Props = { dataUri: string; description: string };

/** Zooms by pinch or by buttons, and pans by drag. */
export function ZoomableFigure({ dataUri, description }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const viewport = useSharedValue({ scale: 1, offsetX: 0, offsetY: 0 });

  function updateViewport(scaleFactor: number, changeX = 0, changeY = 0): void {
    'worklet';
    const previous = viewport.get();
    const scale = clamp(previous.scale * scaleFactor, 1, MAX_SCALE);
    const maxOffsetX = (width * (scale - 1)) / 2;
    const maxOffsetY = (height * (scale - 1)) / 2;
    viewport.set({
      scale,
      offsetX: clamp(previous.offsetX + changeX, -maxOffsetX, maxOffsetX),
      offsetY: clamp(previous.offsetY + changeY, -maxOffsetY, maxOffsetY),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => updateViewport(event.scaleChange)),
    Gesture.Pan().onChange((event) => updateViewport(1, event.changeX, event.changeY)),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = viewport.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.frame}>
          <Animated.Image
            accessible
            aria-label={description}
            source={{ uri: dataUri }}
            resizeMode="contain"
            style={[styles.image, transformStyle]}
          />
        </View>
      </GestureDetector>
      <Row justify="center" style={styles.controls}>
        <IconButton
          icon="zoomOut"
          variant="outlined"
          label={t('question.figure.zoomOut')}
          onPress={() => updateViewport(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="zoomIn"
          variant="outlined"
          label={t('question.figure.zoomIn')}
          onPress={() => updateViewport(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
  controls: { padding: GAP.md },
});
