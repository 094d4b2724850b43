import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, type } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  quiet?: boolean;
}

export function Text({ variant = 'body', quiet, style, ...rest }: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[variants[variant], quiet ? styles.quiet : styles.ink, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(type);

const styles = StyleSheet.create({
  ink: { color: colors.ink },
  quiet: { color: colors.quiet },
});
