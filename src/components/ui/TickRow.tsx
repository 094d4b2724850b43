import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { row, spacing } from '@/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  /** All the words that the row shows, for a screen reader. */
  label: string;
  ticked: boolean;
  onToggle: () => void;
  children?: ReactNode;
}

/** A row that a tap ticks and unticks. */
export function TickRow({ label, ticked, onToggle, children }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      aria-label={label}
      repeats
      onPress={onToggle}
      style={styles.row}
    >
      <Icon name={ticked ? 'checkbox' : 'square-outline'} />
      {children !== undefined && <View style={styles.words}>{children}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...row, gap: spacing.sm, paddingVertical: spacing.sm },
  words: { flex: 1 },
});
