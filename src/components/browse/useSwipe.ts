import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { quickSteps } from '@/domain/status';
import type { Wish } from '@/domain/types';
import { sizes, spacing } from '@/theme';

export const ACTION_WIDTH = sizes.thumbnail + spacing.xs;

const SLOP = 10;
/** A flick counts as this many seconds of further travel. */
const CARRY = 0.1;

export interface Swipe {
  /** For the view that holds the rows. */
  gesture: PanGesture;
  /** The one wish whose actions are out. */
  wish: Wish | null;
  /** How far they are out. */
  reach: Animated.Value;
  close: () => void;
  /** A browser ends a drag with a click, which must not count as a press. */
  dragging: () => boolean;
  /** Closes the actions. False if the press only ended a drag, or was on the open row. */
  allowsPress: (wish: Wish) => boolean;
}

/** One gesture serves every row, so only one can be open, and a row costs nothing to swipe. */
export function useSwipe(enabled: boolean, wishAt: (y: number) => Wish | undefined): Swipe {
  const [wish, setWish] = useState<Wish | null>(null);
  const [reach] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();
  const live = useRef({ wish, wishAt, y: 0, from: 0, dragging: false }).current;
  live.wishAt = wishAt;

  const close = useCallback(() => {
    if (live.wish !== null) setWish((live.wish = null));
  }, [live]);
  useFocusEffect(useCallback(() => close, [close]));

  const open = wish !== null;
  const gesture = useMemo(() => {
    const width = (): number =>
      live.wish ? quickSteps(live.wish.status).length * ACTION_WIDTH : 0;
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(enabled)
      .activeOffsetX(open ? [-SLOP, SLOP] : -SLOP)
      .failOffsetY([-2 * SLOP, 2 * SLOP])
      .onBegin(({ y }) => (live.y = y))
      .onStart(() => {
        const touched = live.wishAt(live.y) ?? null;
        live.from = touched === live.wish ? width() : 0;
        live.dragging = true;
        reach.setValue(live.from);
        setWish((live.wish = touched));
      })
      .onUpdate(({ translationX }) =>
        reach.setValue(Math.min(Math.max(live.from - translationX, 0), width()))
      )
      .onEnd(({ translationX, velocityX }) => {
        const pulled = -translationX - CARRY * velocityX;
        const stays = live.from > 0 ? pulled > -sizes.touch : pulled > sizes.touch;
        Animated.timing(reach, {
          toValue: stays ? width() : 0,
          duration: still ? 0 : 140,
          useNativeDriver: Platform.OS !== 'web',
        }).start(({ finished }) => finished && !stays && close());
        setTimeout(() => (live.dragging = false));
      });
  }, [enabled, open, still, live, reach, close]);

  const allowsPress = useCallback(
    (pressed: Wish) => {
      if (live.dragging) return false;
      const allowed = pressed !== live.wish;
      close();
      return allowed;
    },
    [live, close]
  );

  return { gesture, wish, reach, close, dragging: () => live.dragging, allowsPress };
}
