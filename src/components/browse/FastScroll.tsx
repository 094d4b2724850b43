import { useEffect, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { labelAt, offsetForDrag, offsetForStep, type ScrollMap } from '@/domain/browse/fastScroll';
import { cardBox, cardShadow, centered, colors, radius, sizes, spacing } from '@/theme';
import { FACT_SCALE } from './cellSize';

const THUMB_HEIGHT = sizes.field;
const SHOWN_FOR_MS = 1500;
const FADE_MS = 160;
/** A drag this far sideways is a row's swipe, unless it has already gone up or down. */
const SLOP = { vertical: 6, sideways: 8 };

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DIRECTIONS: Record<string, 1 | -1 | undefined> = {
  increment: 1,
  decrement: -1,
  ArrowDown: 1,
  ArrowUp: -1,
};

interface Props {
  map: ScrollMap;
  /** Where the view stands, in the map's offsets. */
  offset: number;
  scrollY: Animated.Value;
  onJump: (offset: number) => void;
}

interface Track extends Props {
  length: number;
}

const shareScrolled = ({ map: { start, end }, offset }: Props): number =>
  Math.min(Math.max((offset - start) / (end - start), 0), 1);

/** The gesture is made once, and is told of each new track. */
function createDrag(onDragging: (dragging: boolean) => void): {
  gesture: PanGesture;
  setTrack: (track: Track) => void;
} {
  // Not variables: Babel makes each gesture callback a worklet, which gets a copy of those.
  const live = { track: null as Track | null, startShare: 0, startY: 0 };
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SLOP.vertical, SLOP.vertical])
    .failOffsetX([-SLOP.sideways, SLOP.sideways])
    // The thumb moves under the finger, so only positions on the screen can be compared.
    .onBegin(({ absoluteY }) => (live.startY = absoluteY))
    .onStart(() => {
      live.startShare = live.track ? shareScrolled(live.track) : 0;
      onDragging(true);
    })
    .onUpdate(({ absoluteY }) => {
      if (live.track === null) return;
      const { map, offset, length, onJump } = live.track;
      const target = offsetForDrag(map, live.startShare + (absoluteY - live.startY) / length);
      if (target !== offset) onJump(target);
    })
    .onFinalize(() => onDragging(false));
  return { gesture, setTrack: (track) => void (live.track = track) };
}

/** Whether the view has scrolled, or been held by its thumb, within the last moments. */
function useRecentlyMoved(offset: number, held: boolean): boolean {
  const [restingAt, setRestingAt] = useState<number | null>(offset);
  if (restingAt !== null && (held || offset !== restingAt)) setRestingAt(null);
  useEffect(() => {
    if (held) return;
    const timer = setTimeout(() => setRestingAt(offset), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [offset, held]);
  return restingAt === null;
}

/** A thumb at the edge of a long view. It shows while the view moves, and screen readers always find it. */
export function FastScroll(props: Props): ReactElement {
  const { map, offset, scrollY, onJump } = props;
  const [dragging, setDragging] = useState(false);
  const [focused, setFocused] = useState(false);
  const held = dragging || focused;
  const scrolled = Math.round(offset - map.start);
  // At the very top, it would only be in the way of the header's controls.
  const shown = (useRecentlyMoved(scrolled, held) && scrolled > 0) || held;

  // The track begins below the sticky heading.
  const top = map.grid.headingHeight + spacing.sm;
  const length = Math.max(map.viewport - top - THUMB_HEIGHT - spacing.sm, 1);
  const range = map.end - map.start;
  const translateY = useMemo(
    () =>
      scrollY.interpolate({
        inputRange: [0, range],
        outputRange: [0, length],
        extrapolate: 'clamp',
      }),
    [scrollY, range, length]
  );

  const [drag] = useState(() => createDrag(setDragging));
  useLayoutEffect(() => drag.setTrack({ ...props, length }));

  const reducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: Number(shown),
      duration: reducedMotion ? 0 : FADE_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [opacity, shown, reducedMotion]);

  const { section, value } = labelAt(map, offset);
  const [title, subtitle] = [section, value].filter((text) => text !== null);
  const step = (command: string): boolean => {
    const direction = DIRECTIONS[command];
    if (direction) onJump(offsetForStep(map, offset, direction));
    return direction !== undefined;
  };
  const roleProps = Platform.select<object>({
    web: {
      role: 'slider',
      tabIndex: 0,
      'aria-orientation': 'vertical',
      'aria-valuenow': Math.round(100 * shareScrolled(props)),
      onKeyDown: (event: KeyboardEvent) => step(event.key) && event.preventDefault(),
      onFocus: ({ target }: FocusEvent) =>
        setFocused((target as Element).matches(':focus-visible')),
      onBlur: () => setFocused(false),
    },
    default: { accessibilityRole: 'adjustable' },
  });

  return (
    <Animated.View style={[styles.carriage, { top, transform: [{ translateY }] }]}>
      {held && title !== undefined && (
        <View aria-hidden testID="scroll-label" style={styles.bubble}>
          <Text
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={FACT_SCALE}
            style={styles.onInk}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={FACT_SCALE}
              variant="small"
              style={styles.onInk}
            >
              {subtitle}
            </Text>
          )}
        </View>
      )}
      <GestureDetector gesture={drag.gesture}>
        <View
          accessible
          collapsable={false}
          aria-label="Fast scroll"
          aria-valuetext={[title, subtitle].filter(Boolean).join(', ')}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
          {...roleProps}
          style={[styles.target, !shown && styles.untouchable]}
        >
          {/* Only the picture fades, as VoiceOver skips a transparent control. */}
          <Animated.View style={[styles.thumb, { opacity }]}>
            <Icon name="chevron-expand" size={sizes.smallIcon} />
          </Animated.View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  carriage: {
    position: 'absolute',
    left: spacing.md,
    right: 0,
    height: THUMB_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    // Keeps the label clear of the finger.
    gap: spacing.lg,
    pointerEvents: 'box-none',
  },
  target: { width: sizes.touch, alignItems: 'flex-end', paddingEnd: spacing.xs },
  untouchable: { pointerEvents: 'none' },
  thumb: {
    ...cardBox,
    ...cardShadow,
    ...centered,
    flex: 1,
    width: spacing.lg + spacing.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  bubble: {
    justifyContent: 'center',
    alignSelf: 'flex-end',
    flexShrink: 1,
    minHeight: THUMB_HEIGHT,
    paddingVertical: spacing.xs,
    minWidth: THUMB_HEIGHT,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  onInk: { color: colors.card, textAlign: 'center' },
});
