import { useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spacing } from '@/theme';
import { fittedSize, MAX_SCALE, movedBy, scaledBy, UNZOOMED } from './zoom';

const DOUBLE_TAP_STEP = 2.5;

type Limit = 'min' | 'max' | null;

interface Zooming {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  /** The end of the range that the scale has reached, if any. */
  limit: Limit;
  /** Zooms around the middle of the screen. */
  zoomBy: (factor: number) => void;
}

/**
 * Pinch, drag and double tap for a full-screen picture, whose width over its height is `ratio`.
 * They run on the UI thread, and React renders only when `limit` changes.
 */
export function useZoom(ratio: number): Zooming {
  const { width, height } = useWindowDimensions();
  const frame = { width, height };
  const picture = fittedSize(frame, ratio);
  const zoom = useSharedValue(UNZOOMED);

  const [limit, setLimit] = useState<Limit>('min');
  useAnimatedReaction(
    (): Limit => {
      const { scale } = zoom.get();
      if (scale === MAX_SCALE) return 'max';
      return scale === UNZOOMED.scale ? 'min' : null;
    },
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setLimit, current);
    }
  );

  const zoomAt = (factor: number, x: number, y: number): void => {
    'worklet';
    const focus = { x: x - width / 2, y: y - height / 2 };
    zoom.set(scaledBy(zoom.get(), factor, focus, frame, picture));
  };
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoomAt(scaleChange, focalX, focalY)
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX: x, changeY: y }) =>
        zoom.set(movedBy(zoom.get(), { x, y }, frame, picture))
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(spacing.lg)
      .onStart(({ x, y }) => {
        if (zoom.get().scale > UNZOOMED.scale) zoom.set(UNZOOMED);
        else zoomAt(DOUBLE_TAP_STEP, x, y);
      })
  );
  const style = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture, style, limit, zoomBy: (factor) => zoomAt(factor, width / 2, height / 2) };
}
