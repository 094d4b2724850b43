import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FROM_WEBSITE } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cardBox, centered, colors, outline, radius, row, sizes, spacing } from '@/theme';
import { PictureSheet } from './PictureSheet';
import { useDraftView, usePhotoComing, type Editor } from './useEditor';

const ON_ITS_WAY = 'On its way. You can save meanwhile.';

export function PictureField({ editor }: { editor: Editor }): ReactElement {
  const imagePath = useDraftView(editor, ({ picture }) => picture.imagePath);
  const downloading = useDraftView(editor, ({ picture }) => picture.pendingImageUrl !== null);
  const fromWebsite = useDraftView(
    editor,
    ({ picture, draft, hasPageLink }) => picture.fromWebsite && (hasPageLink || !draft.page)
  );
  const savedName = useDraftView(editor, ({ saved }) => saved.name);
  const coming = usePhotoComing(editor.id) || downloading;
  const [open, setOpen] = useState(false);
  const hasPicture = coming || imagePath !== null;
  const label = hasPicture ? 'Change picture' : 'Add picture';
  const remark = coming ? ON_ITS_WAY : fromWebsite && FROM_WEBSITE;

  return (
    <>
      <Touchable
        aria-label={remark ? `${label}, ${remark}` : label}
        onPress={() => setOpen(true)}
        style={styles.line}
      >
        {imagePath !== null && !coming ? (
          <Picture
            imagePath={imagePath}
            name={savedName}
            alt="The wish's picture"
            style={styles.frame}
          />
        ) : (
          <View style={[styles.frame, styles.empty]}>
            {coming ? (
              <ActivityIndicator aria-label="Loading the picture" color={colors.ink} />
            ) : (
              <Icon name="camera-outline" size={spacing.xl} />
            )}
          </View>
        )}
        <View style={styles.words}>
          <Text variant="strong" maxFontSizeMultiplier={1.4} style={styles.action}>
            {label}
          </Text>
          {remark && (
            <Text variant="caption" quiet>
              {remark}
            </Text>
          )}
        </View>
      </Touchable>
      {open && (
        <PictureSheet editor={editor} removable={hasPicture} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { ...row, gap: spacing.md },
  frame: {
    ...outline,
    width: sizes.editorPicture,
    height: sizes.editorPicture,
    borderRadius: radius.card,
  },
  empty: { ...centered, borderStyle: 'dashed' },
  action: {
    ...cardBox,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xs,
    overflow: 'hidden',
  },
  words: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
