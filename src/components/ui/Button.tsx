import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { actingOnce } from '@/stores/pressStore';
import { colors, radius, sizes, spacing, tones, type } from '@/theme';
import { Icon, type IconName } from './Icon';

const KINDS = {
  main: { mode: 'contained', buttonColor: colors.ink, textColor: colors.card },
  danger: { mode: 'contained', buttonColor: tones.red.text, textColor: colors.card },
  outlined: { mode: 'outlined', buttonColor: colors.card, textColor: colors.ink },
  dashed: { mode: 'outlined', textColor: colors.ink },
  plain: { mode: 'text', textColor: colors.ink },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  /** Where the label alone would not say what it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'main', icon, busy, spokenLabel = label, style } = props;
  return (
    <PaperButton
      {...KINDS[kind]}
      compact
      accessibilityLabel={spokenLabel}
      onPress={actingOnce(onPress)}
      loading={busy}
      icon={
        icon &&
        (({ color }) => <Icon name={icon} color={color} size={sizes.smallIcon + spacing.xs} />)
      }
      maxFontSizeMultiplier={1.4}
      style={[styles.button, kind === 'dashed' && styles.dashed, style]}
      contentStyle={styles.content}
      labelStyle={type.strong}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.card },
  dashed: { borderStyle: 'dashed' },
  content: { minHeight: sizes.field - 2, paddingHorizontal: spacing.sm },
});
