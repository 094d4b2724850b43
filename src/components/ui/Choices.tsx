import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { centered, colors, outline, sizes, spacing } from '@/theme';
import { Field } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The width of screen that four values need in one row, at the usual size of text. */
const ROOM_FOR_FOUR = 300;

interface Props<Value> {
  label: string;
  /** Hides the label when the values explain themselves. Screen readers still read it. */
  hideLabel?: boolean;
  values: readonly Value[];
  names: Record<Value & PropertyKey, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among a few values in one row. The row wraps with large text, so no value is cut off. */
export function Choices<Value extends string | number>(props: Props<Value>): ReactElement {
  const { label, hideLabel, values, names, value, onChange } = props;
  const { width, fontScale } = useWindowDimensions();
  const inPairs = values.length === 4 && width / fontScale < ROOM_FOR_FOUR;
  const track = (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((one) => (
        <Touchable
          key={one}
          repeats
          role="radio"
          aria-label={names[one]}
          aria-checked={one === value}
          onPress={() => onChange(one)}
          style={[styles.choice, inPairs && styles.half, one === value && styles.chosen]}
        >
          <Text
            variant="small"
            maxFontSizeMultiplier={1.6}
            style={one === value && styles.chosenText}
          >
            {names[one]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
  return hideLabel ? track : <Field label={label}>{track}</Field>;
}

const styles = StyleSheet.create({
  track: {
    ...outline,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.touch / 2 + outline.borderWidth,
    backgroundColor: colors.card,
  },
  choice: {
    ...centered,
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.touch / 2,
  },
  half: { minWidth: '50%' },
  chosen: { backgroundColor: colors.ink },
  chosenText: { color: colors.card },
});
