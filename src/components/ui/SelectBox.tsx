import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fieldBox, row, sizes, spacing } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  onPress: () => void;
}

/** A field whose value is picked in a sheet. */
export function SelectBox({ label, value, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.box}>
      <Text numberOfLines={1} style={styles.value}>
        {value}
      </Text>
      <Icon name="chevron-down" size={sizes.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { ...fieldBox, ...row, gap: spacing.sm, paddingHorizontal: spacing.md },
  value: { flexGrow: 1, flexShrink: 1 },
});
