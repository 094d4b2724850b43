import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { FIRST_LIST_NAME } from '@/domain/draft/drafts';
import { readLink } from '@/domain/links/links';
import { quoted } from '@/domain/text/text';
import { useList, useWish } from '@/hooks/library/useLibrary';
import { openWebLink } from '@/services/device/system';
import { METADATA_MESSAGES } from '@/services/metadata/errors';
import { showMessage } from '@/stores/screen/messageStore';
import { useDraftView, useFieldValue, type Editor } from './useEditor';

interface FailureProps {
  editor: Editor;
  /** Why the load failed. It comes from the route, so it may be any text. */
  failure: string;
}

/** Offers to open the page, since a shop that refuses the app still shows it in a browser. */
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
export function DeletedListNotice({ editor }: { editor: Editor }): ReactElement | null {
  const chosenId = useDraftView(editor, ({ draft }) => draft.changes.wishlistId);
  const chosen = useList(chosenId ?? '');
  const shown = useList(useFieldValue(editor, 'wishlistId'));
  if (!chosenId || chosen) return null;
  const next = `It goes into ${quoted(shown?.name ?? FIRST_LIST_NAME)}, unless you choose another.`;
  return <Notice text={`The list that you chose for this wish has been deleted. ${next}`} />;
}

/** Alternatives are in one list, so this goes when the user chooses another. */
export function AlternativeNotice({ editor }: { editor: Editor }): ReactElement | null {
  const other = useWish(useDraftView(editor, ({ draft }) => draft.alternativeTo) ?? '');
  const listId = useFieldValue(editor, 'wishlistId');
  if (other?.wishlistId !== listId) return null;
  return <Notice tone="blue" text={`This will be an alternative to ${quoted(other.name)}.`} />;
}
