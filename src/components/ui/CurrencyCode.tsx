import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { row, sizes, spacing } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A fixed currency code at the end of an amount field. */
export function CurrencyCode({ code }: { code: string }): ReactElement {
  return (
    <Text quiet maxFontSizeMultiplier={1.6} style={styles.code}>
      {code}
    </Text>
  );
}

interface ButtonProps {
  label: string;
  code: string;
  onOpen: (open: true) => void;
}

/** A currency code that opens the currency picker. */
export const CurrencyButton = memo(function CurrencyButton({ label, code, onOpen }: ButtonProps) {
  return (
    <Touchable aria-label={`${label}: ${code}`} onPress={() => onOpen(true)} style={styles.button}>
      <Text maxFontSizeMultiplier={1.6}>{code}</Text>
      <Icon name="chevron-down" size={sizes.smallIcon} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  code: { paddingStart: spacing.sm, paddingEnd: spacing.md },
  button: { ...row, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
