import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Button } from './Button';
import { Meter } from './Meter';
import { Text } from './Text';

interface Props {
  /** What is under way and how far, such as "Checked 3 of 12". */
  label: string;
  done: number;
  total: number;
  onCancel: () => void;
}

/** Long work that can be stopped. */
export function Progress({ label, done, total, onCancel }: Props): ReactElement {
  return (
    <View style={styles.whole}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.bar}
      >
        <Text>{label}</Text>
        <Meter share={done / total} />
      </View>
      <Button kind="outlined" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({ whole: { gap: spacing.md }, bar: { gap: spacing.sm } });
