import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import type { Wish } from '@/domain/types';
import { useOffline } from '@/hooks/useOffline';
import { centered, colors, outline, radius, sizes, spacing } from '@/theme';

/** One that is still coming already takes its full room, so nothing moves when it arrives. */
export function DetailPicture({ wish }: { wish: Wish }): ReactElement {
  const { name, imagePath, pendingImageUrl } = wish;
  const offline = useOffline();
  if (pendingImageUrl !== null) {
    return (
      <View style={[styles.frame, styles.coming]}>
        {!offline && <ActivityIndicator aria-label="Loading the picture" color={colors.ink} />}
        <Text variant="small" quiet>
          {offline ? "The picture will come once you're online" : 'The picture is on its way'}
        </Text>
      </View>
    );
  }
  return (
    <Picture
      imagePath={imagePath}
      name={name}
      alt={`Picture of ${name}`}
      style={[styles.frame, imagePath === null && styles.noPicture]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { ...outline, borderRadius: radius.card, height: sizes.detailPicture },
  noPicture: { height: sizes.tile },
  coming: { ...centered, gap: spacing.sm, borderStyle: 'dashed' },
});
