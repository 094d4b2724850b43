import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { FIRST_LIST_NAME } from '@/domain/draft/drafts';
import { readLink } from '@/domain/links/links';
import { quoted } from '@/domain/text/text';
import { useDraft } from './useDraft';
import { useList } from '@/hooks/library/useLibrary';
import type { Editor } from './useWishForm';
import { openWebLink } from '@/services/device/system';
import { METADATA_MESSAGES } from '@/services/metadata/errors';
import { showMessage } from '@/stores/screen/messageStore';
import { useFieldValue } from './useFieldValue';

interface FailureProps {
  editor: Editor;
  /** One of the reasons why a load fails. An address can put anything here. */
  failure: string;
}

/** A shop that turns the app away still shows its page in a browser. */
export function LoadFailure({ editor, failure }: FailureProps): ReactElement | null {
  const link = readLink(useFieldValue(editor, 'url'));
  const message = Object.entries(METADATA_MESSAGES).find(([reason]) => reason === failure)?.[1];
  if (message === undefined) return null;
  return (
    <Notice text={message}>
      {link.ok && failure !== 'offline' && (
        <Button
          kind="outlined"
          icon="open-outline"
          label="Open page"
          onPress={() => openWebLink(link.url).catch(() => showMessage("Couldn't open the link."))}
        />
      )}
    </Notice>
  );
}

/** Stays until the user picks a list. */
export function ListGone({ editor }: { editor: Editor }): ReactElement | null {
  const chosenId = useDraft(editor.id, ({ changes }) => changes.wishlistId);
  const chosen = useList(chosenId ?? '');
  const shown = useList(useFieldValue(editor, 'wishlistId'));
  if (!chosenId || chosen) return null;
  const next = `It goes into ${quoted(shown?.name ?? FIRST_LIST_NAME)}, unless you choose another.`;
  return <Notice text={`The list that you chose for this wish has been deleted. ${next}`} />;
}
