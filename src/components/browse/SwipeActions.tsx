import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { STATUS_TONES } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { quickSteps } from '@/domain/status';
import type { Wish } from '@/domain/types';
import { centered, colors, sizes, spacing, tones } from '@/theme';
import { changeStatus } from './changeStatus';
import { STEP_ICONS } from './WishMenu';

const ACTION_WIDTH = sizes.thumbnail + spacing.md;

/** Slides a row aside to offer its quick status changes. */
export function SwipeActions({
  wish,
  children,
}: {
  wish: Wish;
  /** A browser ends a drag with a click, which an open row must ignore. */
  children: (open: boolean) => ReactNode;
}): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState<Wish | null>(null);
  const steps = quickSteps(wish.status);
  const open = swiped === wish;

  // A recycled row would otherwise stay open for the next wish that it shows.
  useEffect(() => {
    if (swiped === null || swiped === wish) return;
    swipeable.current?.reset();
    setSwiped(null);
  }, [swiped, wish]);

  const actions = (): ReactElement => (
    <View style={[styles.actions, { width: steps.length * ACTION_WIDTH }]}>
      {open &&
        steps.map(({ label, to }) => {
          const { tint, text } = tones[STATUS_TONES[to]];
          return (
            <Touchable
              key={to}
              aria-label={label}
              style={[styles.action, { backgroundColor: tint }]}
              onPress={() => {
                swipeable.current?.close();
                void changeStatus(wish, to);
              }}
            >
              <Icon name={STEP_ICONS[to]} color={text} />
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.3}
                style={[styles.label, { color: text }]}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={sizes.touch}
      renderRightActions={actions}
      onSwipeableOpenStartDrag={() => setSwiped(wish)}
      onSwipeableClose={() => setSwiped(null)}
      childrenContainerStyle={styles.front}
    >
      {children(open)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  front: { backgroundColor: colors.page },
  actions: { flexDirection: 'row' },
  action: { ...centered, flex: 1, padding: spacing.xs },
  label: { textAlign: 'center' },
});
