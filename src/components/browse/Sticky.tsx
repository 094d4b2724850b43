import { useMemo, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import type { StickyProps } from './Sticky.types';

/**
 * Stays at the top of a scroll view, moved on the UI thread. `stickyHeaderIndices` does the same,
 * but only for the scroll view's direct children.
 */
export function Sticky(props: StickyProps): ReactElement {
  const { top, height, travel, parentTop, scrollY, children } = props;
  const sticksAt = parentTop + top;
  const translateY = useMemo(
    () =>
      scrollY.interpolate({
        inputRange: [sticksAt, sticksAt + Math.max(travel, 1)],
        outputRange: [0, travel],
        extrapolate: 'clamp',
      }),
    [scrollY, sticksAt, travel]
  );
  return (
    <Animated.View style={[styles.sticky, { top, height, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sticky: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
});
