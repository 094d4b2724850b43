import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Wish } from '@/domain/types';
import { useImageUri } from '@/hooks/library/useImageUri';
import { useOffline } from '@/hooks/device/useOffline';
import { centered, colors, outline, radius, sizes, spacing } from '@/theme';
import { PictureViewer } from './PictureViewer';

/** A picture that is still downloading takes its full height, so nothing moves when it arrives. */
export function DetailPicture({ wish }: { wish: Wish }): ReactElement {
  const { name, imagePath, pendingImageUrl } = wish;
  const offline = useOffline();
  const uri = useImageUri(imagePath);
  const [viewing, setViewing] = useState(false);
  // On a small phone the status must still fit under it.
  const height = Math.min(sizes.detailPicture, Math.round(useWindowDimensions().height / 3));
  if (pendingImageUrl !== null) {
    return (
      <View style={[styles.frame, styles.coming, { height }]}>
        {!offline && <ActivityIndicator aria-label="Loading the picture" color={colors.ink} />}
        <Text variant="small" quiet>
          {offline ? "The picture will come once you're online" : 'The picture is on its way'}
        </Text>
      </View>
    );
  }
  const alt = `Picture of ${name}`;
  if (imagePath === null) {
    return <Picture imagePath={null} name={name} style={[styles.frame, styles.noPicture]} />;
  }
  return (
    <>
      <Touchable
        aria-label={`${alt}, show full screen`}
        disabled={!uri}
        onPress={() => setViewing(true)}
      >
        <Picture imagePath={imagePath} name={name} alt={alt} style={[styles.frame, { height }]} />
      </Touchable>
      {viewing && uri && <PictureViewer uri={uri} alt={alt} onClose={() => setViewing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { ...outline, borderRadius: radius.card },
  noPicture: { height: sizes.tile },
  coming: { ...centered, gap: spacing.sm, borderStyle: 'dashed' },
});
