import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, sizes } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/**
 * A decorative icon: give the accessible name to the control around it. It is plain text in the
 * icon font, because the library's component checks for each icon whether that font has loaded.
 */
export function Icon({ name, size = sizes.icon, color = colors.ink }: Props): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(Ionicons.glyphMap[name] as number)}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
