import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openEditor, openWish } from '@/components/frame/navigation';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { readLink } from '@/domain/links';
import { useLinkLoader } from '@/hooks/useLinkLoader';
import { readClipboardText } from '@/services/device/clipboard';
import { applyDetails, beginWish } from '@/stores/edit';
import { row, spacing } from '@/theme';
import { AlreadySaved, LINK_KEYBOARD, LinkCompletion } from './LinkHelp';
import { LoadingLine } from './LoadingLine';

interface Props {
  listId?: string;
  onClose: () => void;
}

export function AddWishSheet(props: Props): ReactElement {
  return (
    <Sheet title="Add wish" onClose={props.onClose}>
      <Methods {...props} />
    </Sheet>
  );
}

function Methods({ listId, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const loader = useLinkLoader();

  const change = (next: string): void => {
    loader.cancel();
    setText(next);
    setError(undefined);
  };

  const paste = async (): Promise<void> => {
    const pasted = (await readClipboardText()).trim();
    if (pasted === '') return setError('Nothing to paste. Copy a link first, or allow pasting.');
    const reading = readLink(pasted);
    change(reading.ok ? reading.url : pasted);
    if (!reading.ok) setError(reading.message);
  };

  const load = async (typed: string): Promise<void> => {
    if (typed.trim() === '') return setError('Paste or type a link first');
    const reading = readLink(typed);
    if (!reading.ok) return setError(reading.message);
    change(reading.url);
    const outcome = await loader.load(reading.url);
    if (!outcome) return;
    onClose();
    const id = beginWish({ listId, url: reading.url });
    if (outcome.details) applyDetails(id, outcome.details);
    openEditor(id, true, outcome.failure);
  };

  return (
    <>
      <Field label="Paste link" error={error}>
        <View style={styles.linkLine}>
          <TextBox
            {...LINK_KEYBOARD}
            label="Link"
            returnKeyType="go"
            invalid={error !== undefined}
            value={text}
            onChangeText={change}
            onSubmitEditing={() => load(text)}
            style={styles.link}
          />
          <Button
            kind="outlined"
            label="Paste"
            spokenLabel="Paste from clipboard"
            onPress={paste}
          />
        </View>
      </Field>
      {error !== undefined && <LinkCompletion text={text} onAccept={load} />}
      <AlreadySaved
        text={text}
        onOpen={(id) => {
          onClose();
          openWish(id);
        }}
      />
      {loader.shop === null ? (
        <Button label="Load details" onPress={() => load(text)} />
      ) : (
        <LoadingLine shop={loader.shop} onCancel={loader.cancel} />
      )}
      <Text quiet style={styles.or}>
        or
      </Text>
      <Button
        kind="outlined"
        icon="create-outline"
        label="Enter manually"
        onPress={() => {
          onClose();
          openEditor(beginWish({ listId }), true);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  linkLine: { ...row, gap: spacing.sm },
  link: { flex: 1, minWidth: 0 },
  or: { marginVertical: -spacing.sm, textAlign: 'center' },
});
