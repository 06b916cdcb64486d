import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { layout } from '@/constants/theme';

const DOUBLE_TAP_ZOOM = 2.5;
const MAX_ZOOM = 5;
const SWIPE_DISTANCE = 60;

function keepInFrame(offset: number, length: number, zoom: number): number {
  'worklet';
  const slack = (length * (zoom - 1)) / 2;
  return clamp(offset, -slack, slack);
}

interface ZoomableProps {
  /** A sideways swipe while not zoomed in: 1 asks for the next picture, -1 for the one before. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Pinch or double-tap to look at a scratch closely, and drag to move about. */
export function Zoomable({ onSwipe, children }: ZoomableProps): ReactNode {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM))),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(() => zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(keepInFrame(x.get() + changeX, width, zoom.get()));
      y.set(keepInFrame(y.get() + changeY, height, zoom.get()));
    }),
    Gesture.Pan()
      .maxPointers(1)
      .runOnJS(true)
      .onEnd(({ translationX }, isComplete) => {
        const isSwipe = isComplete && zoom.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
        if (isSwipe) onSwipe(translationX < 0 ? 1 : -1);
      }),
  );

  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: keepInFrame(x.get(), width, zoom.get()) },
      { translateY: keepInFrame(y.get(), height, zoom.get()) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={layout.fill} collapsable={false} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <Animated.View style={[styles.picture, zoomed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, pointerEvents: 'none' } });
