import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Progress } from '@/components/ui/Progress';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSingleRun } from '@/hooks/async/useSingleRun';
import {
  backUp,
  chooseBackup,
  closeBackupFlow,
  recordBackupTime,
  offerBackupAgain,
  saveBackup,
  shareBackup,
  useBackupFlow,
  type BackupStep,
  type MadeBackup,
} from '@/stores/backup/backupFlow';
import { BackupSummary } from './BackupSummary';
import { RestorePreview } from './RestorePreview';

const TITLES: Record<BackupStep['name'], string> = {
  writing: 'Back up',
  notMade: "Couldn't back up",
  made: 'Your backup is ready',
  shared: 'Did you keep it?',
  fetching: 'Restore from a backup',
  checking: 'Restore from a backup',
  refused: "Can't restore this file",
  checked: 'Restore from a backup',
  restoring: 'Restore from a backup',
};

const WORK = {
  writing: 'Backing up',
  fetching: 'Fetching the file',
  checking: 'Checking the file',
  restoring: 'Restoring',
};

/** Shows whichever step a backup or a restore has reached, over any screen. */
export function BackupSheet(): ReactElement | null {
  const step = useBackupFlow((state) => state.step);
  if (!step) return null;
  return (
    <Sheet title={TITLES[step.name]} onClose={closeBackupFlow} holdsWork staysOpen>
      {'failure' in step && step.failure && <Notice tone="red" text={step.failure} />}
      <StepContent step={step} />
    </Sheet>
  );
}

function StepContent({ step }: { step: BackupStep }): ReactElement {
  switch (step.name) {
    case 'made':
      return <SaveOrShare made={step.made} />;
    case 'shared':
      return <AskIfKept made={step.made} />;
    case 'checked':
      return <RestorePreview backup={step.backup} replaceAtFirst={step.replace} />;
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

function SaveOrShare({ made }: { made: MadeBackup }): ReactElement {
  const [busy, run] = useSingleRun();
  return (
    <>
      {made.gaps !== '' && <Notice text={made.gaps} />}
      <BackupSummary {...made} />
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
      <Button label="Yes, I kept it" onPress={() => recordBackupTime(made, 'Backup done.')} />
      <Button kind="outlined" label="Not yet" onPress={() => offerBackupAgain(made)} />
    </>
  );
}
