import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { quickSteps } from '@/domain/wish/status';
import type { Wish } from '@/domain/types';
import { sizes, spacing } from '@/theme';

export const ACTION_WIDTH = sizes.thumbnail + spacing.xs;

const SLOP = 10;
/** A flick counts as this many seconds of further travel. */
const FLICK_SECONDS = 0.1;

type WishAt = (y: number) => Wish | undefined;

interface SwipeTracker {
  /** How far the actions are out. */
  revealedWidth: Animated.Value;
  close: () => void;
  /** A browser ends a drag with a click, which must not count as a press. */
  dragging: () => boolean;
  /** Closes the actions. False if the press only ended a drag, or was on the open row. */
  allowsPress: (wish: Wish) => boolean;
  /** Sets the function that finds the wish under a touch. */
  setRowLookup: (wishAt: WishAt) => void;
  createGesture: (reducedMotion: boolean) => PanGesture;
}

export interface Swipe extends SwipeTracker {
  /** For the view that holds the rows. */
  gesture: PanGesture;
  /** The one wish whose actions are out. */
  wish: Wish | null;
}

/** Keeps a swipe's state outside React, as it changes with every move of the finger. */
function trackSwipes(onOpen: (wish: Wish | null) => void): SwipeTracker {
  const revealedWidth = new Animated.Value(0);
  // Not variables: Babel makes each gesture callback a worklet, which gets a copy of those.
  const live = {
    wishAt: undefined as WishAt | undefined,
    open: null as Wish | null,
    touchY: 0,
    startWidth: 0,
    dragging: false,
  };
  const width = (): number => (live.open ? quickSteps(live.open.status).length * ACTION_WIDTH : 0);
  const close = (): void => {
    if (live.open !== null) onOpen((live.open = null));
  };
  return {
    revealedWidth,
    close,
    dragging: () => live.dragging,
    allowsPress(pressed) {
      if (live.dragging) return false;
      const allowed = pressed !== live.open;
      close();
      return allowed;
    },
    setRowLookup: (latest) => void (live.wishAt = latest),
    createGesture: (reducedMotion) =>
      Gesture.Pan()
        .runOnJS(true)
        .failOffsetY([-2 * SLOP, 2 * SLOP])
        .onBegin(({ y }) => (live.touchY = y))
        .onStart(() => {
          const touched = live.wishAt?.(live.touchY) ?? null;
          live.startWidth = touched === live.open ? width() : 0;
          live.dragging = true;
          revealedWidth.setValue(live.startWidth);
          onOpen((live.open = touched));
        })
        .onUpdate(({ translationX }) =>
          revealedWidth.setValue(Math.min(Math.max(live.startWidth - translationX, 0), width()))
        )
        .onEnd(({ translationX, velocityX }) => {
          const pulled = -translationX - FLICK_SECONDS * velocityX;
          const stays = live.startWidth > 0 ? pulled > -sizes.touch : pulled > sizes.touch;
          Animated.timing(revealedWidth, {
            toValue: stays ? width() : 0,
            duration: reducedMotion ? 0 : 140,
            useNativeDriver: Platform.OS !== 'web',
          }).start(({ finished }) => finished && !stays && close());
          setTimeout(() => (live.dragging = false));
        }),
  };
}

/**
 * One gesture serves every row, so only one can be open, and a row costs nothing to swipe. Drags
 * that begin within `topInset` of the top are left to the search field.
 */
export function useSwipe(enabled: boolean, topInset: number, wishAt: WishAt): Swipe {
  const [wish, setWish] = useState<Wish | null>(null);
  const [tracker] = useState(() => trackSwipes(setWish));
  const reducedMotion = useReducedMotion();
  useLayoutEffect(() => tracker.setRowLookup(wishAt));
  useFocusEffect(useCallback(() => tracker.close, [tracker]));

  const open = wish !== null;
  const gesture = useMemo(
    () =>
      tracker
        .createGesture(reducedMotion)
        .enabled(enabled)
        .hitSlop({ top: -topInset })
        .activeOffsetX(open ? [-SLOP, SLOP] : -SLOP),
    [tracker, reducedMotion, enabled, topInset, open]
  );
  return { ...tracker, gesture, wish };
}
