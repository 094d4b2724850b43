import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { isBackupDue } from '@/domain/library/backup';
import { useWishes, useWishesReady } from '@/hooks/library/useLibrary';
import { backUp } from '@/stores/backup/backupFlow';
import { showErrorOnFailure } from '@/stores/screen/messageStore';
import { useRecoveryStore } from '@/stores/backup/recoveryCopySync';
import { changeSetting, useSettingsStore } from '@/stores/preferences/settingsStore';
import { cardBox, colors, row, spacing } from '@/theme';

/** Says that the wishes came back from the recovery copy. */
export function RecoveryNotice(): ReactElement | null {
  const recovered = useRecoveryStore((state) => state.recovered);
  if (!recovered) return null;
  return (
    <Notice text="The device had emptied the app's storage. Your wishes were brought back from a recovery copy, as they were when you last left the app.">
      <Button
        kind="outlined"
        label="Got it"
        onPress={() => useRecoveryStore.setState({ recovered: false })}
      />
    </Notice>
  );
}

const dismiss = (): unknown =>
  showErrorOnFailure(changeSetting('backupDismissedAt', new Date().toISOString()));

export function BackupSuggestion(): ReactElement | null {
  const ready = useWishesReady();
  const wishes = useWishes();
  const lastBackupAt = useSettingsStore((settings) => settings.lastBackupAt);
  const backupDismissedAt = useSettingsStore((settings) => settings.backupDismissedAt);
  const due = useMemo(
    () => isBackupDue(wishes, { lastBackupAt, backupDismissedAt }, new Date()),
    [wishes, lastBackupAt, backupDismissedAt]
  );
  return ready && due ? <SuggestionCard hasBackup={lastBackupAt !== null} /> : null;
}

const SuggestionCard = memo(function SuggestionCard({
  hasBackup,
}: {
  hasBackup: boolean;
}): ReactElement {
  return (
    <View style={styles.card}>
      <Text variant="small" quiet>
        {hasBackup
          ? 'Your latest wishes are in no backup, and would go with this device.'
          : 'Your wishes are only on this device. A backup keeps them if it is lost.'}
      </Text>
      <View style={styles.actions}>
        <Button kind="outlined" label="Back up now" onPress={backUp} />
        <Button kind="plain" label="Not now" onPress={dismiss} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...cardBox, gap: spacing.sm, padding: spacing.md, borderColor: colors.hairline },
  actions: { ...row, flexWrap: 'wrap', gap: spacing.sm },
});
