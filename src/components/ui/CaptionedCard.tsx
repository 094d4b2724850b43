import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardBox, cardShadow, colors, radius, spacing } from '@/theme';
import { Picture } from './Picture';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  imagePath: string | null;
  name: string;
  children: ReactNode;
}

/** A square picture over a caption strip: a list on the home screen, a wish in the grid. */
export function CaptionedCard({ imagePath, name, style, children, ...rest }: Props): ReactElement {
  return (
    <Touchable shrinks style={[styles.card, style]} {...rest}>
      <Picture imagePath={imagePath} name={name} style={styles.picture} />
      <View style={styles.caption}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...cardBox, ...cardShadow, flexGrow: 1 },
  picture: {
    aspectRatio: 1,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  caption: {
    flexGrow: 1,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.ink,
  },
});
