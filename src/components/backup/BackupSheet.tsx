import { useMemo, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Progress } from '@/components/ui/Progress';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { planRestore } from '@/domain/backup';
import { countWishes } from '@/domain/text';
import { useSingleRun } from '@/hooks/useSingleRun';
import type { CheckedBackup } from '@/services/backup/readBackup';
import { deviceLocale } from '@/services/device/locale';
import {
  backUp,
  chooseBackup,
  closeBackupFlow,
  noteBackupKept,
  offerBackupAgain,
  PARTIAL_BACKUP,
  restore,
  saveBackup,
  shareBackup,
  useBackupFlow,
  type BackupStep,
  type MadeBackup,
} from '@/stores/backup/backupFlow';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { Holdings } from './Holdings';

const TITLES: Record<BackupStep['name'], string> = {
  writing: 'Back up',
  notMade: "Couldn't back up",
  made: 'Your backup is ready',
  shared: 'Did you keep it?',
  checking: 'Restore from a backup',
  refused: "Can't restore this file",
  checked: 'Restore from a backup',
  restoring: 'Restore from a backup',
};

const WORK = { writing: 'Backing up', checking: 'Checking the file', restoring: 'Restoring' };

/** Shows whichever step a backup or a restore has reached, over any screen. */
export function BackupSheet(): ReactElement | null {
  const step = useBackupFlow((state) => state.step);
  if (!step) return null;
  return (
    <Sheet title={TITLES[step.name]} onClose={closeBackupFlow} holdsWork>
      {'failure' in step && step.failure && <Notice tone="red" text={step.failure} />}
      <StepContent step={step} />
    </Sheet>
  );
}

function StepContent({ step }: { step: BackupStep }): ReactElement {
  switch (step.name) {
    case 'made':
      return <HandOver made={step.made} />;
    case 'shared':
      return <AskIfKept made={step.made} />;
    case 'checked':
      return <Preview backup={step.backup} />;
    case 'notMade':
      return <Button label="Try again" onPress={backUp} />;
    case 'refused':
      return (
        <>
          <Text>Nothing on this device has changed.</Text>
          <Button label="Choose another file" onPress={chooseBackup} />
        </>
      );
    default:
      return (
        <Progress
          label={`${WORK[step.name]}… ${step.percent}%`}
          done={step.percent}
          total={100}
          onCancel={closeBackupFlow}
        />
      );
  }
}

function HandOver({ made }: { made: MadeBackup }): ReactElement {
  const [busy, run] = useSingleRun();
  return (
    <>
      {made.partial && <Notice text={PARTIAL_BACKUP} />}
      <Holdings {...made} />
      <Text>Keep it somewhere other than this phone. Anyone who has the file can read it.</Text>
      <Button label="Save to a folder" busy={busy} onPress={() => run(() => saveBackup(made))} />
      <Button kind="outlined" label="Share" onPress={() => run(() => shareBackup(made))} />
    </>
  );
}

function AskIfKept({ made }: { made: MadeBackup }): ReactElement {
  return (
    <>
      <Text>The app can't see whether the file was saved or sent.</Text>
      <Button label="Yes, I kept it" onPress={() => noteBackupKept(made, 'Backup done.')} />
      <Button kind="outlined" label="Not yet" onPress={() => offerBackupAgain(made)} />
    </>
  );
}

function describeEffect({ contents }: CheckedBackup): string {
  const library = useLibraryStore.getState();
  const { putWishes } = planRestore(library, contents);
  const updated = putWishes.filter(({ id }) => library.wishById.has(id)).length;
  const effects = Object.entries({ adds: putWishes.length - updated, updates: updated })
    .filter(([, count]) => count > 0)
    .map(([verb, count]) => `${verb} ${countWishes(count, deviceLocale())}`);
  return effects.length > 0
    ? `Restoring ${effects.join(' and ')}.`
    : 'It has no wish that this device lacks.';
}

function Preview({ backup }: { backup: CheckedBackup }): ReactElement {
  const { createdAt, contents, pictures } = backup;
  const effect = useMemo(() => describeEffect(backup), [backup]);
  return (
    <>
      <Holdings
        createdAt={createdAt}
        lists={contents.lists.length}
        wishes={contents.wishes.length}
        pictures={pictures.size}
      />
      <Text>{`${effect} Nothing on this device is deleted.`}</Text>
      <Button label="Restore" onPress={() => restore(backup)} />
    </>
  );
}
