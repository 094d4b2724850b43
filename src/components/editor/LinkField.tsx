import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlreadySaved, LINK_KEYBOARD, LinkCompletion } from '@/components/capture/LinkHelp';
import { LoadingLine } from '@/components/ui/LoadingLine';
import { openWish } from '@/services/navigation';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Field';
import { readLink } from '@/domain/links';
import { useLinkLoader } from '@/hooks/useLinkLoader';
import type { Editor } from '@/hooks/useWishForm';
import { METADATA_MESSAGES } from '@/services/metadata/errors';
import { applyDetails, editFields } from '@/stores/edit';
import { showMessage } from '@/stores/screen/messageStore';
import { spacing } from '@/theme';
import { TextField } from './TextField';
import { useFieldValue } from './useFieldValue';

function describeFilled(fields: string[]): string {
  return fields.length > 0
    ? `Filled in: ${fields.join(', ').replace('color', 'colour')}`
    : 'What you typed is never replaced. Clear a field to load it.';
}

export function LinkField({ editor }: { editor: Editor }): ReactElement {
  const text = useFieldValue(editor, 'url');
  const loader = useLinkLoader();
  const [failure, setFailure] = useState<string>();
  // The Add wish sheet has already said so for the link that the editor opened with.
  const [firstText] = useState(text);

  const load = async (): Promise<void> => {
    setFailure(undefined);
    const reading = readLink(text);
    if (!reading.ok) return void editor.form.trigger('url');
    const outcome = await loader.load(reading.url);
    if (!outcome) return;
    // This outcome replaces the one that the editor may have opened with.
    router.setParams({ failure: undefined });
    if (outcome.details) showMessage(describeFilled(applyDetails(editor.id, outcome.details)));
    else setFailure(METADATA_MESSAGES[outcome.failure]);
  };

  return (
    <View style={styles.field}>
      <TextField
        {...LINK_KEYBOARD}
        editor={editor}
        name="url"
        label="Link"
        next="brand"
        onChangeText={() => {
          loader.cancel();
          setFailure(undefined);
        }}
      />
      <LinkCompletion text={text} onAccept={(url) => editFields(editor.id, { url })} />
      {text !== firstText && <AlreadySaved text={text} ownId={editor.id} onOpen={openWish} />}
      <ErrorText>{failure}</ErrorText>
      {loader.shop !== null && <LoadingLine shop={loader.shop} onCancel={loader.cancel} />}
      {loader.shop === null && text.trim() !== '' && (
        <Button kind="outlined" label="Load details" onPress={load} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
