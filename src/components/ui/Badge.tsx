import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_NAMES } from '@/domain/wish/status';
import type { Status } from '@/domain/types';
import { colors, outline, radius, row, spacing, tones, type Tone } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  /** A badge with no tone is always outlined. */
  outlined?: boolean;
}

export function Badge({ label, tone, outlined = !tone }: Props): ReactElement {
  const shades = tone && tones[tone];
  return (
    <View
      style={[
        styles.badge,
        outlined && styles.outlined,
        shades && { backgroundColor: shades.tint },
      ]}
    >
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.4}
        style={[styles.label, shades && { color: shades.text }]}
      >
        {label}
      </Text>
    </View>
  );
}

export const STATUS_TONES: Record<Status, Tone> = {
  wanted: 'blue',
  considering: 'amber',
  purchased: 'green',
  paused: 'grey',
};

/** Nearly every wish is Wanted, so that status has no tint, and the others stand out. */
export const StatusBadge = memo(function StatusBadge({ status }: { status: Status }): ReactElement {
  const { tint, text } = tones[STATUS_TONES[status]];
  return (
    <Text
      variant="caption"
      quiet
      maxFontSizeMultiplier={1.4}
      style={status !== 'wanted' && [styles.status, { color: text, backgroundColor: tint }]}
    >
      {STATUS_NAMES[status]}
    </Text>
  );
});

const styles = StyleSheet.create({
  badge: {
    ...row,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radius.md,
  },
  outlined: { ...outline, paddingVertical: spacing.xs / 4, backgroundColor: colors.card },
  label: { flexShrink: 1 },
  status: { overflow: 'hidden', paddingHorizontal: spacing.xs, borderRadius: radius.sm },
});
