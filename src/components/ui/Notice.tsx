import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSpoken } from '@/hooks/useSpoken';
import { radius, spacing, tones, type Tone } from '@/theme';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

/** A message that stays in place for as long as it holds. */
export function Notice({ text, tone = 'amber', children }: Props): ReactElement {
  useSpoken(text);
  return (
    <View
      style={[styles.notice, { backgroundColor: tones[tone].tint, borderColor: tones[tone].dot }]}
    >
      <Text variant="small" role="alert">
        {text}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderWidth: 1, borderRadius: radius.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
