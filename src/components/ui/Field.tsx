import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { spacing, tones } from '@/theme';
import { Text } from './Text';

export const FROM_WEBSITE = 'from website';

export interface FieldProps {
  label: string;
  fromWebsite?: boolean;
  /** Puts "from website" under the control, as a label that wraps would push it out of its row. */
  narrow?: boolean;
  /** At the far end of the label's line, such as a counter. */
  aside?: ReactNode;
  /** What the field does, under its label. */
  hint?: string;
  error?: string;
}

/** A control with its label above and its error below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, fromWebsite, narrow, aside, hint, error, children } = props;
  const name = <Text variant="small">{label}</Text>;
  const mark = fromWebsite && (
    <Text variant="caption" quiet>
      {FROM_WEBSITE}
    </Text>
  );
  return (
    <View style={styles.field}>
      {(fromWebsite && !narrow) || aside ? (
        <View style={styles.labelLine}>
          {name}
          {!narrow && mark}
          {aside && <View style={styles.aside}>{aside}</View>}
        </View>
      ) : (
        name
      )}
      {hint !== undefined && (
        <Text variant="caption" quiet>
          {hint}
        </Text>
      )}
      {children}
      {narrow && mark}
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

export function ErrorText({ children }: { children?: string | null }): ReactElement | null {
  useAnnouncement(children);
  if (!children) return null;
  return (
    <Text variant="small" role="alert" style={styles.error}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  aside: { marginStart: 'auto' },
  error: { color: tones.red.text },
});
