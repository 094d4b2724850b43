import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatTime } from '@/domain/dates/dates';
import { deviceLocale } from '@/services/device/locale';
import { showMessage, showErrorOnFailure } from '@/stores/screen/messageStore';
import { watchForFirstDecisionDate } from '@/stores/subscriptions/reminderOffer';
import { NOTIFICATIONS_REFUSED, setRemindersEnabled } from '@/stores/subscriptions/reminderSync';
import { useSettingsStore } from '@/stores/preferences/settingsStore';

/** Offers reminders once, after the first decision date that is set while they are off. */
export function ReminderOffer(): ReactElement | null {
  const [open, setOpen] = useState(false);
  const time = useSettingsStore((settings) => settings.reminderTime);
  // Saving a date often leads on to another screen, and the offer has to outlast that.
  const path = usePathname();
  useEffect(() => watchForFirstDecisionDate(() => setOpen(true)), []);
  if (!open) return null;

  const close = (): void => setOpen(false);
  const turnOn = async (): Promise<void> => {
    close();
    showMessage((await setRemindersEnabled(true)) ? 'Reminders are on' : NOTIFICATIONS_REFUSED);
  };
  return (
    <Sheet key={path} title="Remind you on the day?" onClose={close}>
      <Text>
        {`Get a notification at ${formatTime(time, deviceLocale())} when it is time to decide. Either way, the wish will show under “To decide”.`}
      </Text>
      <Button label="Turn on reminders" onPress={() => showErrorOnFailure(turnOn())} />
      <Button kind="outlined" label="No thanks" onPress={close} />
    </Sheet>
  );
}
