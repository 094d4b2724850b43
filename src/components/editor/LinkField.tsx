import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AlreadySaved, LINK_KEYBOARD, LinkCompletion } from '@/components/capture/LinkHelp';
import { LoadingLine } from '@/components/capture/LoadingLine';
import { openWish } from '@/components/frame/navigation';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Field';
import { fillFromWebsite } from '@/domain/drafts';
import { readLink } from '@/domain/links';
import { readTypedAmount } from '@/domain/typedAmount';
import type { FetchedMetadata } from '@/domain/types';
import { useLinkLoader } from '@/hooks/useLinkLoader';
import type { Editor } from '@/hooks/useWishForm';
import { deviceLocale } from '@/services/device/locale';
import { METADATA_MESSAGES } from '@/services/metadata/errors';
import { noteLoadedDetails } from '@/stores/editorActions';
import { showMessage } from '@/stores/messageStore';
import { spacing } from '@/theme';
import { setField } from './setField';
import { TextField } from './TextField';

/** Writes the old currency beside the comfort amount, which is then an error until mended. */
function pinComfortCurrency(editor: Editor): void {
  const { priceComfort, currency } = editor.form.getValues();
  const typed = readTypedAmount(priceComfort, deviceLocale());
  if (typed.ok && typed.amount !== null && typed.currency === null) {
    setField(editor, 'priceComfort', `${priceComfort.trim()} ${currency}`);
  }
}

function fillEmptyFields(editor: Editor, details: FetchedMetadata): void {
  const filled = fillFromWebsite(editor.form.getValues(), details, deviceLocale());
  const newCurrency =
    filled.currency !== undefined && filled.currency !== editor.form.getValues('currency');
  if (newCurrency) pinComfortCurrency(editor);
  for (const name of ['currency', 'name', 'price', 'brand'] as const) {
    const value = filled[name];
    if (value !== undefined) setField(editor, name, value);
  }
  if (newCurrency) void editor.form.trigger('priceComfort');
  const tookPicture = noteLoadedDetails(editor.id, filled, details.imageUrl);
  const names = [...Object.keys(filled), ...(tookPicture ? ['picture'] : [])];
  showMessage(
    names.length > 0
      ? `Filled in: ${names.join(', ')}`
      : 'Only empty fields are filled. Clear one to load it again.'
  );
}

export function LinkField({ editor }: { editor: Editor }): ReactElement {
  const text = useWatch({ control: editor.form.control, name: 'url', exact: true });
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
    if (outcome.details) fillEmptyFields(editor, outcome.details);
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
      <LinkCompletion text={text} onAccept={(url) => setField(editor, 'url', url)} />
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
