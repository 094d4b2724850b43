import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSpoken } from '@/hooks/useSpoken';
import { hideToast, useToastStore } from '@/stores/toastStore';
import { centered, colors, radius, row, sizes, spacing, tones } from '@/theme';

const SHOWN_MS = 5000;
const ABOVE_FOOT_BAR = sizes.field + spacing.lg;

export function Toaster(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const { bottom } = useSafeAreaInsets();

  useSpoken(toast?.text);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { text, action } = toast;
  return (
    // The newest portal is drawn on top, so each message gets its own.
    <Portal key={text}>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        style={[styles.stage, { bottom: bottom + ABOVE_FOOT_BAR }]}
      >
        <View role="status" style={[styles.toast, !action && styles.passive]}>
          <Text variant="small" numberOfLines={4} style={styles.text}>
            {text}
          </Text>
          {action && (
            <Touchable
              aria-label={action.label}
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text variant="strong" style={styles.actionText}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </KeyboardStickyView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...row,
    width: '100%',
    maxWidth: sizes.sheet,
    minHeight: sizes.field,
    borderRadius: radius.md,
    backgroundColor: colors.ink,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, color: colors.card },
  action: { ...centered, paddingHorizontal: spacing.md },
  actionText: { color: tones.amber.tint },
});
