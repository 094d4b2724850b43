import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { firstCharacters } from '@/domain/text';
import { cardShadow, centered, colors, outline, pastels, radius, sizes, spacing } from '@/theme';
import { Text } from './Text';

function groundOf(name: string): string | undefined {
  let sum = 0;
  for (let at = 0; at < name.length; at += 1) sum += name.charCodeAt(at) * (at + 1);
  return pastels[sum % pastels.length];
}

/** A gift tag with the name's initial, on a colour that the name always gets. */
export function Placeholder({ name, small }: { name: string; small?: boolean }): ReactElement {
  const initial = firstCharacters(name.replace(/^[\s\p{P}]+/u, ''), 1).toUpperCase() || '?';
  const backgroundColor = groundOf(name);
  return (
    <View aria-hidden style={[styles.ground, { backgroundColor }]}>
      <View style={[styles.tag, small && styles.small]}>
        <View style={[styles.hole, { backgroundColor }]} />
        <Text variant="display" allowFontScaling={false}>
          {initial}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { ...StyleSheet.absoluteFill, ...centered },
  tag: {
    ...outline,
    ...cardShadow,
    alignItems: 'center',
    width: sizes.touch + spacing.sm,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    transform: [{ rotate: '-8deg' }],
  },
  small: { transform: [{ rotate: '-8deg' }, { scale: 0.65 }] },
  hole: { ...outline, width: sizes.dot, height: sizes.dot, borderRadius: radius.pill },
});
