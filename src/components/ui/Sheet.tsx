import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEscapeToDismiss } from '@/hooks/accessibility/useEscapeToDismiss';
import { registerOpenSheet } from '@/stores/screen/sheetStore';
import { colors, outline, radius, row, sizes, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Drawn through a portal: keep a text field's state inside these, or its caret jumps. */
  children: ReactNode;
  /** Stays in view under the scrolling part. */
  footer?: ReactNode;
  /** Takes the whole height and leaves scrolling to the children. */
  tall?: boolean;
  /** Leaves scrolling to the children, at no more than their own height. */
  unscrolled?: boolean;
  /** Holds typed text, which a stray tap outside must not throw away. */
  holdsWork?: boolean;
  /** Keeps the sheet open when the route changes. */
  staysOpen?: boolean;
  /** Another sheet is open over this one, which keeps its state but takes no input. */
  covered?: boolean;
}

// No slide in a browser, where a busy thread would make the sheet jump from under a finger.
const RISE = Platform.OS === 'web' ? 0 : spacing.xxl;

// A browser makes room for its keyboard by itself.
const Stage = Platform.OS === 'web' ? View : KeyboardAvoidingView;

function ignore(): void {}

/** A bottom sheet, open for as long as it is rendered. Every menu and question is one. */
export function Sheet(props: Props): ReactElement {
  const { title, onClose, children, footer, tall, unscrolled, holdsWork, staysOpen } = props;
  const { covered } = props;
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(reducedMotion ? 1 : 0));
  const [rise] = useState(() => shown.interpolate({ inputRange: [0, 1], outputRange: [RISE, 0] }));

  // Closes when the route changes underneath, as when the user taps a reminder.
  const path = usePathname();
  const [openedOn] = useState(path);
  useEffect(() => {
    if (path !== openedOn && !staysOpen) onClose();
  }, [path, openedOn, staysOpen, onClose]);

  useEscapeToDismiss(covered ? ignore : onClose);
  useEffect(registerOpenSheet, []);
  useEffect(() => {
    Keyboard.dismiss();
    if (reducedMotion) return;
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(shown, { toValue: 1, duration: 160, useNativeDriver }).start();
  }, [shown, reducedMotion]);

  const content = [styles.content, !!footer && styles.aboveFooter];
  return (
    <Portal>
      <Animated.View style={[styles.scrim, { opacity: shown }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={holdsWork ? Keyboard.dismiss : onClose}
          style={styles.fill}
        />
      </Animated.View>
      <Stage behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.stage}>
        <Animated.View
          role="dialog"
          aria-modal={!covered}
          {...{ 'aria-hidden': covered, inert: covered }}
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            tall && styles.fill,
            { marginTop: insets.top + spacing.md, marginBottom: insets.bottom + spacing.sm },
            { opacity: shown, transform: [{ translateY: rise }] },
          ]}
        >
          <View style={styles.header}>
            <Text
              variant="heading"
              role="heading"
              numberOfLines={4}
              maxFontSizeMultiplier={1.6}
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {tall || unscrolled ? (
            <View style={[tall ? styles.fill : styles.yielding, content]}>{children}</View>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Stage>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  yielding: { flexShrink: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  stage: {
    pointerEvents: 'box-none',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
  },
  sheet: {
    ...outline,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheet,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  header: { ...row, padding: spacing.sm, paddingStart: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  aboveFooter: { paddingBottom: spacing.sm },
  footer: { ...row, gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
});
