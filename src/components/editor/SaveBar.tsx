import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Field';
import { FootBar } from '@/components/ui/Screen';
import { quoted } from '@/domain/text/text';
import type { Wish } from '@/domain/types';
import type { WishFields } from '@/domain/wish/wishes';
import { useSingleRun } from '@/hooks/async/useSingleRun';
import { wishRoute } from '@/services/navigation';
import { beginWish, saveEdit } from '@/stores/actions/editActions';
import { findWish } from '@/stores/library/libraryStore';
import { describeSaveError, showMessage } from '@/stores/screen/messageStore';
import { confirmLeavingPurchased } from '@/stores/screen/purchaseQuestionStore';
import { spacing } from '@/theme';
import type { Editor } from './useEditor';

/** Where Save leads. */
type Next = 'detail' | 'another';

function leave(wish: Wish, next: Next, { isNew, store }: Editor): void {
  if (next === 'another') {
    const alternativeTo = wish.alternativeGroup && store.getState().view.draft.alternativeTo;
    router.replace(`/wish/${beginWish({ listId: wish.wishlistId, alternativeTo })}/new`);
    showMessage(`Saved ${quoted(wish.name)}`);
    return;
  }
  Keyboard.dismiss();
  // A new wish may lie over another's screens, which must stay.
  if (isNew) router.replace(wishRoute(wish.id));
  else router.dismissTo(wishRoute(wish.id));
}

export function SaveBar({ editor }: { editor: Editor }): ReactElement {
  const { id, isNew } = editor;
  const [saving, run] = useSingleRun();
  const [saved, setSaved] = useState<{ wish: Wish; next: Next }>();
  const [failure, setFailure] = useState<string>();

  // In an effect, so that the leave guard has seen the draft go.
  useEffect(() => {
    if (saved) leave(saved.wish, saved.next, editor);
  }, [saved, editor]);

  const store = async (fields: WishFields, next: Next): Promise<void> => {
    const before = findWish(id);
    if (before && fields.status !== 'purchased' && !(await confirmLeavingPurchased([before])))
      return;
    try {
      setSaved({ wish: await saveEdit(id, fields), next });
    } catch (error) {
      setFailure(describeSaveError(error));
    }
  };

  const save = (next: Next): void => {
    setFailure(undefined);
    const fields = saved ? null : editor.submit();
    if (fields) run(() => store(fields, next));
  };

  return (
    <FootBar>
      <ErrorText>{failure}</ErrorText>
      <View style={styles.line}>
        {isNew && (
          <Button
            kind="outlined"
            label="Save and add another"
            onPress={() => save('another')}
            style={styles.another}
          />
        )}
        <Button label="Save" busy={saving} onPress={() => save('detail')} style={styles.save} />
      </View>
    </FootBar>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  another: { flexShrink: 1 },
  save: { flexGrow: 1 },
});
