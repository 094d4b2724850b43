import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlreadySaved, LINK_KEYBOARD, LinkCompletion } from '@/components/capture/LinkHelp';
import { Button } from '@/components/ui/Button';
import { LoadingLine } from '@/components/ui/LoadingLine';
import { Notice } from '@/components/ui/Notice';
import type { DraftView } from '@/domain/draft/draftView';
import { readLink } from '@/domain/links/links';
import { quoted } from '@/domain/text/text';
import { useLinkLoader } from '@/hooks/async/useLinkLoader';
import { openWish } from '@/services/navigation';
import { acceptPage, applyDetails, editFields, getDraftView } from '@/stores/edit';
import { spacing } from '@/theme';
import { DraftField } from './DraftField';
import { LoadFailure } from './EditorNotices';
import { showLoadMessage } from './loadMessage';
import { useDraftView, useFieldValue, type Editor } from './useEditor';

function describeOtherProduct({ draft: { page, choices }, hasPageLink }: DraftView): string | null {
  if (!page || !hasPageLink || choices.accepted) return null;
  const name = page.details.title === null ? '' : `, ${quoted(page.details.title)}`;
  return `This link seems to lead to another product${name}. Nothing was filled in.`;
}

export function LinkField({ editor }: { editor: Editor }): ReactElement {
  const text = useFieldValue(editor, 'url');
  const loader = useLinkLoader();
  const [failure, setFailure] = useState<string>();
  // The Add wish sheet has already said so for the link that the editor opened with.
  const [firstText] = useState(text);

  const otherProduct = useDraftView(editor, describeOtherProduct);

  // The message's Replace holds only for this link, and only while the editor is open.
  const withdrawMessage = useRef<() => void>(null);
  useEffect(() => () => withdrawMessage.current?.(), [text]);

  const fillFromPage = (fill: () => void): void => {
    const before = getDraftView(editor.id).form;
    withdrawMessage.current?.();
    fill();
    if (getDraftView(editor.id).match) withdrawMessage.current = showLoadMessage(editor.id, before);
  };

  const load = async (): Promise<void> => {
    setFailure(undefined);
    const reading = readLink(text);
    if (!reading.ok) return editor.validate('url');
    const outcome = await loader.load(reading.url);
    if (!outcome) return;
    // This outcome replaces the one that the editor may have opened with.
    router.setParams({ failure: undefined });
    const { details } = outcome;
    if (details) fillFromPage(() => applyDetails(editor.id, details));
    else setFailure(outcome.failure);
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
          setFailure(undefined);
        }}
      />
      <LinkCompletion text={text} onAccept={(url) => editFields(editor.id, { url })} />
      {text !== firstText && <AlreadySaved text={text} ownId={editor.id} onOpen={openWish} />}
      {failure !== undefined && <LoadFailure editor={editor} failure={failure} />}
      {otherProduct !== null && (
        <Notice text={otherProduct}>
          <Button
            kind="outlined"
            label="Use this page"
            onPress={() => fillFromPage(() => acceptPage(editor.id))}
          />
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
