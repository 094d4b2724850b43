import type { ReactElement } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';
import { STATUS_TONES } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { quickSteps } from '@/domain/wish/status';
import type { Wish } from '@/domain/types';
import { changeStatus } from '@/stores/actions/planActions';
import { centered, spacing, tones } from '@/theme';
import { STATUS_ICONS } from './statusIcons';
import { ACTION_WIDTH, type Swipe } from './useSwipe';

interface Props {
  wish: Wish;
  swipe: Swipe;
  /** Where the row stands. */
  over: ViewStyle;
  /** A compact row has room for the words only. */
  compact: boolean;
}

/** A row's quick status changes. They slide in over its end, so that its name stays in view. */
export function SwipeActions({ wish, swipe, over, compact }: Props): ReactElement {
  const steps = quickSteps(wish.status);
  const width = steps.length * ACTION_WIDTH;
  const translateX = swipe.revealedWidth.interpolate({
    inputRange: [0, width],
    outputRange: [width, 0],
  });
  return (
    <View style={[styles.clip, over]}>
      <Animated.View style={[styles.actions, { width, transform: [{ translateX }] }]}>
        {steps.map(({ label, to }) => {
          const { tint, text } = tones[STATUS_TONES[to]];
          return (
            <View key={to} style={[styles.ground, { backgroundColor: tint }]}>
              <Touchable
                aria-label={label}
                style={styles.action}
                onPress={() => {
                  if (swipe.dragging()) return;
                  swipe.close();
                  void changeStatus(wish, to);
                }}
              >
                {!compact && <Icon name={STATUS_ICONS[to]} color={text} />}
                <Text
                  variant="caption"
                  maxFontSizeMultiplier={1.15}
                  style={[styles.label, { color: text }]}
                >
                  {label}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    alignItems: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  actions: { flex: 1, flexDirection: 'row' },
  ground: { flex: 1 },
  action: { ...centered, flex: 1, padding: spacing.xs },
  label: { textAlign: 'center' },
});
