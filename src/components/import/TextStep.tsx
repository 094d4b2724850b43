import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText, Field } from '@/components/ui/Field';
import { KeyboardPage } from '@/components/ui/KeyboardPage';
import { FootBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { ImportError, type ParsedList } from '@/domain/import/types';
import { readClipboardText } from '@/services/device/clipboard';
import { pickListFile } from '@/services/lists/pickListFile';
import { keepPastedText, usePastedListStore } from '@/stores/screen/pastedListStore';
import { column, sizes, spacing } from '@/theme';

/** Resolves to null where the user cancels. */
export type GetList = () => Promise<string | ParsedList | null>;

interface Props {
  busy: boolean;
  failure?: string;
  onRead: (getList: GetList) => void;
}

/** A text box is slow with more, so a longer paste goes straight to its preview. */
const LONGEST_IN_BOX = 20_000;
const EXAMPLE = 'https://shop.example/stool\nDesk lamp, 40 €\n2x Wool socks';

function unlessEmpty(text: string, advice: string): string {
  if (text.trim() === '') throw new ImportError(advice);
  return text;
}

export function TextStep({ busy, failure, onRead }: Props): ReactElement {
  const typed = usePastedListStore((state) => state.typed);

  const read = (getList: GetList): void => {
    Keyboard.dismiss();
    onRead(getList);
  };
  const type = (text: string): void => {
    if (text.length > LONGEST_IN_BOX) read(async () => text);
    else usePastedListStore.setState({ typed: text, isPaste: false });
  };
  const paste = (): void =>
    read(async () => {
      const pasted = unlessEmpty(
        await readClipboardText(),
        'Nothing to paste. Copy your list first.'
      );
      keepPastedText(pasted.length <= LONGEST_IN_BOX ? pasted : '');
      return pasted;
    });
  const preview = (): void =>
    read(async () => unlessEmpty(typed, 'Paste or type a list, or choose a file.'));

  return (
    <KeyboardPage
      clearance={2 * sizes.field}
      contentStyle={styles.page}
      foot={
        <FootBar>
          <Button label="Preview" busy={busy} onPress={preview} />
        </FootBar>
      }
    >
      <Text quiet>
        Bring in a note, cells from a spreadsheet, a workbook, or a CSV, text or Markdown file. You
        can correct every wish before it is saved.
      </Text>
      <View style={styles.ways}>
        <Button
          kind="outlined"
          icon="clipboard-outline"
          label="Paste"
          onPress={paste}
          style={styles.way}
        />
        <Button
          kind="outlined"
          icon="document-text-outline"
          label="Choose a file"
          onPress={() => read(pickListFile)}
          style={styles.way}
        />
      </View>
      <ErrorText>{failure}</ErrorText>
      <Field label="Or type one wish on each line">
        <TextBox
          multiline
          label="Or type one wish on each line"
          placeholder={EXAMPLE}
          autoCorrect={false}
          value={typed}
          onChangeText={type}
        />
      </Field>
    </KeyboardPage>
  );
}

const styles = StyleSheet.create({
  page: { ...column, gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  way: { flexGrow: 1 },
});
