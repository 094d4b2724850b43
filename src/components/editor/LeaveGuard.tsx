import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { hasUnsavedWork } from '@/domain/draft/drafts';
import { useBrowserBack } from '@/hooks/device/useBrowserBack';
import { useDraft, usePhotoComing } from './useDraft';
import type { Editor } from './useWishForm';
import { discardEdit } from '@/stores/actions/editActions';
import { showErrorOnFailure } from '@/stores/screen/messageStore';
import { DiscardSheet } from './DiscardSheet';

/** Asks before the button, the back key or a swipe leaves an editor that holds changes. */
export function LeaveGuard({ editor: { id, isNew } }: { editor: Editor }): ReactElement {
  const navigation = useNavigation();
  const changed = useDraft(id, hasUnsavedWork);
  const photoComing = usePhotoComing(id);
  const [asked, setAsked] = useState<NavigationAction | null>(null);
  const [allowed, setAllowed] = useState<NavigationAction | null>(null);

  // Saving removes the draft, which lifts the guard.
  const guarded = changed !== undefined && (changed || photoComing) && allowed === null;
  useBrowserBack(
    useIsFocused() && guarded,
    useCallback(() => setAsked({ type: 'GO_BACK' }), [])
  );

  useEffect(() => {
    if (allowed) navigation.dispatch(allowed);
  }, [allowed, navigation]);

  return (
    <>
      {guarded && <HoldScreen onAsked={setAsked} />}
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
function HoldScreen({ onAsked }: { onAsked: (action: NavigationAction) => void }): null {
  usePreventRemove(true, ({ data }) => onAsked(data.action));
  return null;
}
