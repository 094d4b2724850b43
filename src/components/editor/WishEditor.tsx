import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardPage } from '@/components/ui/KeyboardPage';
import { NotFound } from '@/components/ui/NotFound';
import { Notice } from '@/components/ui/Notice';
import { Screen, TopBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useWishesReady } from '@/hooks/library/useLibrary';
import { goBack } from '@/services/navigation';
import { isId } from '@/services/storage/ids';
import { findDraft } from '@/stores/edit';
import { findWish } from '@/stores/library/libraryStore';
import { column, sizes, spacing } from '@/theme';
import { AlternativeNotice, DeletedListNotice, LoadFailure } from './EditorNotices';
import { LeaveGuard } from './LeaveGuard';
import { SaveBar } from './SaveBar';
import { Sections } from './Sections';
import { useCloseWithWish } from '@/hooks/library/useCloseWithWish';
import { useEditor, type Editor } from './useEditor';

interface Props {
  id: string;
  /** Opens empty when there is no such wish or draft. */
  mayBeNew?: boolean;
  /** Why the link's details did not load. */
  failure?: string;
}

export function WishEditor({ id, mayBeNew, failure }: Props): ReactElement {
  const ready = useWishesReady();
  // Asked once: an editor that has opened closes by itself if its wish goes.
  const exists = useMemo(
    () => ready && (mayBeNew ? isId(id) : Boolean(findWish(id) ?? findDraft(id))),
    [ready, mayBeNew, id]
  );
  return exists ? <OpenEditor key={id} id={id} failure={failure} /> : <NotFound what="Wish" />;
}

function OpenEditor({ id, failure }: Props): ReactElement {
  useCloseWithWish(id);
  return <EditorPage editor={useEditor(id)} failure={failure} />;
}

// The Save bar, and under the focused field room for its error or its suggestions.
const KEYBOARD_CLEARANCE = 3 * sizes.field + spacing.sm;

const EditorPage = memo(function EditorPage({
  editor,
  failure,
}: {
  editor: Editor;
  failure?: string;
}): ReactElement {
  return (
    <Screen>
      <TopBar>
        <IconButton icon="close" label="Close" onPress={goBack} />
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          {editor.isNew ? 'New wish' : 'Edit wish'}
        </Text>
      </TopBar>
      <KeyboardPage
        clearance={KEYBOARD_CLEARANCE}
        contentStyle={styles.form}
        foot={<SaveBar editor={editor} />}
      >
        {failure !== undefined && <LoadFailure editor={editor} failure={failure} />}
        <DeletedListNotice editor={editor} />
        <AlternativeNotice editor={editor} />
        {editor.resumed && <Notice tone="blue" text="Your unsaved changes are back." />}
        <Sections editor={editor} />
      </KeyboardPage>
      <LeaveGuard editor={editor} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  form: { ...column, gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
