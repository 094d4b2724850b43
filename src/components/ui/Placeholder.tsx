import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { cardShadow, colors, outline, pastels, radius, sizes, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Monogram } from './Monogram';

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

/** The pastel behind a name's placeholder. */
export function placeholderBackground(name: string): ViewStyle {
  return GROUNDS[hashName(name) % GROUNDS.length] as ViewStyle;
}

const INITIAL = /[\p{L}\p{N}]\p{M}{0,2}/u;

interface Props {
  name: string;
  small?: boolean;
}

/**
 * A gift tag with a charm, which is always the same for the same name. A thumbnail shows the name's
 * initial instead, which tells one row from the next.
 */
export const Placeholder = memo(function Placeholder({ name, small }: Props): ReactElement {
  const charm = CHARMS[hashName(name) % CHARMS.length] as IconName;
  if (small) {
    const initial = INITIAL.exec(name)?.[0].toUpperCase();
    return initial === undefined ? <Icon name={charm} /> : <Monogram letter={initial} />;
  }
  return (
    <View aria-hidden style={styles.tag}>
      <View style={[styles.hole, placeholderBackground(name)]} />
      <Icon name={charm} size={spacing.xl} />
    </View>
  );
});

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
  hole: { ...outline, width: sizes.dot, height: sizes.dot, borderRadius: radius.pill },
});
