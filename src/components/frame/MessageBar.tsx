import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { useFootBarStore } from '@/stores/screen/footBarStore';
import {
  hideMessage,
  useMessageStore,
  type Message,
  type MessageAction,
} from '@/stores/screen/messageStore';
import { useSheetStore } from '@/stores/screen/sheetStore';
import { centered, colors, radius, row, sizes, spacing, tones } from '@/theme';

const SHOWN_MS = 5000;

function renderAction({ label, onPress }: MessageAction): ReactElement {
  return (
    <Touchable
      key={label}
      aria-label={label}
      style={styles.action}
      onPress={() => {
        hideMessage();
        onPress();
      }}
    >
      <Text variant="strong" maxFontSizeMultiplier={1.4} style={styles.actionText}>
        {label}
      </Text>
    </Touchable>
  );
}

export function MessageBar(): ReactElement | null {
  const message = useMessageStore((state) => state.message);

  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message || message.stays) return;
    const timer = setTimeout(hideMessage, message.actions.length > 0 ? 2 * SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  useEffect(() => {
    if (!message) useFootBarStore.setState({ messageRoom: 0 });
  }, [message]);

  // The newest portal is drawn on top, so each message gets its own.
  return message && <PositionedMessage key={message.text} message={message} />;
}

function reserveSpace({ nativeEvent }: LayoutChangeEvent): void {
  useFootBarStore.setState({ messageRoom: nativeEvent.layout.height + 2 * spacing.sm });
}

/**
 * A message covers no control: space is reserved for it between the page and the foot bar. If it
 * appears while a sheet is open, it shows at the top instead, and leaves the sheet's Close button free.
 */
function PositionedMessage({
  message: { text, actions, stays },
}: {
  message: Message;
}): ReactElement {
  const footBar = useFootBarStore((state) => state.height);
  const { top, bottom } = useSafeAreaInsets();
  const sheetOpen = useSheetStore(({ open }) => open > 0);
  const [overSheet, setOverSheet] = useState(sheetOpen);
  if (overSheet && !sheetOpen) setOverSheet(false);
  const position = overSheet
    ? { top: top + spacing.sm }
    : { bottom: bottom + footBar + spacing.sm };
  // The last action stands beside the text, and any others on a line of their own.
  return (
    <Portal>
      <KeyboardStickyView
        enabled={!overSheet}
        offset={{ opened: bottom }}
        style={[styles.stage, position]}
      >
        <View style={[styles.lane, overSheet && styles.besideClose]}>
          <View
            role="status"
            onLayout={reserveSpace}
            style={[styles.message, actions.length === 0 && styles.passive]}
          >
            <View style={styles.line}>
              <Text variant="small" maxFontSizeMultiplier={1.4} style={styles.text}>
                {text}
              </Text>
              {actions.slice(-1).map(renderAction)}
              {stays && (
                <Touchable aria-label="Dismiss" style={styles.dismiss} onPress={hideMessage}>
                  <Icon name="close" color={colors.card} />
                </Touchable>
              )}
            </View>
            {actions.length > 1 && (
              <View style={styles.extraActions}>{actions.slice(0, -1).map(renderAction)}</View>
            )}
          </View>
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
  lane: { width: '100%', maxWidth: sizes.sheet, pointerEvents: 'box-none' },
  besideClose: { paddingEnd: sizes.touch + spacing.md },
  message: { borderRadius: radius.md, backgroundColor: colors.ink },
  line: { ...row, minHeight: sizes.field },
  extraActions: {
    ...row,
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    borderTopWidth: 1,
    borderColor: colors.quiet,
  },
  passive: { pointerEvents: 'none' },
  // Without `minWidth`, a browser lets a long word push the buttons out of the bar.
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.card,
  },
  action: { ...centered, paddingHorizontal: spacing.md },
  dismiss: centered,
  actionText: { color: tones.amber.tint },
});
