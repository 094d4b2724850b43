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
const CARRY = 0.1;

type WishAt = (y: number) => Wish | undefined;

interface Swiping {
  /** How far the actions are out. */
  reach: Animated.Value;
  close: () => void;
  /** A browser ends a drag with a click, which must not count as a press. */
  dragging: () => boolean;
  /** Closes the actions. False if the press only ended a drag, or was on the open row. */
  allowsPress: (wish: Wish) => boolean;
  /** Tells it where the rows are. */
  aim: (wishAt: WishAt) => void;
  pan: (still: boolean) => PanGesture;
}

export interface Swipe extends Swiping {
  /** For the view that holds the rows. */
  gesture: PanGesture;
  /** The one wish whose actions are out. */
  wish: Wish | null;
}

/** What a finger changes between two renders is held here, outside React. */
function trackSwipes(onOpen: (wish: Wish | null) => void): Swiping {
  const reach = new Animated.Value(0);
  // Not variables: Babel makes each gesture callback a worklet, which gets a copy of those.
  const live = {
    wishAt: undefined as WishAt | undefined,
    open: null as Wish | null,
    touchedAt: 0,
    from: 0,
    dragging: false,
  };
  const width = (): number => (live.open ? quickSteps(live.open.status).length * ACTION_WIDTH : 0);
  const close = (): void => {
    if (live.open !== null) onOpen((live.open = null));
  };
  return {
    reach,
    close,
    dragging: () => live.dragging,
    allowsPress(pressed) {
      if (live.dragging) return false;
      const allowed = pressed !== live.open;
      close();
      return allowed;
    },
    aim: (latest) => void (live.wishAt = latest),
    pan: (still) =>
      Gesture.Pan()
        .runOnJS(true)
        .failOffsetY([-2 * SLOP, 2 * SLOP])
        .onBegin(({ y }) => (live.touchedAt = y))
        .onStart(() => {
          const touched = live.wishAt?.(live.touchedAt) ?? null;
          live.from = touched === live.open ? width() : 0;
          live.dragging = true;
          reach.setValue(live.from);
          onOpen((live.open = touched));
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
        }),
  };
}

/**
 * One gesture serves every row, so only one can be open, and a row costs nothing to swipe. Drags
 * that begin within `topInset` of the top are left to the search field.
 */
export function useSwipe(enabled: boolean, topInset: number, wishAt: WishAt): Swipe {
  const [wish, setWish] = useState<Wish | null>(null);
  const [swiping] = useState(() => trackSwipes(setWish));
  const still = useReducedMotion();
  useLayoutEffect(() => swiping.aim(wishAt));
  useFocusEffect(useCallback(() => swiping.close, [swiping]));

  const open = wish !== null;
  const gesture = useMemo(
    () =>
      swiping
        .pan(still)
        .enabled(enabled)
        .hitSlop({ top: -topInset })
        .activeOffsetX(open ? [-SLOP, SLOP] : -SLOP),
    [swiping, still, enabled, topInset, open]
  );
  return { ...swiping, gesture, wish };
}
