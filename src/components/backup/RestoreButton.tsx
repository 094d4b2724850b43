import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { chooseBackup } from '@/stores/backup/backupFlow';

/** For the empty first screen, which is where a new phone starts. */
export function RestoreButton(): ReactElement {
  return <Button kind="plain" label="Restore from a backup" onPress={chooseBackup} />;
}
