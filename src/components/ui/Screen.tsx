import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFootBarStore } from '@/stores/screen/footBarStore';
import { colors, column, row, spacing } from '@/theme';

export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** The line at the top of a screen. It expects an icon button at its start. */
export function TopBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.top}>{children}</View>;
}

/** The strip at the foot of a screen, clear of the home bar. It makes room for a message above it. */
export function FootBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const [height, setHeight] = useState(0);
  const room = useFootBarStore(({ messageRoom }) => (focused ? messageRoom : 0));
  useEffect(() => {
    if (focused && height > 0) useFootBarStore.setState({ height });
  }, [focused, height]);
  return (
    <View style={[styles.foot, { marginTop: room, paddingBottom: bottom }]}>
      <View
        style={styles.footContent}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  top: { ...row, ...column, gap: spacing.xs, padding: spacing.xs },
  foot: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.page },
  footContent: { ...column, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
