import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Rows';
import { instantToDay, formatDay } from '@/domain/dates/dates';
import { deviceLocale } from '@/services/device/locale';
import { backUp, chooseBackup } from '@/stores/backup/backupFlow';
import { useSettingsStore } from '@/stores/preferences/settingsStore';

export function BackupGroup(): ReactElement {
  const last = useSettingsStore((settings) => settings.lastBackupAt);
  const day = last && formatDay(instantToDay(last), deviceLocale());
  return (
    <RowGroup caption="Backup">
      <Row
        icon="archive-outline"
        label="Back up now"
        hint={day ? `Last backup: ${day}` : 'No backup yet'}
        onPress={backUp}
      />
      <Row icon="refresh-outline" label="Restore from a backup" onPress={chooseBackup} />
    </RowGroup>
  );
}
