import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, type TextInput, type TextStyle } from 'react-native';
import { TextInput as PaperInput, type TextInputProps } from 'react-native-paper';
import { colors, radius, sizes, type } from '@/theme';

export interface TextBoxProps extends Omit<TextInputProps, 'label' | 'ref' | 'error'> {
  /** The accessible name. `Field` draws the visible label. */
  label: string;
  invalid?: boolean;
  /** Starts as one line and grows, for text that is long but has no line breaks. */
  wraps?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox(props: TextBoxProps): ReactElement {
  const { label, invalid, wraps, multiline = wraps, ref, style, ...rest } = props;
  return (
    <PaperInput
      ref={ref as Ref<never>}
      mode="outlined"
      aria-label={label}
      aria-invalid={invalid}
      error={invalid}
      placeholderTextColor={colors.quiet}
      maxFontSizeMultiplier={1.6}
      style={[styles.box, !multiline && styles.line, style]}
      contentStyle={multiline ? [styles.lines, !wraps && styles.paragraph] : styles.flush}
      multiline={multiline}
      dense={multiline}
      outlineStyle={styles.outline}
      {...rest}
    />
  );
}

const LINE_PADDING = (sizes.field - type.small.lineHeight) / 2;

const styles = StyleSheet.create({
  box: { fontSize: type.body.fontSize, backgroundColor: colors.card },
  line: { height: sizes.field },
  lines: {
    minHeight: sizes.field,
    maxHeight: 5 * sizes.field,
    paddingTop: LINE_PADDING,
    paddingBottom: LINE_PADDING,
    // A phone's field grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
  paragraph: { minHeight: 2 * sizes.field },
  // On iOS, Paper's own padding leaves a single line less room than this font needs.
  flush: { paddingTop: 0, paddingBottom: 0 },
  outline: { borderRadius: radius.md },
});
