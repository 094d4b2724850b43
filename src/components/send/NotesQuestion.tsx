import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useNotesQuestionStore } from '@/stores/screen/notesQuestionStore';

const close = (): void => useNotesQuestionStore.setState({ share: null });

/** Asks whether to include notes when wishes are shared as text. */
export function NotesQuestion(): ReactElement | null {
  const share = useNotesQuestionStore((question) => question.share);
  if (!share) return null;
  const answer = (withNotes: boolean) => (): void => {
    close();
    share(withNotes);
  };
  return (
    <Sheet title="Share your notes too?" onClose={close}>
      <Text>Your reasons, price comfort and scores are never shared.</Text>
      <Button label="Share without notes" onPress={answer(false)} />
      <Button kind="outlined" label="Share with notes" onPress={answer(true)} />
    </Sheet>
  );
}
