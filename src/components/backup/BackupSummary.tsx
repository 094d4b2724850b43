import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Rows';
import { dateToDay, formatDay, formatTime, dateToTime } from '@/domain/dates/dates';
import { deviceLocale } from '@/services/device/locale';
import type { BackupCounts } from '@/stores/backup/backupFlow';

/** What a backup holds. */
export function BackupSummary({ createdAt, lists, wishes, pictures }: BackupCounts): ReactElement {
  const locale = deviceLocale();
  const made = new Date(createdAt);
  const time = formatTime(dateToTime(made), locale).replaceAll(' ', '\u00a0');
  return (
    <RowGroup>
      <Row label="Made" value={`${formatDay(dateToDay(made), locale)}, ${time}`} />
      <Row label="Lists" value={lists.toLocaleString(locale)} />
      <Row label="Wishes" value={wishes.toLocaleString(locale)} />
      <Row label="Pictures" value={pictures.toLocaleString(locale)} />
    </RowGroup>
  );
}
