import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { TextInput as PaperInput, type TextInputProps } from 'react-native-paper';
import { colors, radius, sizes, spacing, type } from '@/theme';

export interface TextBoxProps extends Omit<TextInputProps, 'label' | 'ref' | 'error'> {
  /** The accessible name. `Field` draws the visible label. */
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, invalid, ref, style, ...rest }: TextBoxProps): ReactElement {
  return (
    <PaperInput
      ref={ref as Ref<never>}
      mode="outlined"
      aria-label={label}
      aria-invalid={invalid}
      error={invalid}
      placeholderTextColor={colors.quiet}
      maxFontSizeMultiplier={1.6}
      style={[styles.box, !rest.multiline && styles.line, style]}
      contentStyle={rest.multiline ? styles.lines : styles.flush}
      outlineStyle={styles.outline}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  box: { fontSize: type.body.fontSize, backgroundColor: colors.card },
  line: { height: sizes.field },
  lines: { minHeight: 2 * sizes.field, paddingTop: spacing.md, paddingBottom: spacing.md },
  // On iOS, Paper's own padding leaves a single line less room than this font needs.
  flush: { paddingTop: 0, paddingBottom: 0 },
  outline: { borderRadius: radius.md },
});
