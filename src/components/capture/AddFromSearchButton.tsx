import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { quoted } from '@/domain/text/text';
import { openEditor } from '@/services/navigation';
import { showMessage } from '@/stores/screen/messageStore';
import { sizes } from '@/theme';
import { beginFromText, TOO_LONG_FOR_A_WISH } from './beginFromText';

interface Props {
  search: string;
  listId: string;
}

/** Turns a search that found nothing into a new wish. */
export function AddFromSearchButton({ search, listId }: Props): ReactElement {
  const add = (): void => {
    const id = beginFromText(search, { listId });
    if (id === null) showMessage(TOO_LONG_FOR_A_WISH);
    else openEditor(id, true);
  };
  return (
    <Button
      kind="outlined"
      icon="add"
      label={`Add ${quoted(search)}`}
      onPress={add}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.tile },
});
