import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShareReceiver } from '@/components/capture/ShareReceiver';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useKeyboardInUse } from './useKeyboardInUse';
import { useWishesReady } from '@/hooks/library/useLibrary';
import { notifications } from '@/services/reminders/notifications';
import { useLoadStore } from '@/stores/library/loadStore';
import { useSheetStore } from '@/stores/screen/sheetStore';
import { openLibrary } from '@/stores/startup/openLibrary';
import { openWish } from '@/services/navigation';
import { PlainStack } from './PlainStack';

const LOAD_ERRORS = {
  failed: {
    title: "Couldn't open your wishes",
    text: "The device's storage didn't answer. Nothing has been changed or lost.",
  },
  newer: {
    title: 'Update the app',
    text: 'Your wishes were saved by a newer version of the app. They are untouched.',
  },
};

export function RootStack(): ReactElement {
  const phase = useLoadStore((state) => state.phase);
  const covered = useSheetStore((state) => state.open > 0);
  const keysUsed = useKeyboardInUse(covered);
  const ready = useWishesReady();

  useEffect(() => (ready ? notifications.onOpen(openWish) : undefined), [ready]);

  if (phase === 'failed' || phase === 'newer') {
    return (
      <Screen>
        <EmptyState
          icon="lock-closed-outline"
          {...LOAD_ERRORS[phase]}
          action="Try again"
          onPress={openLibrary}
        />
      </Screen>
    );
  }
  // `inert` keeps a browser's Tab key inside the sheet. Changing it restyles every screen, so it is
  // set only once the keyboard is used. The sheet's scrim already blocks touches.
  const underSheet = { 'aria-hidden': covered, inert: keysUsed };
  return (
    <View {...underSheet} collapsable={false} style={styles.fill}>
      <PlainStack />
      <ShareReceiver />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
