import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { isColorTag } from '@/domain/library/lists';
import { outline, radius, sizes } from '@/theme';

export function ListTag({ tag }: { tag: string | null }): ReactElement | null {
  if (tag === null) return null;
  if (isColorTag(tag)) return <View style={[styles.swatch, { backgroundColor: tag }]} />;
  return <Text aria-hidden>{tag}</Text>;
}

const styles = StyleSheet.create({
  swatch: {
    ...outline,
    width: sizes.smallIcon,
    height: sizes.smallIcon,
    borderRadius: radius.pill,
  },
});
