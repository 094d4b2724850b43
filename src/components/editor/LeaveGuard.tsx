import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { hasUnsavedWork } from '@/domain/draft/draftView';
import { useBrowserBack } from '@/hooks/device/useBrowserBack';
import { discardEdit } from '@/stores/actions/editActions';
import { useDraftStore } from '@/stores/edit';
import { showErrorOnFailure } from '@/stores/screen/messageStore';
import { DiscardSheet } from './DiscardSheet';
import { useDraftView, usePhotoComing, type Editor } from './useEditor';

/** Asks before the button, the back key or a swipe leaves an editor that holds changes. */
export function LeaveGuard({ editor }: { editor: Editor }): ReactElement {
  const { id, isNew } = editor;
  const navigation = useNavigation();
  const changed = useDraftView(editor, hasUnsavedWork);
  const hasDraft = useDraftStore(({ drafts }) => drafts.some((draft) => draft.id === id));
  const photoComing = usePhotoComing(id);
  const [asked, setAsked] = useState<NavigationAction | null>(null);
  const [allowed, setAllowed] = useState<NavigationAction | null>(null);

  // Saving removes the draft, which lifts the guard.
  const guarded = hasDraft && (changed || photoComing) && allowed === null;
  useBrowserBack(
    useIsFocused() && guarded,
    useCallback(() => setAsked({ type: 'GO_BACK' }), [])
  );

  useEffect(() => {
    if (allowed) navigation.dispatch(allowed);
  }, [allowed, navigation]);

  return (
    <>
      {guarded && <PreventRemove onAsked={setAsked} />}
      {asked && (
        <DiscardSheet
          isNew={isNew}
          onClose={() => setAsked(null)}
          onDiscard={() => showErrorOnFailure(discardEdit(id)).then(() => setAllowed(asked))}
        />
      )}
    </>
  );
}

/** Mounted only while needed, since the hook redraws the navigators even to say "no". */
function PreventRemove({ onAsked }: { onAsked: (action: NavigationAction) => void }): null {
  usePreventRemove(true, ({ data }) => onAsked(data.action));
  return null;
}
