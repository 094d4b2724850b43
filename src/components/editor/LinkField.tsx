import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlreadySaved, LINK_KEYBOARD, LinkCompletion } from '@/components/capture/LinkHelp';
import { LoadingLine } from '@/components/ui/LoadingLine';
import { openWish } from '@/services/navigation';
import { Button } from '@/components/ui/Button';
import { isSameLink, readLink } from '@/domain/links/links';
import type { FetchedMetadata } from '@/domain/types';
import { useLinkLoader } from '@/hooks/async/useLinkLoader';
import type { Editor } from './useWishForm';
import { applyDetails, dropOtherPage, editFields, getFormFields } from '@/stores/edit';
import { showMessage } from '@/stores/screen/messageStore';
import { spacing } from '@/theme';
import { DraftField } from './DraftField';
import { LoadFailure } from './EditorNotices';
import { useFieldValue } from './useFieldValue';

const joinFieldNames = (fields: string[]): string => fields.join(', ').replace('color', 'colour');

/** Fills what is empty, and says so. Where the page differs from the rest, one tap takes that too. */
function takeDetails(id: string, details: FetchedMetadata): void {
  const { filled, kept } = applyDetails(id, details);
  const done =
    filled.length > 0 ? `Filled in: ${joinFieldNames(filled)}` : 'No empty field to fill';
  if (kept.length === 0) return showMessage(done);
  const { url } = getFormFields(id);
  showMessage(
    `${done}. The page has another ${joinFieldNames(kept).replace(/, (?=\w+$)/, ' and ')}.`,
    {
      label: 'Replace',
      onPress: () => isSameLink(url, getFormFields(id).url) && applyDetails(id, details, true),
    }
  );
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
    if (outcome.details) return takeDetails(editor.id, outcome.details);
    dropOtherPage(editor.id);
    setFailure(outcome.failure);
  };

  return (
    <View style={styles.field}>
      <DraftField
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
      {failure !== undefined && <LoadFailure editor={editor} failure={failure} />}
      {loader.shop !== null && <LoadingLine shop={loader.shop} onCancel={loader.cancel} />}
      {loader.shop === null && text.trim() !== '' && (
        <Button kind="outlined" label="Load details" onPress={load} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
