import type { ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { colors, type } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  quiet?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Text(props: Props): ReactElement {
  const { variant = 'body', quiet, style, maxFontSizeMultiplier: most = 2, ...rest } = props;
  const styled = [variants[variant], quiet ? styles.quiet : styles.ink, style];
  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height, so above
  // that limit both are scaled here.
  if (
    Platform.OS === 'android' &&
    rest.allowFontScaling !== false &&
    PixelRatio.getFontScale() > most
  ) {
    const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten<TextStyle>(styled);
    return (
      <NativeText
        allowFontScaling={false}
        style={[styled, { fontSize: fontSize * most, lineHeight: lineHeight * most }]}
        {...rest}
      />
    );
  }
  return <NativeText maxFontSizeMultiplier={most} style={styled} {...rest} />;
}

const variants = StyleSheet.create(type);

const styles = StyleSheet.create({
  ink: { color: colors.ink },
  quiet: { color: colors.quiet },
});
