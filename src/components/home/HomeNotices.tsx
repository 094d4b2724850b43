import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DiscardSheet } from '@/components/editor/DiscardSheet';
import { openEditor } from '@/services/navigation';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { hasUnsavedWork, type DraftView } from '@/domain/draft/draftView';
import { quoted } from '@/domain/text/text';
import { discardEdit } from '@/stores/actions/editActions';
import { toView, useDraftStore } from '@/stores/edit';
import { useLoadStore } from '@/stores/library/loadStore';
import { changeSetting, useSettingsStore } from '@/stores/preferences/settingsStore';
import { showErrorOnFailure } from '@/stores/screen/messageStore';

export function UnreadableNotice(): ReactElement | null {
  const count = useLoadStore((state) => state.unreadable);
  const seen = useSettingsStore((settings) => settings.unreadableSeen);
  if (count === 0 || count === seen) return null;
  const [records, were] =
    count === 1 ? ['1 saved record', 'It was'] : [`${count} saved records`, 'They were'];
  return (
    <Notice
      text={`${records} couldn't be read. ${were} set aside untouched, and everything else opened.`}
    >
      <Button
        kind="outlined"
        label="Got it"
        onPress={() => showErrorOnFailure(changeSetting('unreadableSeen', count))}
      />
    </Notice>
  );
}

/** Offers again the drafts that the app was closed on. */
export function DraftNotices(): ReactElement {
  // Out of sight it must not follow the draft, which changes with each keystroke in the editor.
  const focused = useIsFocused();
  const drafts = useDraftStore((state) => (focused ? state.drafts : undefined));
  return (
    <>
      {drafts
        ?.map(toView)
        .filter(hasUnsavedWork)
        .map((view) => (
          <DraftNotice key={view.draft.id} view={view} />
        ))}
    </>
  );
}

function DraftNotice({ view }: { view: DraftView }): ReactElement {
  const { id, isNew } = view.draft;
  const [asking, setAsking] = useState(false);
  const name = view.form.name.trim();
  const subject = name === '' ? 'a wish' : quoted(name);
  return (
    <Notice
      tone="blue"
      text={`You were ${isNew ? 'adding' : 'editing'} ${subject} and haven't saved it yet.`}
    >
      <Button label="Continue" onPress={() => openEditor(id, isNew)} />
      <Button kind="plain" label="Discard" onPress={() => setAsking(true)} />
      {asking && (
        <DiscardSheet
          isNew={isNew}
          onDiscard={() => showErrorOnFailure(discardEdit(id))}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}
