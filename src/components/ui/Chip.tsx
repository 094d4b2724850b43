import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { centered, colors, outline, radius, spacing } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  chosen?: boolean;
  /** Says under the label why this choice is a poor one, such as "sold out". */
  note?: string;
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

// Paper's own Chip is 32 high and cannot tell a browser that it is checked.
export function Chip(props: Props): ReactElement {
  const { label, onPress, role = 'button', chosen, note, style } = props;
  const { spokenLabel = note ? `${label}, ${note}` : label } = props;
  return (
    <Touchable
      // A button may vanish as it acts, and a second tap would hit what moves into its place.
      repeats={role !== 'button'}
      role={role}
      aria-checked={chosen}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[
        styles.chip,
        role === 'button' && styles.offer,
        note !== undefined && styles.noted,
        chosen && styles.chosen,
        style,
      ]}
    >
      <Text variant="small" numberOfLines={2} style={chosen && styles.chosenText}>
        {label}
      </Text>
      {note !== undefined && (
        <Text variant="caption" quiet style={chosen && styles.chosenText}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

interface RowProps {
  children: ReactNode;
  role?: 'radiogroup' | 'group';
  label?: string;
}

export function ChipRow({ children, role, label }: RowProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...outline,
    ...centered,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  offer: { borderColor: colors.wash, backgroundColor: colors.wash },
  noted: { borderStyle: 'dashed' },
  chosen: { backgroundColor: colors.ink },
  chosenText: { color: colors.card },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
