import { memo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, fieldBox, radius, row, sizes, spacing, type } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export const SearchBox = memo(function SearchBox({
  label,
  value,
  onChange,
  style,
  ref,
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.pill, focused && styles.focused, style]}>
      <Icon name="search" size={sizes.smallIcon} color={colors.quiet} />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.6}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    ...fieldBox,
    ...row,
    minHeight: sizes.touch,
    borderRadius: radius.pill,
    paddingStart: spacing.md,
  },
  focused: { boxShadow: `0 0 0 1px ${colors.ink}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.sm,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
