import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Placeholder, placeholderBackground } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { centered, spacing, type } from '@/theme';
import type { CellSize } from './cellSize';
import { fitCoverName } from './textFit';

/** The share of a tile's height that the longest caption still leaves for the name. */
const NAME_SHARE = 0.42;

const PADDING = { regular: spacing.sm, compact: spacing.xs };

interface Props {
  name: string;
  size: CellSize;
  style: StyleProp<ViewStyle>;
}

/** Stands in for a picture. On a tile it bears the name, as a book's cover does. */
export const Cover = memo(function Cover({ name, size, style }: Props): ReactElement {
  const { compact, width, cellHeight, textScale } = size;
  if (size.layout === 'list') {
    return (
      <View style={[style, styles.cover, placeholderBackground(name)]}>
        <Placeholder small name={name} />
      </View>
    );
  }
  const padding = compact ? PADDING.compact : PADDING.regular;
  const box = {
    width: width - 2 * (padding + spacing.xs),
    height: cellHeight * NAME_SHARE,
  };
  const largest = (compact ? type.subheading : type.title).fontSize * textScale;
  const { lines, ...font } = fitCoverName(name, box, largest);
  return (
    <View style={[style, styles.cover, placeholderBackground(name)]}>
      <Text
        variant="title"
        allowFontScaling={false}
        numberOfLines={lines}
        style={[font, compact ? styles.compactName : styles.name]}
      >
        {name}
      </Text>
    </View>
  );
});

const CENTERED_NAME = { alignSelf: 'stretch', textAlign: 'center' } as const;

const styles = StyleSheet.create({
  cover: { ...centered, overflow: 'hidden' },
  name: { ...CENTERED_NAME, marginHorizontal: PADDING.regular },
  compactName: { ...CENTERED_NAME, marginHorizontal: PADDING.compact },
});
