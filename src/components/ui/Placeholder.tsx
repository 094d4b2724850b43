import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { cardShadow, colors, outline, pastels, radius, sizes, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';

const CHARMS: IconName[] = [
  'heart-outline',
  'star-outline',
  'sparkles-outline',
  'gift-outline',
  'flower-outline',
];

function hashName(name: string): number {
  let sum = 0;
  for (let at = 0; at < name.length; at += 1) sum += name.charCodeAt(at) * (at + 1);
  return sum;
}

const GROUNDS = pastels.map(
  (backgroundColor) => StyleSheet.create({ ground: { backgroundColor } }).ground
);

/** The colour that a name's tag lies on. */
export function placeholderBackground(name: string): ViewStyle {
  return GROUNDS[hashName(name) % GROUNDS.length] as ViewStyle;
}

const Face = memo(function Face({ name }: { name: string }): ReactElement {
  return (
    <>
      <View style={[styles.hole, placeholderBackground(name)]} />
      <Icon name={CHARMS[hashName(name) % CHARMS.length] as IconName} size={spacing.xl} />
    </>
  );
});

/** A gift tag with a charm. The same name always gets the same charm and colour. */
export function Placeholder({ name, small }: { name: string; small?: boolean }): ReactElement {
  return (
    <View aria-hidden style={[styles.tag, small && styles.small]}>
      <Face name={name} />
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...outline,
    ...cardShadow,
    position: 'absolute',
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
