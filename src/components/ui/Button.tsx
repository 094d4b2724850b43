import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { guardDoubleTap } from '@/stores/screen/pressStore';
import { centered, colors, outline, radius, sizes, spacing, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICON_SIZE = sizes.smallIcon + spacing.xs;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof kinds;
  icon?: IconName;
  busy?: boolean;
  /** The accessible name, for when the label alone does not say what the button acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

// Paper's own Button brings an animated surface, which makes every screen slower to open.
export function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'main', icon, busy, spokenLabel = label, style } = props;
  const filled = kind === 'main' || kind === 'danger';
  const color = filled ? colors.card : colors.ink;
  const words = (
    <Text
      variant="strong"
      maxFontSizeMultiplier={1.4}
      style={[styles.label, filled && styles.onDark]}
    >
      {label}
    </Text>
  );
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={spokenLabel}
      rippleColor={filled ? colors.rippleOnDark : undefined}
      onPress={guardDoubleTap(onPress)}
      style={[styles.button, kinds[kind], style]}
    >
      {busy || icon ? (
        <View style={styles.content}>
          {busy && <ActivityIndicator aria-hidden color={color} />}
          {!busy && icon && <Icon name={icon} color={color} size={ICON_SIZE} />}
          {words}
        </View>
      ) : (
        words
      )}
    </TouchableRipple>
  );
}

const kinds = StyleSheet.create({
  main: { backgroundColor: colors.ink },
  danger: { backgroundColor: tones.red.text },
  outlined: { ...outline, backgroundColor: colors.card },
  dashed: { ...outline, borderStyle: 'dashed' },
  plain: {},
});

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: sizes.touch,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  content: { ...centered, flexDirection: 'row', gap: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center', userSelect: 'none' },
  onDark: { color: colors.card },
});
