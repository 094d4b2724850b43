import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { isBlank } from '@/domain/draft/drafts';
import { LIMITS } from '@/domain/limits';
import { nameToOffer } from '@/domain/links/offeredName';
import { inSentence, quoted } from '@/domain/text/text';
import { STATUS_NAMES } from '@/domain/wish/status';
import { findByName } from '@/domain/wish/suggestions';
import { openWish } from '@/services/navigation';
import { editFields } from '@/stores/edit';
import { findList } from '@/stores/library/libraryStore';
import { spacing } from '@/theme';
import { DraftField } from './DraftField';
import { useDraftView, useFieldValue, type Editor } from './useEditor';

export function NameField({ editor }: { editor: Editor }): ReactElement {
  const [opensEmpty] = useState(() => {
    const { name, url } = editor.store.getState().view.form;
    return !name && !url;
  });
  return (
    <View style={styles.field}>
      <DraftField
        editor={editor}
        wraps
        name="name"
        label="Name"
        placeholder="What do you wish for?"
        limit={LIMITS.name}
        autoFocus={opensEmpty}
        next="price"
        below={(typed) => isBlank(typed) && <NameOffers editor={editor} />}
      />
      {editor.isNew && <NameAlreadySaved editor={editor} />}
    </View>
  );
}

/** The names in the words around the link and in the link itself. Guesses are never filled in. */
function NameOffers({ editor }: { editor: Editor }): ReactElement | null {
  const link = useFieldValue(editor, 'url');
  const shared = useDraftView(editor, ({ draft }) => draft.sharedName);
  const inLink = link === '' ? null : nameToOffer(link);
  const isRepeat = inLink?.toLowerCase() === shared?.toLowerCase();
  const names = [shared, isRepeat ? null : inLink].filter((name) => name !== null);
  if (names.length === 0) return null;
  return (
    <ChipRow>
      {names.map((name) => (
        <Chip
          key={name}
          label={`Use "${inSentence(name)}"`}
          onPress={() => editFields(editor.id, { name })}
        />
      ))}
    </ChipRow>
  );
}

function NameAlreadySaved({ editor }: { editor: Editor }): ReactElement | null {
  const name = useFieldValue(editor, 'name');
  const wishes = useDraftView(editor, (view) => view.wishes);
  const saved = useMemo(
    () => findByName(wishes, name).find(({ id }) => id !== editor.id),
    [wishes, name, editor]
  );
  if (!saved) return null;
  const list = inSentence(findList(saved.wishlistId)?.name ?? '');
  const where = `in ${list}, as ${STATUS_NAMES[saved.status]}`;
  return (
    <Notice text={`${quoted(saved.name)} is already saved ${where}. You can add it again.`}>
      <Button kind="outlined" label="Open that wish" onPress={() => openWish(saved.id)} />
    </Notice>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
