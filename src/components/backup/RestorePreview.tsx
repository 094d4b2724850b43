import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { Text } from '@/components/ui/Text';
import { TickRow } from '@/components/ui/TickRow';
import { compareWithBackup, renameClashingLists } from '@/domain/library/backup';
import { countWishes, quoted } from '@/domain/text/text';
import type { CheckedBackup } from '@/services/backup/readBackup';
import { deviceLocale } from '@/services/device/locale';
import { restore } from '@/stores/backup/backupFlow';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { BackupSummary } from './BackupSummary';
import { LaterVersions } from './LaterVersions';

const WHAT_GOES = "This device's versions go, with their pictures, prices and budgets.";

/** Such as "3 wishes and 1 list". Empty for none of either. */
function countBoth({ length: wishes }: unknown[], { length: lists }: unknown[]): string {
  const locale = deviceLocale();
  return [
    wishes > 0 && countWishes(wishes, locale),
    lists > 0 && `${lists.toLocaleString(locale)} ${lists === 1 ? 'list' : 'lists'}`,
  ]
    .filter(Boolean)
    .join(' and ');
}

interface Props {
  backup: CheckedBackup;
  replaceAtFirst?: boolean;
}

/** What a checked backup holds, and what restoring it would do. */
export function RestorePreview({ backup, replaceAtFirst = false }: Props): ReactElement {
  const { createdAt, contents, pictures } = backup;
  const library = useLibraryStore();
  const { wishes, lists } = useMemo(
    () => compareWithBackup(library, contents),
    [library, contents]
  );
  const [ticked, setTicked] = useState(replaceAtFirst);
  const added = countBoth(wishes.added, lists.added);
  const later = countBoth(wishes.later, lists.later);
  const replace = ticked && later !== '';
  const newNames = renameClashingLists(library.lists, lists, replace);
  const offer = `Replace ${later} that the backup has in a later version`;
  return (
    <>
      <BackupSummary
        createdAt={createdAt}
        lists={contents.lists.length}
        wishes={contents.wishes.length}
        pictures={pictures.size}
      />
      <Text>
        {added ? `Restoring adds ${added}.` : 'It has no wish that this device lacks.'}
        {later === '' && ' Nothing on this device is deleted.'}
      </Text>
      {later !== '' && (
        <>
          <TickRow
            label={`${offer}. ${WHAT_GOES}`}
            ticked={ticked}
            onToggle={() => setTicked(!ticked)}
          >
            <Text>{offer}</Text>
            <Text variant="small" quiet>
              {WHAT_GOES}
            </Text>
          </TickRow>
          <LaterVersions wishes={wishes.later} lists={lists.later} />
        </>
      )}
      <ExpandableList
        items={[...newNames]}
        renderItem={([list, newName]) => (
          <Text key={list.id} variant="small">
            Another list here is called {quoted(list.name)}, so the backup's becomes{' '}
            {quoted(newName)}.
          </Text>
        )}
      />
      <Button
        label={replace ? 'Restore and replace' : 'Restore'}
        onPress={() => restore(backup, replace)}
      />
    </>
  );
}
