import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { radius, row, spacing, tones, type Tone } from '@/theme';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: Tone;
  /** Buttons, beside the text where they fit. */
  children?: ReactNode;
}

/** An inline message, which is also announced to screen readers. */
export function Notice({ text, tone = 'amber', children }: Props): ReactElement {
  useAnnouncement(text);
  return (
    <View
      style={[styles.notice, { backgroundColor: tones[tone].tint, borderColor: tones[tone].dot }]}
    >
      <Text variant="small" role="alert" style={styles.words}>
        {text}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  words: { flexShrink: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
