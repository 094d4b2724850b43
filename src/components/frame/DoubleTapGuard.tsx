import { usePathname } from 'expo-router';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { usePressStore } from '@/stores/screen/pressStore';
import { useSheetStore } from '@/stores/screen/sheetStore';
import { sizes } from '@/theme';

const DOUBLE_TAP_MS = 350;

interface Spot {
  left: number;
  top: number;
}

/**
 * When a tap presses a control, or a screen or sheet comes or goes, the spot under the finger is
 * covered for a moment. A second tap would otherwise act again, or on whatever now stands there.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const path = usePathname();
  const touch = useRef<{ spot: Spot; acted: boolean }>(null);
  const [spot, setSpot] = useState<Spot | null>(null);

  const coverSpot = useCallback(() => {
    if (!touch.current) return;
    touch.current.acted = true;
    setSpot({ ...touch.current.spot });
  }, []);

  const onTouchStart = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean => {
    touch.current = { spot: { left: pageX, top: pageY }, acted: false };
    return false;
  };

  // A long press opens its sheet before the finger lifts, and a browser may then send a click.
  const onTouchEnd = (): void => {
    if (touch.current?.acted) coverSpot();
  };

  useLayoutEffect(coverSpot, [coverSpot, path]);
  useEffect(() => useSheetStore.subscribe(coverSpot), [coverSpot]);
  useEffect(() => usePressStore.subscribe(coverSpot), [coverSpot]);
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    <View
      style={styles.fill}
      onStartShouldSetResponderCapture={onTouchStart}
      onTouchEnd={onTouchEnd}
    >
      {children}
      <View style={styles.clip}>
        {spot && <View collapsable={false} style={[styles.cover, spot]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  cover: {
    position: 'absolute',
    width: sizes.field,
    height: sizes.field,
    margin: -sizes.field / 2,
  },
});
