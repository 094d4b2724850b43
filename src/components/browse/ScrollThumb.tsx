import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { cardBox, cardShadow, centered, colors, radius, sizes, spacing } from '@/theme';
import { FACT_SCALE } from './cellSize';

export const THUMB_HEIGHT = sizes.field;
const FADE_MS = 160;

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DIRECTIONS: Record<string, 1 | -1 | undefined> = {
  increment: 1,
  decrement: -1,
  ArrowDown: 1,
  ArrowUp: -1,
};

interface HandleProps {
  percent: number;
  shown: boolean;
  gesture: PanGesture;
  onStep: (direction: 1 | -1) => void;
  onKeyboardFocus: (focused: boolean) => void;
}

interface Props extends HandleProps {
  /** Where its track begins, and how far it moves while the view scrolls through `range`. */
  top: number;
  length: number;
  range: number;
  scrollY: Animated.Value;
  title: string | undefined;
  subtitle: string | undefined;
  /** Dragged or focused, which shows its label. */
  held: boolean;
}

export const ScrollThumb = memo(function ScrollThumb(props: Props): ReactElement {
  const { top, length, range, scrollY, title, subtitle, held, ...handleProps } = props;
  const translateY = useMemo(
    () =>
      scrollY.interpolate({
        inputRange: [0, range],
        outputRange: [0, length],
        extrapolate: 'clamp',
      }),
    [scrollY, range, length]
  );

  return (
    <Animated.View style={[{ top, transform: [{ translateY }] }, styles.carriage]}>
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
      <Handle {...handleProps} valueText={[title, subtitle].filter(Boolean).join(', ')} />
    </Animated.View>
  );
});

/** The part that is dragged. It does not depend on the track, so a new layout does not redraw it. */
const Handle = memo(function Handle(props: HandleProps & { valueText: string }): ReactElement {
  const { percent, valueText, shown, gesture, onStep, onKeyboardFocus } = props;
  const reducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: Number(shown),
      duration: reducedMotion ? 0 : FADE_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [opacity, shown, reducedMotion]);

  const step = (command: string): boolean => {
    const direction = DIRECTIONS[command];
    if (direction) onStep(direction);
    return direction !== undefined;
  };
  const roleProps = Platform.select<object>({
    web: {
      role: 'slider',
      tabIndex: 0,
      'aria-orientation': 'vertical',
      'aria-valuenow': percent,
      onKeyDown: (event: KeyboardEvent) => step(event.key) && event.preventDefault(),
      onFocus: ({ target }: FocusEvent) =>
        onKeyboardFocus((target as Element).matches(':focus-visible')),
      onBlur: () => onKeyboardFocus(false),
    },
    default: { accessibilityRole: 'adjustable' },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        aria-label="Fast scroll"
        aria-valuetext={valueText}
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
  );
});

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
    paddingHorizontal: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  onInk: { color: colors.card, textAlign: 'center' },
});
