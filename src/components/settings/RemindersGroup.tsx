import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Button } from '@/components/ui/Button';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Field } from '@/components/ui/Field';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Row, RowGroup } from '@/components/ui/Rows';
import { notifications } from '@/services/reminders/notifications';
import { NOTIFICATIONS_REFUSED, setRemindersEnabled } from '@/stores/subscriptions/reminderSync';
import { changeSetting, useSettingsStore } from '@/stores/preferences/settingsStore';
import { showErrorOnFailure } from '@/stores/screen/messageStore';
import { spacing } from '@/theme';

const LABEL = 'Decision-date reminders';

export function RemindersGroup(): ReactElement {
  const { remindersOn, remindersRefused, reminderTime } = useSettingsStore();

  if (!notifications.supported) {
    return (
      <RowGroup caption="Reminders">
        <Row
          label={LABEL}
          hint="Notifications aren't available in a browser. Reminders work in the phone app."
        />
      </RowGroup>
    );
  }
  const toggle = (on: boolean): void => void showErrorOnFailure(setRemindersEnabled(on));
  return (
    <>
      <RowGroup caption="Reminders">
        <Row
          label={LABEL}
          hint="A notification on the day you meant to decide"
          trailing={
            <Switch
              accessibilityLabel={LABEL}
              value={remindersOn}
              onValueChange={toggle}
              hitSlop={spacing.sm}
            />
          }
        />
        <View style={styles.time}>
          <Field label="Reminder time">
            <DateTimeInput
              mode="time"
              label="Reminder time"
              placeholder="Choose a time"
              value={reminderTime}
              onChange={(time) =>
                time !== null && showErrorOnFailure(changeSetting('reminderTime', time))
              }
            />
          </Field>
        </View>
      </RowGroup>
      {remindersRefused && (
        <PermissionNotice text={`${NOTIFICATIONS_REFUSED} They come on once you allow them.`}>
          <Button kind="plain" label="Leave them off" onPress={() => toggle(false)} />
        </PermissionNotice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ time: { padding: spacing.md } });
