import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openWish } from '@/services/navigation';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { findByLink, readLinks } from '@/domain/links/links';
import { allWishes } from '@/stores/library/libraryStore';
import { row, spacing } from '@/theme';
import { AlreadySaved, LinkCompletion } from './LinkHelp';
import { LoadingLine } from '@/components/ui/LoadingLine';
import { useCapture } from './useCapture';

interface Props {
  listId?: string;
  /** The id of a wish whose alternative the new one becomes. */
  alternativeTo?: string;
  /** Text from another app. Its link loads at once, unless there is something to ask first. */
  shared?: string;
  /** Called with the new wish's id, before anything is filled in. */
  onBegun?: (id: string) => void;
  onClose: () => void;
}

export function AddWishSheet(props: Props): ReactElement {
  const [holdsText, setHoldsText] = useState(false);
  return (
    <Sheet
      title={props.alternativeTo ? 'Add an alternative' : 'Add wish'}
      holdsWork={holdsText}
      staysOpen={props.shared !== undefined}
      onClose={props.onClose}
    >
      <AddWishForm {...props} onHoldsText={setHoldsText} />
    </Sheet>
  );
}

/** A shared text with several links, or with one that is already saved, waits for the user. */
function needsConfirmation(shared: string): boolean {
  const [first, second] = readLinks(shared);
  return (
    second !== undefined || (first !== undefined && findByLink(allWishes(), first.url).length > 0)
  );
}

function AddWishForm(props: Props & { onHoldsText: (holds: boolean) => void }): ReactElement {
  const { listId, alternativeTo, shared, onBegun, onClose, onHoldsText } = props;
  const capture = useCapture({
    listId,
    alternativeTo,
    initialText: shared,
    onBegun,
    onLeave: onClose,
  });
  const { text, holdsName, error, loader, load } = capture;

  const linkCount = useMemo(() => readLinks(text).length, [text]);
  // Imported wishes would not join the group of alternatives.
  const canImport = alternativeTo === undefined;
  const holdsText = text.trim() !== '';
  useEffect(() => onHoldsText(holdsText), [holdsText, onHoldsText]);

  const loadShared = useEffectEvent(() => shared && !needsConfirmation(shared) && load(shared));
  useEffect(() => void loadShared(), []);

  return (
    <>
      <Field label="Link or name" hint="Paste a shop link, or type “Wool socks 12€”." error={error}>
        <View style={styles.linkLine}>
          <TextBox
            label="Link or name"
            autoFocus={shared === undefined}
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            invalid={error !== undefined}
            value={text}
            onChangeText={capture.change}
            onSubmitEditing={holdsName ? capture.enterManually : () => load(text)}
            style={styles.link}
          />
          <Button
            kind="outlined"
            label="Paste"
            spokenLabel="Paste from clipboard"
            onPress={capture.paste}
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
      {linkCount > 1 && (
        <Notice
          tone="blue"
          text={`This text holds ${linkCount} links. Load details takes the first.`}
        >
          {canImport && (
            <Button kind="outlined" label="Import them all" onPress={capture.importList} />
          )}
        </Notice>
      )}
      {loader.shop === null ? (
        <Button
          kind={holdsName ? 'outlined' : 'main'}
          label="Load details"
          onPress={() => load(text)}
        />
      ) : (
        <LoadingLine shop={loader.shop} onCancel={loader.cancel} />
      )}
      <Text quiet style={styles.or}>
        or
      </Text>
      <Button
        kind={holdsName ? 'main' : 'outlined'}
        icon="create-outline"
        label="Enter manually"
        onPress={capture.enterManually}
      />
      {canImport && linkCount < 2 && (
        <Button
          kind="plain"
          label="Import a list"
          onPress={capture.importList}
          style={styles.import}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  linkLine: { ...row, gap: spacing.sm },
  link: { flex: 1, minWidth: 0 },
  import: { marginVertical: -spacing.sm },
  or: { marginVertical: -spacing.sm, textAlign: 'center' },
});
