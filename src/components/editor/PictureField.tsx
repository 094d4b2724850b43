import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FROM_WEBSITE } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { hasPicture, pictureAfter } from '@/domain/draft/drafts';
import { useWish } from '@/hooks/library/useLibrary';
import { useDraft, usePageOf, usePhotoComing } from './useDraft';
import type { Editor } from './useWishForm';
import { cardBox, centered, colors, outline, radius, row, sizes, spacing } from '@/theme';
import { PictureSheet } from './PictureSheet';

const ON_ITS_WAY = 'On its way. You can save meanwhile.';

export function PictureField({ editor }: { editor: Editor }): ReactElement {
  const { id } = editor;
  const wish = useWish(id);
  const picture = pictureAfter(
    {
      imagePath: useDraft(id, (draft) => draft.imagePath),
      pendingImageUrl: useDraft(id, (draft) => draft.pendingImageUrl) ?? null,
    },
    wish
  );
  const { imagePath } = picture;
  const fromWebsite = usePageOf(id, (draft) => draft.imageFromWebsite);
  const coming = usePhotoComing(id) || picture.pendingImageUrl !== null;
  const [open, setOpen] = useState(false);
  const has = coming || hasPicture(picture);
  const label = has ? 'Change picture' : 'Add picture';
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
            name={wish?.name ?? ''}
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
      {open && <PictureSheet editor={editor} removable={has} onClose={() => setOpen(false)} />}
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
