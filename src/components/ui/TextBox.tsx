import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { colors, fieldBox, row, sizes, spacing, tones, type } from '@/theme';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. `Field` draws the visible label. */
  label: string;
  invalid?: boolean;
  /** Starts as one line and grows, for text that is long but has no line breaks. */
  wraps?: boolean;
  /** Inside the outline, on either side of the text. With both, the text is centred. */
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

// Paper's own TextInput measures and animates a label that no field here has, and is slow to draw.
export function TextBox(props: TextBoxProps): ReactElement {
  const { label, invalid, wraps, multiline = wraps, leading, trailing, style, ...rest } = props;
  const [focused, setFocused] = useState(props.autoFocus === true);
  const tone = invalid ? styles.invalid : undefined;
  return (
    <View style={[styles.box, tone, style]}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.ink}
        maxFontSizeMultiplier={1.6}
        multiline={multiline}
        style={[
          styles.input,
          multiline && styles.lines,
          multiline && !wraps && styles.paragraph,
          trailing !== undefined && (leading === undefined ? styles.before : styles.between),
        ]}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          rest.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          rest.onBlur?.(event);
        }}
      />
      {trailing}
      {focused && <View style={[styles.ring, tone]} />}
    </View>
  );
}

const INNER_HEIGHT = sizes.field - 2 * fieldBox.borderWidth;

const styles = StyleSheet.create({
  box: { ...fieldBox, ...row },
  invalid: { borderColor: tones.red.text },
  ring: {
    ...StyleSheet.absoluteFill,
    borderWidth: fieldBox.borderWidth,
    borderColor: colors.ink,
    borderRadius: fieldBox.borderRadius - fieldBox.borderWidth,
    pointerEvents: 'none',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INNER_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    color: colors.ink,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    // The box draws its own focus ring.
    ...Platform.select({ web: { outlineStyle: 'none' } as unknown as TextStyle }),
  },
  lines: {
    maxHeight: 5 * sizes.field,
    paddingVertical: (INNER_HEIGHT - type.small.lineHeight) / 2,
    textAlignVertical: 'top',
    // Grows with its text, as a phone's field does by default.
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
  paragraph: { minHeight: 2 * sizes.field },
  before: { paddingEnd: 0 },
  between: { paddingHorizontal: 0, textAlign: 'center' },
});
