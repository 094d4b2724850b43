import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlreadySaved, LINK_KEYBOARD, LinkCompletion } from '@/components/capture/LinkHelp';
import { Button } from '@/components/ui/Button';
import { LoadingLine } from '@/components/ui/LoadingLine';
import { Notice } from '@/components/ui/Notice';
import { readLink } from '@/domain/links/links';
import { quoted } from '@/domain/text/text';
import type { FetchedMetadata } from '@/domain/types';
import { useLinkLoader } from '@/hooks/async/useLinkLoader';
import { openWish } from '@/services/navigation';
import { acceptPage, applyDetails, editFields, getDraftView } from '@/stores/edit';
import { spacing } from '@/theme';
import { DraftField } from './DraftField';
import { LoadFailure } from './EditorNotices';
import { showLoadMessage } from './loadMessage';
import { useFieldValue, type Editor } from './useEditor';

function describeOtherProduct({ title }: FetchedMetadata): string {
  const name = title === null ? '' : `, ${quoted(title)}`;
  return `This link seems to lead to another product${name}. Nothing was filled in.`;
}

export function LinkField({ editor }: { editor: Editor }): ReactElement {
  const text = useFieldValue(editor, 'url');
  const loader = useLinkLoader();
  const [failure, setFailure] = useState<string>();
  // The Add wish sheet has already said so for the link that the editor opened with.
  const [firstText] = useState(text);
  // Another product's page stays out of the draft until the user accepts it.
  const [otherProduct, setOtherProduct] = useState<FetchedMetadata>();

  // The message's Replace holds only for this link, and only while the editor is open.
  const withdrawMessage = useRef<() => void>(null);
  useEffect(() => () => withdrawMessage.current?.(), [text]);

  const forgetOutcome = (): void => {
    setFailure(undefined);
    setOtherProduct(undefined);
  };

  const accept = (details: FetchedMetadata): void => {
    const before = getDraftView(editor.id).form;
    forgetOutcome();
    acceptPage(editor.id, details);
    withdrawMessage.current = showLoadMessage(editor.id, before);
  };

  const load = async (): Promise<void> => {
    forgetOutcome();
    const reading = readLink(text);
    if (!reading.ok) return editor.validate('url');
    const outcome = await loader.load(reading.url);
    if (!outcome) return;
    // This outcome replaces the one that the editor may have opened with.
    router.setParams({ failure: undefined });
    const { details } = outcome;
    if (!details) return setFailure(outcome.failure);
    const before = getDraftView(editor.id).form;
    withdrawMessage.current?.();
    if (applyDetails(editor.id, details))
      withdrawMessage.current = showLoadMessage(editor.id, before);
    else setOtherProduct(details);
  };

  return (
    <View style={styles.field}>
      <DraftField
        {...LINK_KEYBOARD}
        editor={editor}
        name="url"
        label="Link"
        next="notes"
        onChangeText={() => {
          loader.cancel();
          forgetOutcome();
        }}
      />
      <LinkCompletion text={text} onAccept={(url) => editFields(editor.id, { url })} />
      {text !== firstText && <AlreadySaved text={text} ownId={editor.id} onOpen={openWish} />}
      {failure !== undefined && <LoadFailure editor={editor} failure={failure} />}
      {otherProduct && (
        <Notice text={describeOtherProduct(otherProduct)}>
          <Button kind="outlined" label="Use this page" onPress={() => accept(otherProduct)} />
        </Notice>
      )}
      {loader.shop !== null && <LoadingLine shop={loader.shop} onCancel={loader.cancel} />}
      {loader.shop === null && text.trim() !== '' && (
        <Button kind="outlined" label="Load details" onPress={load} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
