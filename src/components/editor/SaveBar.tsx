import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { wishRoute } from '@/components/frame/navigation';
import { ListPicker } from '@/components/lists/ListPicker';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Field';
import { FootBar } from '@/components/ui/Screen';
import type { WishFields } from '@/domain/wishes';
import { useSingleRun } from '@/hooks/useSingleRun';
import type { Editor } from '@/hooks/useWishForm';
import { editFields, saveEdit } from '@/stores/edit';
import { findList } from '@/stores/libraryStore';
import { saveFailureText } from '@/stores/messageStore';
import { row, sizes, spacing } from '@/theme';
import { PlanLine } from './PlanLine';

export function SaveBar({ editor }: { editor: Editor }): ReactElement {
  const { id, form } = editor;
  const [saving, run] = useSingleRun();
  const [saved, setSaved] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [needsList, setNeedsList] = useState(false);

  // In an effect, so that the leave guard has seen the draft go.
  useEffect(() => {
    if (saved) router.dismissTo(wishRoute(id));
  }, [saved, id]);

  const store = async (fields: WishFields): Promise<void> => {
    if (!findList(fields.wishlistId)) return setNeedsList(true);
    try {
      await saveEdit(id, fields);
      Keyboard.dismiss();
      setSaved(true);
    } catch (error) {
      setFailure(saveFailureText(error));
    }
  };

  const save = (): void => {
    setFailure(undefined);
    if (!saved) run(form.handleSubmit(store));
  };

  return (
    <FootBar>
      <ErrorText>{failure}</ErrorText>
      <View style={styles.line}>
        <PlanLine editor={editor} />
        <Button label="Save" busy={saving} onPress={save} style={styles.save} />
      </View>
      {needsList && (
        <ListPicker
          title="Save to"
          reason="A wish lives in a list. Name your first one, and this wish goes into it."
          onChoose={(listId) => {
            editFields(id, { wishlistId: listId });
            save();
          }}
          onClose={() => setNeedsList(false)}
        />
      )}
    </FootBar>
  );
}

const styles = StyleSheet.create({
  line: { ...row, gap: spacing.sm },
  save: { minWidth: sizes.editorPicture + spacing.lg },
});
