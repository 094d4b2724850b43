import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SIGNAL_NAMES } from '@/domain/browse/captions';
import { costOf } from '@/domain/cost';
import type { Signal, Wish } from '@/domain/types';
import { colors, row, spacing, tones, type } from '@/theme';
import { costText } from './cell';
import { FACT_SCALE, NAME_SCALE } from './cellSize';

/** The width of a digit of the body font, as a share of its size. */
const DIGIT_WIDTH = 0.53;

/** For a view that holds two facts. */
export const pairStyle = (stacked: boolean): StyleProp<ViewStyle> => !stacked && styles.line;

interface NameProps {
  wish: Wish;
  lines: number;
  style?: StyleProp<TextStyle>;
}

export function Name({ wish, lines, style }: NameProps): ReactElement {
  return (
    <Text
      variant="strong"
      numberOfLines={lines}
      maxFontSizeMultiplier={NAME_SCALE}
      style={[styles.name, style]}
    >
      {wish.name}
    </Text>
  );
}

/** A price too long for its `room` is set smaller, never cut. */
export function Cost({ wish, room }: { wish: Wish; room: number }): ReactElement {
  const text = costText(wish);
  const fontSize = room / (text.length * DIGIT_WIDTH);
  return (
    <Text
      variant="small"
      quiet={costOf(wish, 'one') === null}
      numberOfLines={1}
      maxFontSizeMultiplier={FACT_SCALE}
      style={fontSize < type.small.fontSize && { fontSize }}
    >
      {text}
    </Text>
  );
}

interface FactProps {
  children: string;
  style?: StyleProp<TextStyle>;
}

export function Fact({ children, style }: FactProps): ReactElement {
  return (
    <Text
      variant="caption"
      quiet
      numberOfLines={1}
      maxFontSizeMultiplier={FACT_SCALE}
      style={[styles.fact, style]}
    >
      {children}
    </Text>
  );
}

interface NoteProps {
  shop: string | null;
  signal: Signal | null;
  /** Stands in for the signal. */
  date?: string | null;
  /** Keeps the signal at the line's end, also with no shop before it. */
  atEnd?: boolean;
  stacked: boolean;
}

/** A cell's last line: where the wish is from, and what presses. */
export function Note({ shop, signal, date, atEnd, stacked }: NoteProps): ReactElement | null {
  const note = signal ? SIGNAL_NAMES[signal] : date;
  if (!shop && !note) return null;
  return (
    <View style={pairStyle(stacked)}>
      {shop !== null && <Fact style={cellStyles.yielding}>{shop}</Fact>}
      {!!note && (
        <Fact style={[atEnd && !stacked && styles.atEnd, signal && styles[signal]]}>{note}</Fact>
      )}
    </View>
  );
}

export function Tick({ ticked }: { ticked: boolean }): ReactElement {
  return (
    <Icon
      name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
      color={ticked ? colors.ink : colors.quiet}
    />
  );
}

export const cellStyles = StyleSheet.create({
  yielding: { flexShrink: 1 },
});

const styles = StyleSheet.create({
  line: { ...row, justifyContent: 'space-between', gap: spacing.xs },
  /** What a short name leaves stays under it, so that prices line up from cell to cell. */
  name: { alignSelf: 'flex-start', marginBottom: 'auto' },
  fact: { flexShrink: 0 },
  atEnd: { marginStart: 'auto' },
  soldOut: { color: tones.red.text },
  due: { color: tones.red.text },
  dropped: { color: tones.green.text },
  underComfort: { color: tones.green.text },
});
