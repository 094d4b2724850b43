import { Children, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { cardBox, colors, outline, radius, row, sizes, spacing, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" quiet role="heading" style={styles.caption}>
      {children}
    </Text>
  );
}

/** Rows in one outlined card, with a hairline between them. */
export function RowGroup({
  caption,
  children,
}: {
  caption?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      {caption !== undefined && <Caption>{caption}</Caption>}
      <View style={styles.group}>
        {Children.toArray(children).map((child, at) => (
          <View key={(child as ReactElement).key} style={at > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

/**
 * Above this font scale a value goes under its label, because side by side their words would break.
 */
const STACKS_PAST = 1.5;

interface RowProps {
  label: string;
  hint?: string;
  value?: string;
  /** Shown like a value, but not part of the row's accessible name. */
  note?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row one of a set of choices. */
  chosen?: boolean;
  /** Makes the row a switch. */
  switchedOn?: boolean;
  danger?: boolean;
  onPress?: () => void;
}

export function Row(props: RowProps): ReactElement {
  const { label, hint, value, note, icon, leading, trailing, chosen, danger, onPress } = props;
  const { switchedOn } = props;
  const color = danger ? tones.red.text : colors.ink;
  const stacked = PixelRatio.getFontScale() > STACKS_PAST;
  const shown = (value ?? note) !== undefined && (
    <Text quiet style={!stacked && styles.value}>
      {value ?? note}
    </Text>
  );
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.words}>
        <Text style={{ color }}>{label}</Text>
        {hint !== undefined && (
          <Text variant="small" quiet>
            {hint}
          </Text>
        )}
        {stacked && shown}
      </View>
      {!stacked && shown}
      {value !== undefined && onPress && chosen === undefined && (
        <Icon name="chevron-forward" size={sizes.smallIcon} color={colors.quiet} />
      )}
      {chosen && <Icon name="checkmark" />}
      {switchedOn !== undefined && (
        <View style={[styles.track, switchedOn && styles.trackOn]}>
          <View style={[styles.thumb, switchedOn && styles.thumbOn]} />
        </View>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={switchedOn !== undefined ? 'switch' : chosen !== undefined ? 'radio' : 'button'}
      aria-checked={switchedOn ?? chosen}
      aria-label={[label, hint, value].filter(Boolean).join(', ')}
      accessibilityHint={note}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  caption: { textTransform: 'uppercase', letterSpacing: 1 },
  group: { ...cardBox, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
  row: {
    ...row,
    minHeight: sizes.field + spacing.xs,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
  track: { ...outline, width: sizes.touch, padding: spacing.xs, borderRadius: radius.pill },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.ink },
  thumb: {
    width: sizes.smallIcon,
    height: sizes.smallIcon,
    borderRadius: radius.pill,
    backgroundColor: colors.quiet,
  },
  thumbOn: { backgroundColor: colors.card },
  value: { flexShrink: 1, maxWidth: '60%', textAlign: 'right' },
});
