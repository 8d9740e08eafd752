import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { FigureChunk } from '@certame/contract';

import { applyViewportChange, type ViewportChange } from '../../domain/richText/figureViewport';
import { GAP } from '../../theme/tokens';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

const INITIAL_VIEWPORT = { scale: 1, offsetX: 0, offsetY: 0 };
const BUTTON_ZOOM_FACTOR = 1.6;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;

type Props = { figure: FigureChunk; description: string };

/** Zooms by pinch, double tap or buttons, and pans by drag. */
export function ZoomableFigure({ figure: { dataUri, width, height }, description }: Props) {
  const { t } = useTranslation();
  const frameSize = useSharedValue({ width, height });
  const viewport = useSharedValue(INITIAL_VIEWPORT);

  function updateViewport(change: ViewportChange): void {
    'worklet';
    viewport.set(applyViewportChange(viewport.get(), change, { width, height }, frameSize.get()));
  }

  function toggleZoom(): void {
    'worklet';
    if (viewport.get().scale > 1) viewport.set(INITIAL_VIEWPORT);
    else updateViewport({ scaleChange: DOUBLE_TAP_ZOOM_FACTOR });
  }

  const gesture = Gesture.Race(
    Gesture.Tap().numberOfTaps(2).onStart(toggleZoom),
    Gesture.Simultaneous(
      Gesture.Pinch().onChange(updateViewport),
      Gesture.Pan().onChange(updateViewport),
    ),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = viewport.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.frame}
          onLayout={(event) => frameSize.set(event.nativeEvent.layout)}
        >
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
          onPress={() => updateViewport({ scaleChange: 1 / BUTTON_ZOOM_FACTOR })}
        />
        <IconButton
          icon="zoomIn"
          variant="outlined"
          label={t('question.figure.zoomIn')}
          onPress={() => updateViewport({ scaleChange: BUTTON_ZOOM_FACTOR })}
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
