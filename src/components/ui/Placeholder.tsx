import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardShadow, centered, colors, outline, pastels, radius, sizes, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';

const CHARMS: IconName[] = [
  'heart-outline',
  'star-outline',
  'sparkles-outline',
  'gift-outline',
  'flower-outline',
];

function numberOf(name: string): number {
  let sum = 0;
  for (let at = 0; at < name.length; at += 1) sum += name.charCodeAt(at) * (at + 1);
  return sum;
}

/** A gift tag with a charm. The same name always gets the same charm and colour. */
export function Placeholder({ name, small }: { name: string; small?: boolean }): ReactElement {
  const number = numberOf(name);
  const backgroundColor = pastels[number % pastels.length];
  return (
    <View aria-hidden style={[styles.ground, { backgroundColor }]}>
      <View style={[styles.tag, small && styles.small]}>
        <View style={[styles.hole, { backgroundColor }]} />
        <Icon name={CHARMS[number % CHARMS.length] as IconName} size={spacing.xl} />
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
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radius.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    transform: [{ rotate: '-8deg' }, { scale: 0.85 }],
  },
  small: { transform: [{ rotate: '-8deg' }, { scale: 0.6 }] },
  hole: { ...outline, width: sizes.dot, height: sizes.dot, borderRadius: radius.pill },
});
